import { screen, waitFor } from "@testing-library/react-native";

import { buildGroupDetails } from "../../../testing/adminBuilders";
import { mockEndpoint } from "../../../testing/mockServer";
import { fillField, pressButton, renderScreen } from "../../../testing/renderScreen";

it("replaces a store's help code after a confirmation", async () => {
  const store = buildGroupDetails({ helpCode: "H4RB0RST" }, { canAdminister: true });
  mockEndpoint("get", `/groups/${store.id}`, store);
  const requests = mockEndpoint("post", `/groups/${store.id}/help-code`);
  await renderScreen("GroupSettings", { groupId: store.id });

  await pressButton("Replace the code");
  await pressButton("Replace");

  await waitFor(() => expect(requests).toHaveLength(1));
});

it("shows a group's new name after renaming it", async () => {
  const store = buildGroupDetails({}, { canRename: true });
  mockEndpoint("get", `/groups/${store.id}`, store);
  mockEndpoint("patch", `/groups/${store.id}`, ({ body }) => Object.assign(store, body));
  await renderScreen("GroupSettings", { groupId: store.id });

  await pressButton("Rename");
  await fillField("Name", "Harbor Front");
  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Harbor Front" })).toBeOnTheScreen();
});
