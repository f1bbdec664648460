import { createPost } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, getText, openTab } from "../support/locators";

test("check 4: a tag lists only its posts", async ({ openApp, store, employee }) => {
  await createPost(employee, store, { title: "Fire drill", tagNames: ["Safety"] });
  await createPost(employee, store, { title: "Cardamom buns", tagNames: ["Menu"] });
  await createPost(employee, store, { title: "Allergens", tagNames: ["Menu", "Safety"] });
  const page = await openApp(employee);
  await openTab(page, "Tags");

  await getButton(page, "Safety, 2 posts").click();

  await expect(page.getByRole("article").getByRole("link")).toHaveText(["Allergens", "Fire drill"]);
});

test("a tag's feed can be searched", async ({ openApp, store, employee }) => {
  await createPost(employee, store, { title: "Fire drill", tagNames: ["Safety"] });
  await createPost(employee, store, { title: "Wet floor", tagNames: ["Safety"] });
  await createPost(employee, store, { title: "Lost drill" });
  const page = await openApp(employee);
  await getButton(page, "Posts tagged Safety").first().click();

  await page.getByRole("searchbox").fill("drill");

  await expect(page.getByRole("article").getByRole("link")).toHaveText(["Fire drill"]);
});

test("search from Home marks a match of another width", async ({ openApp, store, employee }) => {
  await createPost(employee, store, { title: "Till", body: "明日はＰＯＳレジを交換します" });
  await createPost(employee, store);
  const page = await openApp(employee);
  await getButton(page, "Search posts and files").click();

  await page.getByRole("searchbox").fill("posレジ");

  await expect(page.getByRole("article").getByRole("link")).toHaveText(["Till"]);
  await expect(getText(page, "ＰＯＳレジ")).toBeVisible();
});
