import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import type { DownloadCache } from "./FileServices";

const DIRECTORY_NAME = "downloads";
// A file name holds 255 bytes, and a character takes up to four.
const MAX_STEM_LENGTH = 60;
// Reserved in a file name or in the `file:` URI that Android parses.
const RESERVED_CHARACTERS = /[/\\:*?"<>|^`[\]{}]/g;

function buildSafeFileName(fileName: string): string {
  const { name: stem, ext: extension } = Paths.parse(fileName.replace(RESERVED_CHARACTERS, "_"));
  return [...stem].slice(0, MAX_STEM_LENGTH).join("") + extension;
}

export const nativeDownloadCache: DownloadCache = {
  async downloadFile({ url, headers, fileName, cacheKey }) {
    // A directory for each key lets two files keep the same name, which viewers show.
    const directory = new Directory(Paths.cache, DIRECTORY_NAME, cacheKey);
    const file = new File(directory, buildSafeFileName(fileName));
    if (file.exists) return file.uri;

    // Android leaves a partial file behind when a download fails.
    const partialFile = new File(directory, "partial");
    directory.create({ intermediates: true, idempotent: true });
    await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
    await partialFile.move(file);
    return file.uri;
  },

  async clearFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
