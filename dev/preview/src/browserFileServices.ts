import type {
  DeviceFile,
  DownloadCache,
  FilePicker,
  FileServices,
  LocalFileStorage,
} from "@kairan/mobile/src/device/FileServices";

// A browser asks for no permission. Set this key in `localStorage` to preview a refusal.
const DENIAL_KEY = "preview.deniesPhotoAccess";

const filePicker: FilePicker = {
  async pickFiles(source, maxCount) {
    const picksImages = source !== "documents";
    if (picksImages && localStorage.getItem(DENIAL_KEY)) return "denied";

    const input = document.createElement("input");
    input.type = "file";
    input.accept = picksImages ? "image/*" : "";
    input.multiple = maxCount > 1 && source !== "camera";
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    return Array.from(input.files ?? [], (file) => ({
      uri: URL.createObjectURL(file),
      fileName: file.name,
      mime: file.type,
      sizeBytes: file.size,
    }));
  },
  takePendingFiles: async () => [],
};

const openCache = () => caches.open("preview.pickedFiles");

async function readBlob(localId: string): Promise<Blob | null> {
  const response = await (await openCache()).match(`/${localId}`);
  return response ? response.blob() : null;
}

const localFileStorage: LocalFileStorage = {
  async saveFile(localId, pickedUri) {
    const blob = await (await fetch(pickedUri)).blob();
    await (await openCache()).put(`/${localId}`, new Response(blob));
  },
  getFileUri: async (localId) => URL.createObjectURL((await readBlob(localId)) ?? new Blob([])),
  createFormPart: readBlob,
  async listLocalIds() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async deleteFiles(localIds) {
    const cache = await openCache();
    await Promise.all(localIds.map((localId) => cache.delete(`/${localId}`)));
  },
};

const objectUrlsByCacheKey = new Map<string, string>();

const downloadCache: DownloadCache = {
  async downloadFile({ url, headers, cacheKey }) {
    const cachedUrl = objectUrlsByCacheKey.get(cacheKey);
    if (cachedUrl) return cachedUrl;

    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Download answered with status ${response.status}`);
    const objectUrl = URL.createObjectURL(await response.blob());
    objectUrlsByCacheKey.set(cacheKey, objectUrl);
    return objectUrl;
  },
  async clearFiles() {
    objectUrlsByCacheKey.forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
    objectUrlsByCacheKey.clear();
  },
};

async function saveToDownloads({ uri, fileName }: DeviceFile): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

export const browserFileServices: FileServices = {
  filePicker,
  localFileStorage,
  downloadCache,
  fileViewer: { openFile: saveToDownloads, shareFile: saveToDownloads },
};
