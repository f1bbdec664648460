import type { PickedFile } from "../../device/FileServices";
import { formatFileSize, MEGABYTE } from "./fileSize";
import { findFileType } from "./fileTypes";

const SIZE_LIMITS = {
  image: { noun: "photo", megabytes: 10 },
  document: { noun: "document", megabytes: 20 },
};

/** Returns why `file` cannot be attached, or null. The server checks again, by content. */
export function validateFile(file: PickedFile): string | null {
  const fileType = findFileType(file);
  if (!fileType) return "File type not supported";
  if (file.sizeBytes === 0) return "This file is empty.";

  const { noun, megabytes } = SIZE_LIMITS[fileType.kind];
  if (file.sizeBytes <= megabytes * MEGABYTE) return null;
  return `This ${noun} is too large (${formatFileSize(file.sizeBytes)}). The limit is ${megabytes} MB.`;
}
