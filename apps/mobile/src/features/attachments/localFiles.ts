import { randomUUID } from "expo-crypto";

import type { AttachmentResponse } from "../../api/schema";
import type { AppThunk } from "../../device/appServices";
import type { PickedFile } from "../../device/FileServices";
import { getFileType } from "./fileTypes";

/** A picked file in `LocalFileStorage`. Plain data, so a draft or a queue item can persist it. */
export interface LocalFile extends Pick<
  AttachmentResponse,
  "kind" | "fileName" | "mime" | "sizeBytes"
> {
  localId: string;
}

/** A file in a form: newly picked, or already on the server. */
export type DraftFile = LocalFile | AttachmentResponse;

export function isLocalFile(file: DraftFile): file is LocalFile {
  return "localId" in file;
}

export function isUploadedFile(file: DraftFile): file is AttachmentResponse {
  return !isLocalFile(file);
}

export function getFileKey(file: DraftFile): string {
  return isLocalFile(file) ? file.localId : file.id;
}

export function saveLocalFile({ uri, ...file }: PickedFile): AppThunk<Promise<LocalFile>> {
  return async (_dispatch, _getState, { device }) => {
    const localId = randomUUID();
    await device.localFileStorage.saveFile(localId, uri);
    // Android refuses to send a multipart part without a type.
    const mime = file.mime || "application/octet-stream";
    return { ...file, mime, localId, kind: getFileType(file).kind };
  };
}

/** Deletes the stored copies of `files`, once they are sent or discarded. */
export function deleteLocalFiles(files: DraftFile[]): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { device }) =>
    device.localFileStorage.deleteFiles(files.filter(isLocalFile).map(getFileKey));
}

/** Deletes every stored copy except those of `usedFiles`. Call it while no form is open. */
export function deleteUnusedLocalFiles(usedFiles: DraftFile[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { device }) => {
    const usedKeys = usedFiles.map(getFileKey);
    const localIds = await device.localFileStorage.listLocalIds();
    await device.localFileStorage.deleteFiles(localIds.filter((id) => !usedKeys.includes(id)));
  };
}
