import type { FileServices, LocalFileStorage, PickedFile } from "../device/FileServices";

class InMemoryLocalFileStorage implements LocalFileStorage {
  private readonly urisByLocalId = new Map<string, string>();

  async saveFile(localId: string, pickedUri: string) {
    this.urisByLocalId.set(localId, pickedUri);
  }

  async getFileUri(localId: string) {
    return `file:///picked-files/${localId}`;
  }

  async createFormPart(localId: string) {
    const uri = this.urisByLocalId.get(localId);
    return uri ? new Blob([uri]) : null;
  }

  async listLocalIds() {
    return [...this.urisByLocalId.keys()];
  }

  async deleteFiles(localIds: string[]) {
    localIds.forEach((localId) => this.urisByLocalId.delete(localId));
  }
}

export function buildPickedFile(fields?: Partial<PickedFile>): PickedFile {
  return {
    uri: "file:///cache/picked",
    fileName: "shelf.jpg",
    mime: "application/octet-stream",
    sizeBytes: 1024,
    ...fields,
  };
}

/** The picker returns no files until a test sets its result. */
export function buildFileServices(): FileServices {
  return {
    filePicker: { pickFiles: jest.fn(async () => []), takePendingFiles: jest.fn(async () => []) },
    localFileStorage: new InMemoryLocalFileStorage(),
    downloadCache: {
      downloadFile: jest.fn(async ({ cacheKey }) => `file:///downloads/${cacheKey}`),
      clearFiles: jest.fn(async () => {}),
    },
    fileViewer: { openFile: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
  };
}
