import { showToast } from "../../components/toast";
import type { AppThunk } from "../../device/appServices";
import type { PickedFile } from "../../device/FileServices";
import { formatCount } from "../../lib/text";
import { type LocalFile, saveLocalFile } from "./localFiles";
import { validateFile } from "./validateFile";

/** Stores up to `maxCount` valid files of `files`. A toast describes the first excluded one. */
export function storePickedFiles(
  files: PickedFile[],
  maxCount: number,
): AppThunk<Promise<LocalFile[]>> {
  return (dispatch) => {
    const errorMessage = validateSelection(files, maxCount);
    if (errorMessage) showToast("error", errorMessage);

    const validFiles = files.filter((file) => !validateFile(file)).slice(0, maxCount);
    return Promise.all(validFiles.map((file) => dispatch(saveLocalFile(file))));
  };
}

function validateSelection(files: PickedFile[], maxCount: number): string | null {
  for (const file of files) {
    const message = validateFile(file);
    if (message) return files.length > 1 ? `${file.fileName}: ${message}` : message;
  }
  if (files.length <= maxCount) return null;
  return `There was room for only ${formatCount(maxCount, "more file")}.`;
}
