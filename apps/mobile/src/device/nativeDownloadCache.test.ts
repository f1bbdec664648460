import { File } from "expo-file-system";
import { Image } from "expo-image";

import type { DownloadRequest } from "./FileServices";
import { nativeDownloadCache } from "./nativeDownloadCache";

const HEADERS = { Authorization: "Bearer access-1" };

const clearDiskCache = jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
const downloadFileAsync = jest
  .spyOn(File, "downloadFileAsync")
  .mockImplementation(async (url, destination) => destination.write(`content of ${url}`));

async function downloadFile(fields?: Partial<DownloadRequest>) {
  const request = { url: "/1", headers: HEADERS, fileName: "menu.pdf", cacheKey: "1", ...fields };
  return new File(await nativeDownloadCache.downloadFile(request));
}

afterEach(async () => {
  await nativeDownloadCache.clearFiles();
  jest.clearAllMocks();
});

it("sends the headers", async () => {
  await downloadFile();

  expect(downloadFileAsync.mock.lastCall[2]).toMatchObject({ headers: HEADERS });
});

it("downloads a file once", async () => {
  await downloadFile();
  await downloadFile();

  expect(downloadFileAsync).toHaveBeenCalledTimes(1);
});

it("keeps two files with the same name apart", async () => {
  const files = [await downloadFile(), await downloadFile({ url: "/2", cacheKey: "2" })];

  expect(files.map((file) => file.textSync())).toEqual(["content of /1", "content of /2"]);
});

it.each([
  ["勤務表.pdf", "勤務表.pdf"],
  ["Week #3, 100%.xlsx", "Week #3, 100%.xlsx"],
  ["../[new] 1/2?.csv", "..__new_ 1_2_.csv"],
  [`${"🍙".repeat(200)}.pdf`, `${"🍙".repeat(60)}.pdf`],
])("stores a name that the file system accepts (%#)", async (fileName, expectedName) => {
  expect((await downloadFile({ fileName })).name).toBe(expectedName);
});

it("does not reuse an interrupted download", async () => {
  downloadFileAsync.mockImplementationOnce(async (_url, destination) => {
    destination.write("cont");
    throw new Error("Connection lost");
  });
  await expect(downloadFile()).rejects.toThrow("Connection lost");

  expect((await downloadFile()).textSync()).toBe("content of /1");
});

it("clears downloads", async () => {
  const file = await downloadFile();

  await nativeDownloadCache.clearFiles();

  expect(file.exists).toBe(false);
});

it("clears cached images", async () => {
  await nativeDownloadCache.clearFiles();

  expect(clearDiskCache).toHaveBeenCalled();
});
