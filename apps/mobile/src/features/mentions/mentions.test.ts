import fc from "fast-check";

import { filterByName, findMentionQuery, insertMention, replaceText } from "./mentionEditing";
import { getMentionedUserIds, splitAtMentions } from "./mentionRanges";

const TOM = { id: "tom", displayName: "Tom" };
const TOM_BECKER = { id: "becker", displayName: "Tom Becker" };
const OTHER_TOM = { id: "other-tom", displayName: "Tom" };
const LUCIA = { id: "lucia", displayName: "Lucía Vega" };
const SATO = { id: "sato", displayName: "佐藤 蓮" };

describe("getMentionedUserIds", () => {
  it.each([
    ["@Tom Becker, please", ["becker"]],
    ["@Tom and @Tom", ["tom"]],
    ["明日は@佐藤 蓮さんです", ["sato"]],
    ["@Tommy", []],
    ["shop@Tom.example", []],
  ])("reads %s as %j", (text, expectedIds) => {
    expect(getMentionedUserIds({ text, mentions: [TOM, TOM_BECKER, SATO] })).toEqual(expectedIds);
  });
});

it("splits any text without losing or repeating a character", () => {
  const name = fc.string({ minLength: 1, unit: fc.constantFrom(..."@ a(*🍙") });
  fc.assert(
    fc.property(fc.array(name), fc.string(), (names, separator) => {
      const text = names.map((displayName) => `@${displayName}`).join(separator);
      const mentions = names.map((displayName) => ({ id: displayName, displayName }));

      const segments = splitAtMentions({ text, mentions });

      expect(segments.map((segment) => segment.text).join("")).toBe(text);
    }),
    { seed: 1 },
  );
});

describe("findMentionQuery", () => {
  it.each([
    ["@", ""],
    ["Ask @Lucía V", "Lucía V"],
    ["明日は＠佐藤", "佐藤"],
    ["shop@exam", undefined],
    ["2 @ 5", undefined],
    ["@Lu\n", undefined],
    ["@Tom ", undefined],
  ])("finds in %j the search text %j", (text, expectedSearchText) => {
    const query = findMentionQuery({ text, mentions: [TOM] }, text.length);

    expect(query?.searchText).toBe(expectedSearchText);
  });
});

describe("filterByName", () => {
  it.each([
    ["lucia", [LUCIA]],
    ["ＢＥＣ", [TOM_BECKER]],
    ["佐藤蓮", [SATO]],
    ["c", [LUCIA, TOM_BECKER]],
  ])("matches %s", (searchText, expectedPeople) => {
    expect(filterByName([TOM_BECKER, LUCIA, SATO], searchText)).toEqual(expectedPeople);
  });
});

it("inserts a mention in the middle of a text", () => {
  const value = { text: "Ask @T or @Tom", mentions: [TOM] };

  expect(insertMention(value, { start: 4, end: 6, searchText: "T" }, OTHER_TOM)).toEqual({
    value: { text: "Ask @Tom or @Tom", mentions: [OTHER_TOM, TOM] },
    cursorIndex: 9,
  });
});

describe("replaceText", () => {
  it.each([
    ["@To or @Tom", [OTHER_TOM]],
    ["@Tom or @To", [TOM]],
    ["@Tom and @Tom", [TOM, OTHER_TOM]],
    ["", []],
  ])("keeps the right one of two people with one name in %j", (text, expectedMentions) => {
    const value = { text: "@Tom or @Tom", mentions: [TOM, OTHER_TOM] };

    expect(replaceText(value, text).mentions).toEqual(expectedMentions);
  });
});
