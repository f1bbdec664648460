import { setTimeout as sleep } from "node:timers/promises";

import {
  applyEntry,
  getSyncedSequenceNumber,
  listMessages,
  type MessageHistory,
} from "../../mobile/src/features/rooms/messageHistory";
import { callApi, createMember } from "../support/api";
import { expect, test } from "../support/fixtures";
import { buildTexts, connectSocket, createMessages, createRoom } from "../support/rooms";

const SENDER_NAMES = [..."ABCDEFGH"];
const MESSAGES_PER_SENDER = 250;

test("2,000 messages of 8 senders reach a reconnecting reader once and in order", async ({
  hqAdmin,
  store,
  employee: reader,
}) => {
  test.slow();
  const senders = await Promise.all(
    SENDER_NAMES.map((name) => createMember(hqAdmin, store, "employee", name)),
  );
  const roomId = await createRoom(reader, ...senders);
  const messagesPath = `/rooms/${roomId}/messages`;
  const history: MessageHistory = {
    pages: [await callApi(reader, "GET", messagesPath)],
    pageParams: [null],
  };
  const counts = { events: 0, syncedEntries: 0 };
  let isSending = true;

  async function syncHistory() {
    const path = `${messagesPath}?limit=100&since=${getSyncedSequenceNumber(history)}`;
    const page = await callApi(reader, "GET", path);
    for (const entry of page.items) applyEntry(history, entry);
    counts.syncedEntries += page.items.length;
    if (page.nextCursor) await syncHistory();
  }

  const sending = Promise.all(
    senders.map((sender, index) =>
      createMessages(sender, roomId, ...buildTexts(SENDER_NAMES[index], MESSAGES_PER_SENDER)),
    ),
  ).finally(() => (isSending = false));
  while (isSending) {
    const socket = connectSocket(reader).on("message:new", (entry) => {
      applyEntry(history, entry);
      counts.events += 1;
    });
    await new Promise<void>((resolve) => socket.once("connect", resolve));
    await Promise.all([syncHistory(), sleep(300)]);
    socket.disconnect();
    await sleep(100);
  }
  await syncHistory();

  const acknowledgedMessages = (await sending)
    .flat()
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  const texts = listMessages(history).map((message) => message.text);
  expect(texts).toHaveLength(2_000);
  expect(texts).toEqual(acknowledgedMessages.map((message) => message.text));
  for (const name of SENDER_NAMES) {
    const expectedTexts = buildTexts(name, MESSAGES_PER_SENDER);
    expect(texts.filter((text) => text?.startsWith(name))).toEqual(expectedTexts);
  }
  expect(Math.min(counts.events, counts.syncedEntries)).toBeGreaterThan(0);
});
