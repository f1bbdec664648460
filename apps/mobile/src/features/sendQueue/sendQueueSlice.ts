import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionRestored } from "../auth/authSlice";
import { connectivityChanged } from "../connectivity/connectivitySlice";
import type { NewQueueItem, QueueItem, QueueItemKind, QueueItemStatus } from "./queueItem";

interface SendQueueState {
  /** Oldest first. */
  items: QueueItem[];
}

/** Ties `payload` to `kind`, which the default type argument of `NewQueueItem` does not. */
type AnyNewQueueItem = { [Kind in QueueItemKind]: NewQueueItem<Kind> }[QueueItemKind];

const initialState: SendQueueState = { items: [] };
const FIRST_ATTEMPT = { status: "waiting", failureCount: 0, errorMessage: null } as const;

function findItem(state: SendQueueState, id: string | undefined): QueueItem | undefined {
  return state.items.find((item) => item.id === id);
}

/** Applies `changes` to the item `id` if it is still queued and in one of `statuses`. */
function updateItem(
  state: SendQueueState,
  id: string,
  statuses: QueueItemStatus[],
  changes: Partial<QueueItem>,
): void {
  const item = findItem(state, id);
  if (item && statuses.includes(item.status)) Object.assign(item, changes);
}

export const sendQueueSlice = createSlice({
  name: "sendQueue",
  initialState,
  reducers: {
    /** Ignores an `id` that is already queued, so a double tap adds one item. */
    itemQueued: {
      prepare: (item: AnyNewQueueItem) => ({
        payload: {
          files: [],
          ...item,
          attachmentIds: [],
          ...FIRST_ATTEMPT,
          mayBeDelivered: false,
          createdAt: new Date().toISOString(),
        },
      }),
      reducer(state, { payload: item }: PayloadAction<QueueItem>) {
        if (!findItem(state, item.id)) state.items.push(item);
      },
    },
    attemptStarted(state, { payload: id }: PayloadAction<string>) {
      updateItem(state, id, ["waiting"], { status: "sending" });
    },
    fileUploaded(state, { payload }: PayloadAction<{ id: string; attachmentId: string }>) {
      findItem(state, payload.id)?.attachmentIds.push(payload.attachmentId);
    },
    requestStarted(state, { payload: id }: PayloadAction<string>) {
      updateItem(state, id, ["sending"], { mayBeDelivered: true });
    },
    itemDelayed(state, { payload }: PayloadAction<Pick<QueueItem, "id" | "failureCount">>) {
      updateItem(state, payload.id, ["sending"], { ...payload, status: "delayed" });
    },
    delayElapsed(state, { payload: id }: PayloadAction<string>) {
      updateItem(state, id, ["delayed"], { status: "waiting" });
    },
    itemFailed(
      state,
      { payload }: PayloadAction<Pick<QueueItem, "id" | "errorMessage" | "mayBeDelivered">>,
    ) {
      // The server deletes unattached files after a week, so a later retry cannot rely on them.
      const changes: Partial<QueueItem> = { ...payload, status: "failed", attachmentIds: [] };
      updateItem(state, payload.id, ["sending"], changes);
    },
    itemRetried(state, { payload: id }: PayloadAction<string>) {
      updateItem(state, id, ["failed", "delayed"], FIRST_ATTEMPT);
    },
    editingStarted(state, { payload: id }: PayloadAction<string>) {
      updateItem(state, id, ["waiting", "delayed"], { status: "editing" });
    },
    editingEnded(state, { payload: id }: PayloadAction<string>) {
      updateItem(state, id, ["editing"], { status: "waiting" });
    },
    itemEdited(state, { payload }: PayloadAction<{ id: string } & Partial<NewQueueItem>>) {
      updateItem(state, payload.id, ["editing", "failed"], {
        ...payload,
        ...FIRST_ATTEMPT,
        attachmentIds: [],
      });
    },
    itemRemoved(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.filter((item) => item.id !== id);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionRestored, (state) => {
      // No request, timer or editor has survived the restart.
      for (const item of state.items) {
        if (item.status !== "failed") item.status = "waiting";
      }
    });
    builder.addCase(connectivityChanged, (state) => {
      // A lost connection is detected late, so it may have caused the failures that preceded it.
      for (const item of state.items) {
        if (item.status !== "failed") item.failureCount = 0;
        if (item.status === "delayed") item.status = "waiting";
      }
    });
  },
  selectors: {
    selectQueueItems: (state) => state.items,
    selectQueueItem: findItem,
  },
});

export const {
  itemQueued,
  attemptStarted,
  fileUploaded,
  requestStarted,
  itemDelayed,
  delayElapsed,
  itemFailed,
  itemRetried,
  editingStarted,
  editingEnded,
  itemEdited,
  itemRemoved,
} = sendQueueSlice.actions;
export const { selectQueueItems, selectQueueItem } = sendQueueSlice.selectors;
