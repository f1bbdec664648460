"""Identification of an upload by its content."""

import re
from typing import IO, NamedTuple
from zipfile import ZipFile

import olefile

from kairan.attachments.errors import UnsupportedFileError
from kairan.attachments.models import AttachmentKind


class FileType(NamedTuple):
    mime: str
    # The first is given to a name that has none of them.
    extensions: tuple[str, ...]

    @property
    def kind(self) -> AttachmentKind:
        return AttachmentKind.IMAGE if self.mime.startswith("image/") else AttachmentKind.DOCUMENT


OPEN_XML = "application/vnd.openxmlformats-officedocument"

JPEG = FileType("image/jpeg", (".jpg", ".jpeg"))
PNG = FileType("image/png", (".png",))
GIF = FileType("image/gif", (".gif",))
WEBP = FileType("image/webp", (".webp",))
HEIC = FileType("image/heic", (".heic", ".heif"))
PDF = FileType("application/pdf", (".pdf",))

TYPES_BY_SIGNATURE = {
    rb"\xff\xd8\xff": JPEG,
    rb"\x89PNG": PNG,
    rb"GIF8[79]a": GIF,
    rb"RIFF....WEBP": WEBP,
    rb"....ftyp(hei[cxms]|hev[cxms]|mif1|msf1)": HEIC,
    rb"(\xef\xbb\xbf)?\s*%PDF-": PDF,
}
ZIP_SIGNATURE = b"PK\x03\x04"
HEADER_BYTES = 32

# Office files are ZIP or OLE containers, which only their entry names tell apart.
TYPES_BY_ENTRY_NAME = {
    "word/document.xml": FileType(f"{OPEN_XML}.wordprocessingml.document", (".docx", ".docm")),
    "word/document2.xml": FileType(f"{OPEN_XML}.wordprocessingml.document", (".docx",)),
    "xl/workbook.xml": FileType(f"{OPEN_XML}.spreadsheetml.sheet", (".xlsx", ".xlsm")),
    "ppt/presentation.xml": FileType(
        f"{OPEN_XML}.presentationml.presentation", (".pptx", ".pptm", ".ppsx")
    ),
    "worddocument": FileType("application/msword", (".doc",)),
    "workbook": FileType("application/vnd.ms-excel", (".xls",)),
    "powerpoint document": FileType("application/vnd.ms-powerpoint", (".ppt", ".pps")),
}
PASSWORD_PROTECTED_ENTRY_NAME = "encryptedpackage"

KNOWN_EXTENSIONS = tuple(
    extension
    for file_type in (*TYPES_BY_SIGNATURE.values(), *TYPES_BY_ENTRY_NAME.values())
    for extension in file_type.extensions
)


def detect_file_type(content: IO[bytes]) -> FileType:
    content.seek(0)
    header = content.read(HEADER_BYTES)
    for signature, file_type in TYPES_BY_SIGNATURE.items():
        if re.match(signature, header, re.DOTALL):
            return file_type

    entry_names = {name.lower() for name in list_entry_names(content, header)}
    for entry_name, file_type in TYPES_BY_ENTRY_NAME.items():
        if entry_name in entry_names:
            return file_type
    if PASSWORD_PROTECTED_ENTRY_NAME in entry_names:
        raise UnsupportedFileError("This file has a password. Remove it and attach the file again.")
    raise UnsupportedFileError


def list_entry_names(content: IO[bytes], header: bytes) -> list[str]:
    """List the Office entries of a container without extracting it. Other content has none."""
    try:
        if header.startswith(ZIP_SIGNATURE):
            with ZipFile(content) as archive:
                return [name for name in archive.namelist() if name.endswith(".xml")]
        with olefile.OleFileIO(content) as container:
            return ["/".join(path) for path in container.listdir()]
    # Both parsers raise many unrelated exception types for malformed input.
    except Exception:
        return []
