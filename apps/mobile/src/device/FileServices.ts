export type FileSource = "camera" | "library" | "documents";

/** A file on this device. */
export interface DeviceFile {
  uri: string;
  fileName: string;
  mime: string;
}

export interface PickedFile extends DeviceFile {
  sizeBytes: number;
}

export interface FilePicker {
  /** Resolves to no files if the user cancels, and to "denied" without the permission. */
  pickFiles(source: FileSource, maxCount: number): Promise<PickedFile[] | "denied">;
  /** Resolves, once, to the photos of a picker during which Android destroyed the activity. */
  takePendingFiles(): Promise<PickedFile[]>;
}

/** Keeps picked files until they are sent, across restarts and app updates. */
export interface LocalFileStorage {
  saveFile(localId: string, pickedUri: string): Promise<void>;
  getFileUri(localId: string): Promise<string>;
  /** Returns a value for `FormData.append`, or null if the file is missing. */
  createFormPart(localId: string, mime: string): Promise<Blob | null>;
  listLocalIds(): Promise<string[]>;
  deleteFiles(localIds: string[]): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  /** A file that was already downloaded under this key is reused. */
  cacheKey: string;
}

export interface DownloadCache {
  /** Resolves to the URI of the downloaded file. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Deletes every downloaded file and cached image. */
  clearFiles(): Promise<void>;
}

export interface FileViewer {
  openFile(file: DeviceFile): Promise<void>;
  shareFile(file: DeviceFile): Promise<void>;
}

export interface FileServices {
  filePicker: FilePicker;
  localFileStorage: LocalFileStorage;
  downloadCache: DownloadCache;
  fileViewer: FileViewer;
}
