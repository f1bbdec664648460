"""Generated files, and their upload."""

import struct
from io import BytesIO
from zipfile import ZipFile

import olefile
from PIL import Image

from kairan.attachments import service as attachment_service
from tests.support.clients import build_auth_headers

PDF = b"%PDF-1.4\n%%EOF\n"


def build_image(image_format="JPEG", size=(400, 300), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def build_zip(entry_name):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr(entry_name, PDF)
    return output.getvalue()


def build_ole(stream_name):
    """Return the container of old Office files: a header, an allocation table and a directory."""
    end, free = olefile.ENDOFCHAIN, olefile.FREESECT

    def build_entry(name, entry_type, child_index):
        fields = (2 * len(name) + 2, entry_type, 1, free, free, child_index, end)
        return struct.pack("<64sHBB3I36xI8x", name.encode("utf-16-le"), *fields)

    header_fields = (0x3E, 3, 0xFFFE, 9, 6, 0, 1, 1, 0, 4096, end, 0, end, 0, 0)
    header = struct.pack("<8s16x5H6x10I", olefile.MAGIC, *header_fields)
    table = struct.pack("<2I", olefile.FATSECT, end)
    root = build_entry("Root Entry", olefile.STGTY_ROOT, 1)
    stream = build_entry(stream_name, olefile.STGTY_STREAM, free)
    return header.ljust(512, b"\xff") + table.ljust(512, b"\xff") + root + stream + bytes(256)


def upload_file(client, user, content=PDF, file_name="menu.pdf"):
    data = {"file": (BytesIO(content), "upload", "application/octet-stream"), "fileName": file_name}
    return client.post("/attachments", data=data, headers=build_auth_headers(user))


def download_file(client, user, attachment_id, suffix=""):
    url = f"/attachments/{attachment_id}{suffix}"
    return client.get(url, headers=build_auth_headers(user), buffered=True)


def create_attachment(owner, content=PDF, file_name="menu.pdf"):
    return attachment_service.create_attachment(owner, BytesIO(content), file_name)
