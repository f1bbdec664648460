import { Directory, File, Paths } from "expo-file-system";

import type { LocalFileStorage } from "./FileServices";

// The system may purge the cache in which the pickers leave files. The absolute path of this
// directory changes with each iOS update of the app, so only `localId` is ever persisted.
function getDirectory(): Directory {
  const directory = new Directory(Paths.document, "picked-files");
  directory.create({ idempotent: true });
  return directory;
}

function getFile(localId: string): File {
  return new File(getDirectory(), localId);
}

export const nativeLocalFileStorage: LocalFileStorage = {
  saveFile: async (localId, pickedUri) => new File(pickedUri).move(getFile(localId)),

  getFileUri: async (localId) => getFile(localId).uri,

  async createFormPart(localId, mime) {
    const { exists, uri } = getFile(localId);
    // React Native's FormData streams a part of this shape from disk; the DOM types lack it.
    return exists ? ({ uri, name: localId, type: mime } as unknown as Blob) : null;
  },

  async listLocalIds() {
    const files = getDirectory().list();
    return files.map((file) => file.name);
  },

  async deleteFiles(localIds) {
    for (const file of localIds.map(getFile)) {
      if (file.exists) file.delete();
    }
  },
};
