import { listPrivateTimePresets } from "./privateTimePresets";

it.each([
  ["06:59", ["In 1 hour", "This morning", "This evening", "Tomorrow morning"]],
  ["07:00", ["In 1 hour", "This evening", "Tomorrow morning"]],
  ["17:59", ["In 1 hour", "This evening", "Tomorrow morning"]],
  ["18:00", ["In 1 hour", "Tomorrow morning"]],
])("offers only future end times at %s", (time, expectedTitles) => {
  const presets = listPrivateTimePresets(new Date(`2027-03-01T${time}`));

  expect(presets.map((preset) => preset.title)).toEqual(expectedTitles);
});
