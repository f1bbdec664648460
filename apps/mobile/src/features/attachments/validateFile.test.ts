import { buildPickedFile } from "../../testing/testFileServices";
import { validateFile } from "./validateFile";

const MEGABYTE = 1_048_576;

it.each([
  ["shelf.jpg", 10 * MEGABYTE, null],
  ["shelf.jpg", 10 * MEGABYTE + 1, "This photo is too large (10.1 MB). The limit is 10 MB."],
  ["menu.pdf", 20 * MEGABYTE, null],
  ["menu.pdf", 20 * MEGABYTE + 1, "This document is too large (20.1 MB). The limit is 20 MB."],
  ["menu.pdf", 0, "This file is empty."],
])("checks the size of %s with %i bytes", (fileName, sizeBytes, expectedMessage) => {
  expect(validateFile(buildPickedFile({ fileName, sizeBytes }))).toBe(expectedMessage);
});

it.each([
  ["stock.xlsx", "application/octet-stream"],
  ["IMG_1.HEIC", ""],
  ["勤務表.pdf ", ""],
  ["Scan 12.03", "application/pdf"],
])("accepts %j reported as %j", (fileName, mime) => {
  expect(validateFile(buildPickedFile({ fileName, mime }))).toBeNull();
});

it.each([
  ["logo.svg", "image/svg+xml"],
  ["menu.pdf.zip", "application/zip"],
])("refuses %s", (fileName, mime) => {
  expect(validateFile(buildPickedFile({ fileName, mime }))).toBe("File type not supported");
});
