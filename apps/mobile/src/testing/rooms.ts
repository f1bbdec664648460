import { act, screen } from "@testing-library/react-native";

import type { MessageResponse, RoomMemberResponse, RoomResponse } from "../api/schema";
import type { AppSocket } from "../api/socket";
import { buildCurrentUser, buildPage, buildUser, CURRENT_USER_ID } from "./builders";
import { mockEndpoint } from "./mockServer";
import { renderScreen } from "./renderScreen";
import { buildDeviceServices } from "./testDeviceServices";

export const ROOM_ID = "room-crew";
export const PARTNER = buildUser({ id: "user-tom", displayName: "Tom Becker", role: "employee" });

export function buildRoom(fields?: Partial<RoomResponse>): RoomResponse {
  return {
    id: ROOM_ID,
    orgId: "org-juniper",
    name: "Weekend crew",
    createdBy: CURRENT_USER_ID,
    memberIds: [CURRENT_USER_ID, PARTNER.id],
    previewMembers: [PARTNER],
    lastMessage: null,
    lastMessageAt: new Date().toISOString(),
    lastSequenceNumber: 0,
    readSequenceNumber: 0,
    unreadCount: 0,
    muted: false,
    ...fields,
  };
}

export function buildRoomMember(fields?: Partial<RoomMemberResponse>): RoomMemberResponse {
  return { ...PARTNER, homeStoreName: "Harbor Street", isActive: true, ...fields };
}

export function buildMessage(
  sequenceNumber: number,
  fields?: Partial<MessageResponse>,
): MessageResponse {
  const sender = fields?.sender ?? PARTNER;
  return {
    id: `message-${sequenceNumber}`,
    roomId: ROOM_ID,
    sequenceNumber,
    kind: "user",
    clientId: null,
    senderId: sender.id,
    sender,
    text: `Message ${sequenceNumber}`,
    attachmentId: null,
    attachment: null,
    mentions: [],
    replyToId: null,
    replyTo: null,
    deleted: false,
    deletedMessageId: null,
    sentAt: new Date().toISOString(),
    state: "sent",
    ...fields,
  };
}

/** Serves one room from `log`. A test may append entries to it, as if it had missed their events. */
export function mockRoom(log: MessageResponse[] = [], fields?: Partial<RoomResponse>) {
  const getRoom = () =>
    buildRoom({ lastSequenceNumber: log.at(-1)?.sequenceNumber ?? 0, ...fields });
  const roomPath = `/rooms/${getRoom().id}`;

  mockEndpoint("get", "/rooms", () => buildPage([getRoom()]));
  mockEndpoint("get", roomPath, getRoom);
  mockEndpoint("get", `${roomPath}/messages`, ({ query: { since } }) => ({
    ...buildPage(
      since ? log.filter((entry) => entry.sequenceNumber > Number(since)) : [...log].reverse(),
    ),
    lastSequenceNumber: getRoom().lastSequenceNumber,
  }));
  const members = [buildRoomMember(buildCurrentUser()), buildRoomMember()];
  mockEndpoint("get", `${roomPath}/members`, buildPage(members));
  mockEndpoint("get", "/messages/:messageId/read-count", { readCount: 0 });
  return { readRequests: mockEndpoint("put", `${roomPath}/read-marker`) };
}

/** Observes the real socket, which buffers what it emits because it never connects. */
export function spyOnSends(socket: AppSocket) {
  // The last argument of each call is the callback that `emitWithAck` adds.
  const { calls } = (jest.spyOn(socket, "emit") as jest.SpyInstance).mock;
  return {
    getRequests: () => calls.map(([, request]) => request),
    acknowledgeSend: (acknowledgement: object) =>
      act(async () => calls.at(-1).at(-1)(null, acknowledgement)),
  };
}

export async function renderRoom(roomId = ROOM_ID, device = buildDeviceServices()) {
  const app = await renderScreen("Room", { roomId }, device);
  await screen.findByLabelText("Your message");
  return { ...app, ...spyOnSends(app.services.apiClient.socket) };
}
