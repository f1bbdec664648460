import type { LucideIcon } from "lucide-react-native";
import SpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import FileTextIcon from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import PresentationIcon from "lucide-react-native/icons/presentation";

import type { AttachmentKind } from "../../api/schema";
import type { PickedFile } from "../../device/FileServices";
import type { ToneName } from "../../theme/themes";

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

/** A picker may report a generic MIME type or a name without an extension, so one match suffices. */
export function findFileType({ fileName, mime }: NamedFile): FileType | undefined {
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
