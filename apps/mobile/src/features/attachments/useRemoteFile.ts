import { useState } from "react";

import { useAppDispatch } from "../../device/appServices";
import type { FileViewer } from "../../device/FileServices";
import { presentRemoteFile, type RemoteFile } from "./downloadThunks";

/** Opens or shares a file from the server, one at a time. */
export function useRemoteFile(action: keyof FileViewer) {
  const dispatch = useAppDispatch();
  const [isLoading, setIsLoading] = useState(false);

  async function presentFile(file: RemoteFile): Promise<void> {
    if (isLoading) return;
    setIsLoading(true);
    await dispatch(presentRemoteFile(file, action));
    setIsLoading(false);
  }

  return { presentFile, isLoading };
}
