import { screen, waitFor } from "@testing-library/react-native";

import type { Role } from "../../../api/schema";
import { buildMemberAccount } from "../../../testing/adminBuilders";
import { mockRole, mockStoreList } from "../../../testing/adminEndpoints";
import { mockEndpoint } from "../../../testing/mockServer";
import { chooseOption, pressButton, renderScreen } from "../../../testing/renderScreen";

describe("a member's account", () => {
  function renderAccount(role: Role) {
    mockEndpoint("get", "/members/user-tom", buildMemberAccount({ id: "user-tom", role }));
    return renderScreen("MemberAccount", { userId: "user-tom" });
  }

  it("offers a manager no action on another manager", async () => {
    mockRole("manager");
    await renderAccount("manager");

    expect(await screen.findByText("tom@shop.example")).toBeOnTheScreen();
    expect(screen.queryAllByRole("button", { name: /Role|Transfer|Deactivate/ })).toEqual([]);
  });

  it("lets an HQ admin promote an employee", async () => {
    mockRole("hq_admin");
    const requests = mockEndpoint("patch", "/members/user-tom", buildMemberAccount());
    await renderAccount("employee");

    await pressButton(/^Role/);
    await chooseOption(/^Manager/);
    await pressButton("Change role");

    await waitFor(() => expect(requests).toMatchObject([{ body: { role: "manager" } }]));
  });

  it("asks for a store when an HQ admin is demoted", async () => {
    mockRole("hq_admin");
    mockStoreList();
    const requests = mockEndpoint("patch", "/members/user-tom", buildMemberAccount());
    await renderAccount("hq_admin");

    await pressButton(/^Role/);
    await chooseOption(/^Manager/);
    await pressButton(/^Airport/);
    await pressButton("Transfer");

    await waitFor(() =>
      expect(requests[0]?.body).toEqual({ role: "manager", homeStoreId: "group-airport" }),
    );
  });
});
