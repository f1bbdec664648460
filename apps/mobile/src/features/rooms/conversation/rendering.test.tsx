import { screen } from "@testing-library/react-native";

import { fillField } from "../../../testing/renderScreen";
import { buildMessage, mockRoom, renderRoom } from "../../../testing/rooms";

const mockRenderedIds = new Set();

// Wraps the real row in React's profiler, which reports every render at or below it.
jest.mock("./MessageRow", () => {
  const { Profiler } = jest.requireActual("react");
  const { MessageRow } = jest.requireActual("./MessageRow");
  return {
    MessageRow: (props) => (
      <Profiler id={props.message.id} onRender={(id) => mockRenderedIds.add(id)}>
        <MessageRow {...props} />
      </Profiler>
    ),
  };
});

let app;

beforeEach(async () => {
  mockRoom([1, 2, 3].map((number) => buildMessage(number)));
  app = await renderRoom();
  await screen.findByText("Message 3");
  mockRenderedIds.clear();
});

it("renders no message row while the user types", async () => {
  for (const text of ["H", "Hi", "Hi @"]) await fillField("Your message", text);

  expect([...mockRenderedIds]).toEqual([]);
});

it("renders only the row of a new message", async () => {
  await app.emitServerEvent("message:new", buildMessage(4));

  await screen.findByText("Message 4");
  expect([...mockRenderedIds]).toEqual(["message-4"]);
});
