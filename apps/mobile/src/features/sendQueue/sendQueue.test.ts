import { buildTokens } from "../../testing/builders";
import { buildQueueItem, createQueueStore, flushQueue } from "../../testing/createQueueStore";
import { buildDeviceServices } from "../../testing/testDeviceServices";
import { buildPickedFile } from "../../testing/testFileServices";
import { saveLocalFile } from "../attachments/localFiles";
import { sessionEnded, tokensReceived } from "../auth/authSlice";
import { connectivityChanged } from "../connectivity/connectivitySlice";
import { discardItem } from "./queueThunks";
import { editingStarted, itemQueued, itemRetried, selectQueueItems } from "./sendQueueSlice";

let device, store, attempts, apiClient;

const getItems = () => selectQueueItems(store.getState());
const getSentIds = () => attempts.map((attempt) => attempt.item.id);
const queueItem = (id, fields) => store.dispatch(itemQueued(buildQueueItem(id, fields)));
const setOnline = (isOnline) => store.dispatch(connectivityChanged({ isOnline }));

async function startQueue(maxFailureCount) {
  ({ store, attempts, apiClient } = await createQueueStore(device, maxFailureCount));
}

async function failAttempts(attemptCount, status) {
  for (let index = 0; index < attemptCount; index++) {
    attempts.at(-1).reject(status);
    await jest.advanceTimersByTimeAsync(60_000);
  }
}

beforeEach(async () => {
  device = buildDeviceServices();
  await startQueue();
});

it("queues a repeated id once", () => {
  queueItem("1");
  queueItem("1");

  expect(getItems()).toHaveLength(1);
});

it("blocks only the items of a busy target", () => {
  queueItem("1");
  queueItem("2");
  queueItem("3", { targetId: "b" });

  expect(getSentIds()).toEqual(["1", "3"]);
});

it("sends a confirmation while a comment on its post is unanswered", () => {
  queueItem("1", { kind: "comment" });
  queueItem("2", { kind: "confirmation" });

  expect(getSentIds()).toEqual(["1", "2"]);
});

it("fails an item with the message of a 4xx", async () => {
  queueItem("1");

  await failAttempts(1, 403);

  expect(getItems()[0]).toMatchObject({ status: "failed", errorMessage: "Status 403" });
});

it("sends the next item of a target after a 4xx", async () => {
  queueItem("1");
  queueItem("2");

  await failAttempts(1, 403);

  expect(getSentIds()).toEqual(["1", "2"]);
});

it.each([null, 408, 503])("keeps retrying after status %s", async (status) => {
  queueItem("1");

  await failAttempts(10, status);

  expect(attempts).toHaveLength(11);
});

it.each([
  [0, 1_000],
  [2, 4_000],
  [9, 60_000],
])("waits after %i earlier failures for %i ms", async (failureCount, expectedDelayMs) => {
  queueItem("1");
  await failAttempts(failureCount, 500);

  attempts.at(-1).reject(500);

  await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
  expect(getItems()[0].status).toBe("delayed");
  await jest.advanceTimersByTimeAsync(1);
  expect(getItems()[0].status).toBe("sending");
});

it("does not send an item that is open in an editor", () => {
  setOnline(false);
  queueItem("1");
  store.dispatch(editingStarted("1"));

  setOnline(true);

  expect(attempts).toEqual([]);
});

describe("with a limit of three failures", () => {
  beforeEach(async () => {
    await startQueue(3);
    queueItem("1");
  });

  it.each([
    [2, "sending"],
    [3, "failed"],
  ])("leaves an item after %i timeouts as %s", async (timeoutCount, expectedStatus) => {
    await failAttempts(timeoutCount, null);

    expect(getItems()[0].status).toBe(expectedStatus);
  });

  it.each([401, 429])("does not count status %i", async (status) => {
    await failAttempts(5, status);

    expect(getItems()[0].status).toBe("sending");
  });

  it("does not count the failures of a lost connection", async () => {
    await failAttempts(2, null);
    setOnline(false);
    await failAttempts(1, null);

    setOnline(true);

    expect(getItems()[0]).toMatchObject({ status: "sending", failureCount: 0 });
  });
});

describe("an item queued offline", () => {
  const otherTokens = buildTokens({ userId: "user-tom" });

  beforeEach(async () => {
    setOnline(false);
    queueItem("1");
    await flushQueue();
  });

  it.each([
    ["is sent when its user returns after an expiry", "expired", buildTokens(), ["1"]],
    ["is erased when another user follows an expiry", "expired", otherTokens, []],
    ["is erased by a sign-out", "revoked", buildTokens(), []],
  ])("%s", (_, reason, nextTokens, expectedIds) => {
    store.dispatch(sessionEnded(reason));
    setOnline(true);

    store.dispatch(tokensReceived(nextTokens));

    expect(getSentIds()).toEqual(expectedIds);
  });

  it("is erased when the app restarts with another user's tokens", async () => {
    await device.tokenStorage.saveTokens(otherTokens);

    await startQueue();

    expect(getItems()).toEqual([]);
  });
});

describe("an item with two files", () => {
  const saveFile = () => store.dispatch(saveLocalFile(buildPickedFile()));
  const listLocalIds = () => device.localFileStorage.listLocalIds();
  let files, finishSecondUpload;

  beforeEach(async () => {
    files = [await saveFile(), await saveFile()];
    apiClient.sendRequest
      .mockResolvedValueOnce({ id: "first" })
      .mockReturnValueOnce(new Promise((resolve) => (finishSecondUpload = resolve)));
    queueItem("1", { files });
    await flushQueue();
  });

  it("uploads only the remaining file after a restart", async () => {
    await startQueue();
    await flushQueue();

    expect(attempts[0].item.attachmentIds).toEqual(["first", "uploaded"]);
  });

  it("uploads nothing again on a retry", async () => {
    finishSecondUpload({ id: "second" });
    await flushQueue();

    await failAttempts(2, 503);

    expect(apiClient.sendRequest).toHaveBeenCalledTimes(2);
  });

  it("uploads again after a refusal, since the server may have deleted the files", async () => {
    finishSecondUpload({ id: "second" });
    await flushQueue();
    await failAttempts(1, 422);

    store.dispatch(itemRetried("1"));
    await flushQueue();

    expect(attempts[1].item.attachmentIds).toEqual(["uploaded", "uploaded"]);
  });

  it("keeps its local files until it is acknowledged", async () => {
    finishSecondUpload({ id: "second" });
    await flushQueue();
    expect(await listLocalIds()).toHaveLength(2);

    attempts[0].resolve();
    await flushQueue();

    expect(await listLocalIds()).toEqual([]);
  });

  it("is not sent after a discard during an upload", async () => {
    store.dispatch(discardItem("1"));

    finishSecondUpload({ id: "second" });
    await flushQueue();

    expect(attempts).toEqual([]);
  });
});
