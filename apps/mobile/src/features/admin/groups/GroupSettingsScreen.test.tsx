import { waitFor } from "@testing-library/react-native";

import { buildGroupDetails } from "../../../testing/adminBuilders";
import { mockEndpoint } from "../../../testing/mockServer";
import { pressButton, renderScreen } from "../../../testing/renderScreen";

it("replaces a store's help code after a confirmation", async () => {
  const store = buildGroupDetails({ helpCode: "H4RB0RST" }, { canAdminister: true });
  mockEndpoint("get", `/groups/${store.id}`, store);
  const requests = mockEndpoint("post", `/groups/${store.id}/help-code`);
  await renderScreen("GroupSettings", { groupId: store.id });

  await pressButton("Replace the code");
  await pressButton("Replace");

  await waitFor(() => expect(requests).toHaveLength(1));
});
