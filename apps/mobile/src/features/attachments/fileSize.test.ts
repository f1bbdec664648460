import { formatFileSize } from "./fileSize";

it.each([
  [12, "1 KB"],
  [286 * 1024, "286 KB"],
  [1_048_575, "1 MB"],
])("formats %i bytes as %s", (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
