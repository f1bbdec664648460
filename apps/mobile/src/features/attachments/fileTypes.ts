import type { LucideIcon } from "lucide-react-native";
import SpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import FileTextIcon from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import PresentationIcon from "lucide-react-native/icons/presentation";

import type { AttachmentKind } from "../../api/schema";
import type { PickedFile } from "../../device/FileServices";
import type { ToneName } from "../../theme/themes";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const SIZE_LIMITS = {
  image: { noun: "photo", megabytes: 10 },
  document: { noun: "document", megabytes: 20 },
};

interface FileType {
  kind: AttachmentKind;
  label: string;
  icon: LucideIcon;
  tone: ToneName;
  namePattern: RegExp;
  mimePattern: RegExp;
}

const FILE_TYPES: FileType[] = [
  {
    kind: "image",
    label: "Photo",
    icon: ImageIcon,
    tone: "teal",
    namePattern: /\.(jpe?g|png|gif|webp|hei[cf])$/i,
    mimePattern: /^image\/(jpeg|png|gif|webp|hei[cf])$/,
  },
  {
    kind: "document",
    label: "PDF",
    icon: FileTextIcon,
    tone: "red",
    namePattern: /\.pdf$/i,
    mimePattern: /^application\/pdf$/,
  },
  {
    kind: "document",
    label: "Word",
    icon: FileTextIcon,
    tone: "blue",
    namePattern: /\.doc[xm]?$/i,
    mimePattern: /msword|wordprocessingml/,
  },
  {
    kind: "document",
    label: "Excel",
    icon: SpreadsheetIcon,
    tone: "green",
    namePattern: /\.xls[xm]?$/i,
    mimePattern: /ms-excel|spreadsheetml/,
  },
  {
    kind: "document",
    label: "PowerPoint",
    icon: PresentationIcon,
    tone: "orange",
    namePattern: /\.(ppt[xm]?|ppsx?)$/i,
    mimePattern: /ms-powerpoint|presentationml/,
  },
];

type NamedFile = Pick<PickedFile, "fileName" | "mime">;

/** A picker may report a generic MIME type or a name without an extension, so either will do. */
function findFileType({ fileName, mime }: NamedFile): FileType | undefined {
  return FILE_TYPES.find(
    ({ namePattern, mimePattern }) => namePattern.test(fileName.trim()) || mimePattern.test(mime),
  );
}

/** For a file that the server or `validateFile` has accepted. */
export function getFileType(file: NamedFile): FileType {
  const fileType = findFileType(file);
  if (!fileType) throw new Error(`FILE_TYPES has no entry for the MIME type "${file.mime}"`);
  return fileType;
}

/** Returns why `file` cannot be attached, or null. The server checks again, by content. */
export function validateFile(file: PickedFile): string | null {
  const fileType = findFileType(file);
  if (!fileType) return "File type not supported";
  if (file.sizeBytes === 0) return "This file is empty.";

  const { noun, megabytes } = SIZE_LIMITS[fileType.kind];
  if (file.sizeBytes <= megabytes * MEGABYTE) return null;
  return `This ${noun} is too large (${formatFileSize(file.sizeBytes)}). The limit is ${megabytes} MB.`;
}

/** Rounds up, so that a file over a limit never reads as the limit itself. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes <= 999 * KILOBYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  return `${Math.ceil((sizeBytes * 10) / MEGABYTE) / 10} MB`;
}
