import { randomUUID } from "expo-crypto";

import type { AttachmentResponse } from "../../api/schema";
import { showToast } from "../../components/toast";
import type { AppThunk } from "../../device/appServices";
import type { FileViewer } from "../../device/FileServices";
import { selectAuthorization } from "../auth/authSlice";

/** A file whose download requires the access token. */
export interface RemoteFile {
  /** Relative to the server's address. */
  path: string;
  fileName: string;
  mime: string;
  /** For content that never changes, which then opens again without a connection. */
  cacheKey?: string;
}

export function buildRemoteFile({ id, fileName, mime }: AttachmentResponse): RemoteFile {
  return { path: `/attachments/${id}`, fileName, mime, cacheKey: id };
}

/**
 * Native image loaders and downloads report no status code. After one fails, a request through
 * `apiClient` finds out whether the access token has expired, and refreshes it if so.
 */
export function refreshTokenIfExpired(): AppThunk<Promise<unknown>> {
  return (_dispatch, _getState, { apiClient }) =>
    apiClient.sendRequest({ url: "/me" }).catch(() => null);
}

function downloadFile({
  path,
  fileName,
  cacheKey = randomUUID(),
}: RemoteFile): AppThunk<Promise<string>> {
  return async (dispatch, getState, { apiClient, device }) => {
    const startDownload = () =>
      device.downloadCache.downloadFile({
        url: apiClient.baseUrl + path,
        headers: { Authorization: selectAuthorization(getState()) },
        fileName,
        cacheKey,
      });

    const sentAuthorization = selectAuthorization(getState());
    try {
      return await startDownload();
    } catch (error) {
      await dispatch(refreshTokenIfExpired());
      if (selectAuthorization(getState()) === sentAuthorization) throw error;
      return startDownload();
    }
  };
}

/** Downloads `file` for the system viewer or the share sheet. A failure shows a toast. */
export function presentRemoteFile(
  file: RemoteFile,
  action: keyof FileViewer,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    try {
      const uri = await dispatch(downloadFile(file));
      await device.fileViewer[action]({ uri, fileName: file.fileName, mime: file.mime });
    } catch {
      showToast("error", "We couldn't get this file. Check your connection and try again.");
    }
  };
}
