import { screen } from "@testing-library/react-native";

import type { AdministeredTag } from "../../../api/schema";
import { mockEndpoint } from "../../../testing/mockServer";
import {
  chooseOption,
  fillField,
  pressButton,
  renderScreenOverHome,
} from "../../../testing/renderScreen";

describe("a tag", () => {
  const tag: AdministeredTag = { id: "tag-1", name: "Menu", color: "blue", postCount: 3 };

  it("is saved with its new name and color", async () => {
    const requests = mockEndpoint("patch", "/tags/tag-1", tag);
    await renderScreenOverHome("EditTag", { tag });

    await fillField("Tag name", "Drinks");
    await chooseOption("Pink");
    await pressButton("Save");

    await screen.findByRole("button", { name: /switch group/ });
    expect(requests[0]?.body).toEqual({ name: "Drinks", color: "pink" });
  });

  it("is deleted without a question about unsaved changes", async () => {
    mockEndpoint("delete", "/tags/tag-1");
    await renderScreenOverHome("EditTag", { tag });

    await fillField("Tag name", "Drinks");
    await pressButton("Delete tag");
    await pressButton("Delete");

    expect(await screen.findByRole("button", { name: /switch group/ })).toBeOnTheScreen();
  });
});
