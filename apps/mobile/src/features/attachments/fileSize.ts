const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

/** Rounds up, so that a file over a limit never reads as the limit itself. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes <= 999 * KILOBYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  return `${Math.ceil((sizeBytes * 10) / MEGABYTE) / 10} MB`;
}
