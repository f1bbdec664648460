import { getCalendars } from "expo-localization";

import { useRemoteFile } from "../attachments/useRemoteFile";

/** Opens the share sheet with a CSV file of confirmations, whose times are in the phone's zone. */
export function useConfirmationExport() {
  const { presentFile, isLoading: isExporting } = useRemoteFile("shareFile");

  function exportConfirmations(path: string, postTitle: string): Promise<void> {
    const timeZone = getCalendars()[0].timeZone ?? "UTC";
    return presentFile({
      path: `${path}?timeZone=${encodeURIComponent(timeZone)}`,
      fileName: `Confirmations - ${postTitle}.csv`,
      mime: "text/csv",
    });
  }

  return { exportConfirmations, isExporting };
}
