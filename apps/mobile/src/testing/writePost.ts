import { fillField, pressButton } from "./renderScreen";

/** Writes and submits a post, starting on Home. */
export async function writePost(title: string) {
  await pressButton("Write a post");
  await fillField("Title", title);
  await fillField("Post text", "Two sleeves left.");
  await pressButton("Post");
}
