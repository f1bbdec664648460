import fc from "fast-check";

import { buildMessage } from "../../testing/rooms";
import { applyEntry, getSyncedSequenceNumber, listMessages } from "./messageHistory";

const LOG = [
  buildMessage(1),
  buildMessage(2),
  buildMessage(3, { kind: "tombstone", deletedMessageId: "message-2" }),
  buildMessage(4),
  buildMessage(5),
];

it("matches the log after a sync, whichever events were lost, repeated or reordered", () => {
  const property = fc.property(fc.array(fc.constantFrom(...LOG)), (events) => {
    const history = { pages: [{ items: [], lastSequenceNumber: 0 }] };

    for (const entry of events) applyEntry(history, { ...entry });
    for (const entry of LOG.slice(getSyncedSequenceNumber(history)))
      applyEntry(history, { ...entry });

    const texts = listMessages(history).map((message) => message.text);
    expect(texts).toEqual(["Message 1", null, "Message 4", "Message 5"]);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
