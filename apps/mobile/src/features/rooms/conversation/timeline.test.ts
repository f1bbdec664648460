import { buildCurrentUser, CURRENT_USER_ID } from "../../../testing/builders";
import { buildMessage } from "../../../testing/rooms";
import { buildTimeline } from "./timeline";

function buildItems(messages, readSequenceNumber = Infinity) {
  return buildTimeline({
    messages,
    queueItems: [],
    currentUserId: CURRENT_USER_ID,
    readSequenceNumber,
  });
}

const getTypes = (items) => items.map((item) => item.type);

it.each([
  ["2027-01-09T09:04:59", false],
  ["2027-01-09T09:05:00", true],
])("starts a new group at %s after a message at 9:00: %s", (sentAt, startsGroup) => {
  const messages = [
    buildMessage(1, { sentAt: "2027-01-09T09:00:00" }),
    buildMessage(2, { sentAt }),
  ];

  expect(buildItems(messages).at(-1)).toMatchObject({ startsGroup });
});

it("divides days at the phone's midnight", () => {
  const messages = [
    buildMessage(1, { sentAt: "2027-01-08T23:59:00" }),
    buildMessage(2, { sentAt: "2027-01-09T00:00:00" }),
  ];

  expect(getTypes(buildItems(messages))).toEqual(["day", "message", "day", "message"]);
});

it("puts the divider before the first unread message", () => {
  const items = buildItems([buildMessage(1), buildMessage(2)], 1);

  expect(getTypes(items)).toEqual(["day", "message", "unread", "message"]);
});

it("shows the read count under the user's latest message only", () => {
  const sender = buildCurrentUser();

  const items = buildItems([
    buildMessage(1, { sender }),
    buildMessage(2, { sender }),
    buildMessage(3),
  ]);

  expect(getTypes(items)).toEqual(["day", "message", "message", "readCount", "message"]);
});
