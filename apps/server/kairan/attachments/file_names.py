import re
import unicodedata

from kairan.attachments.file_types import KNOWN_EXTENSIONS, FileType
from kairan.core.errors import InvalidFieldError

MAX_FILE_NAME_LENGTH = 255
DEFAULT_STEM = "File"

# Only in a name that starts like a path: cloud drives allow names such as "Shifts 1/9.pdf".
DIRECTORY_PREFIX = re.compile(r"^([A-Za-z]:|\.*)[/\\](.*[/\\])?")
PATH_SEPARATOR = re.compile(r"[/\\]")
# Control characters, zero-width spaces, and the direction marks that can disguise an extension.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x1f\x7f-\x9f\u200b\u200e\u200f\u2028-\u202e\u2066-\u2069\ufeff]"
)


def build_file_name(sent_name: str, file_type: FileType) -> str:
    """Return the display name for `sent_name`, with an extension that matches `file_type`.

    System viewers choose a program by the extension.
    """
    # Apple's file systems store accents and Japanese voicing marks as separate code points.
    name = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", sent_name))
    if len(name) > MAX_FILE_NAME_LENGTH:
        message = f"A file name can be at most {MAX_FILE_NAME_LENGTH} characters."
        raise InvalidFieldError("fileName", message)

    name = PATH_SEPARATOR.sub("-", DIRECTORY_PREFIX.sub("", name.strip())).rstrip(".")
    if name.lower().endswith(file_type.extensions):
        return name
    stem = name.rpartition(".")[0] if name.lower().endswith(KNOWN_EXTENSIONS) else name
    return (stem or DEFAULT_STEM) + file_type.extensions[0]
