import { type ApiError, convertToApiError } from "../../api/apiError";
import type { AttachmentResponse } from "../../api/schema";
import type { AppThunk } from "../../device/appServices";
import { selectCurrentUserId } from "../auth/authSlice";
import { type DraftFile, getFileKey, isLocalFile, type LocalFile } from "./localFiles";
import { selectUpload, uploadChanged } from "./uploadsSlice";

const BASE_TIMEOUT_MS = 30_000;
const MIN_UPLOAD_BYTES_PER_MS = 20;

// A 4xx status marks a failure that a retry cannot fix.
const MISSING_FILE_ERROR: ApiError = {
  status: 410,
  code: "file_missing",
  message: "A file is no longer on this phone. Attach it again.",
  field: "file",
};

/** Uploads `file` and reports progress. Rejects with an `ApiError`. */
export function uploadFile(file: LocalFile): AppThunk<Promise<AttachmentResponse>> {
  return async (dispatch, _getState, { apiClient, device }) => {
    const { localId } = file;

    const part = await device.localFileStorage.createFormPart(localId, file.mime);
    if (!part) throw MISSING_FILE_ERROR;
    const data = new FormData();
    data.append("fileName", file.fileName);
    data.append("file", part);

    const reportProgress = ({ progress = 0 }) =>
      dispatch(
        uploadChanged({ localId, status: "uploading", percent: Math.floor(progress * 100) }),
      );
    try {
      reportProgress({ progress: 0 });
      const attachment = await apiClient.sendRequest<AttachmentResponse>({
        method: "POST",
        url: "/attachments",
        data,
        timeout: BASE_TIMEOUT_MS + Math.ceil(file.sizeBytes / MIN_UPLOAD_BYTES_PER_MS),
        onUploadProgress: reportProgress,
      });
      dispatch(uploadChanged({ localId, status: "uploaded", attachment }));
      return attachment;
    } catch (error) {
      dispatch(uploadChanged({ localId, status: "failed" }));
      throw convertToApiError(error);
    }
  };
}

/** Uploads those of `files` that no earlier call has, and returns every attachment id in order. */
export function uploadFiles(files: DraftFile[]): AppThunk<Promise<string[]>> {
  return async (dispatch, getState) => {
    const userId = selectCurrentUserId(getState());
    const attachmentIds: string[] = [];
    for (const file of files) {
      const upload = selectUpload(getState(), getFileKey(file));
      const currentFile = upload?.status === "uploaded" ? upload.attachment : file;
      const attachment = isLocalFile(currentFile)
        ? await dispatch(uploadFile(currentFile))
        : currentFile;
      if (selectCurrentUserId(getState()) !== userId) {
        throw new Error(`The session of userId "${userId}" ended during an upload`);
      }
      attachmentIds.push(attachment.id);
    }
    return attachmentIds;
  };
}
