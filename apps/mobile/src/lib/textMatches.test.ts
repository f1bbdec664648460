import fc from "fast-check";

import { getMatchExcerpt, splitByMatches } from "./textMatches";

function bracketMatches(text, searchText) {
  return splitByMatches(text, searchText)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join("");
}

it.each([
  ["棚卸", "明日は[棚卸]です"],
  ["posレジ", "[ＰＯＳレジ]"],
  ["100%", "100 cups, [100%] arabica"],
  ["milk OAT", "[Oat] [milk] and soy [milk]"],
  ["レジ", "ｶﾞｽの[ﾚｼﾞ]です"],
  ["strasse 5", "Große [Straße] [5]a"],
  ["café", "[Cafe\u0301] or cafe"],
  ["会社", "[㍿]の棚"],
  ["οδος", "[ΟΔΟΣ] 1"],
  ["cup", "🍙… [cup]s"],
  ["(a.", "[(a.] (ab"],
  [" ", "No words"],
])("marks %s as %s", (searchText, expectedText) => {
  expect(bracketMatches(expectedText.replace(/[[\]]/g, ""), searchText)).toBe(expectedText);
});

it("keeps every character of the text", () => {
  const anyText = fc.string({ unit: "binary" });
  fc.assert(
    fc.property(anyText, anyText, (prefix, searchText) => {
      const segments = splitByMatches(prefix + searchText, searchText);
      expect(segments.map((segment) => segment.text).join("")).toBe(prefix + searchText);
    }),
    { seed: 1 },
  );
});

it.each([
  ["Oat\n\nmilk is late", "milk", "Oat milk is late"],
  ["The driver has a new route. Count the crates.", "crates", "…route. Count the crates."],
  [`${"あ".repeat(50)}棚卸`, "棚卸", `…${"あ".repeat(20)}棚卸`],
  ["Only the title matches this search.", "milk", "Only the title matches this search."],
])("excerpts %j around %s", (text, searchText, expectedExcerpt) => {
  expect(getMatchExcerpt(text, searchText)).toBe(expectedExcerpt);
});
