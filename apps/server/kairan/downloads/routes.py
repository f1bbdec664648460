from urllib.parse import quote

from flask import Response

from kairan.attachments import storage
from kairan.attachments.images import THUMBNAIL_TYPE
from kairan.attachments.models import AttachmentKind
from kairan.attachments.schemas import AttachmentPath
from kairan.core.errors import NotFoundError
from kairan.core.routing import create_blueprint
from kairan.downloads.access import get_readable_attachment
from kairan.users.access import get_current_user

FILE_RESPONSE = {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}
# The app caches files itself, where sign-out can erase them. The phone's HTTP cache must not.
FILE_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}

blueprint = create_blueprint("downloads")


@blueprint.get("/attachments/<uuid:attachment_id>", responses={200: FILE_RESPONSE})
def download_attachment(path: AttachmentPath) -> Response:
    """Stream a file to a reader of the record that carries it, or before that to its owner."""
    attachment = get_readable_attachment(get_current_user(), path.attachment_id)
    encoded_name = quote(attachment.file_name, safe="")
    headers = FILE_HEADERS | {
        "Content-Length": str(attachment.size_bytes),
        "Content-Disposition": f"attachment; filename*=UTF-8''{encoded_name}",
    }
    chunks = storage.read_file(attachment.storage_key)
    return Response(chunks, mimetype=attachment.mime, headers=headers)


@blueprint.get("/attachments/<uuid:attachment_id>/thumbnail", responses={200: FILE_RESPONSE})
def download_thumbnail(path: AttachmentPath) -> Response:
    """Stream a WebP of under 100 KB for an image."""
    attachment = get_readable_attachment(get_current_user(), path.attachment_id)
    if attachment.kind is not AttachmentKind.IMAGE:
        raise NotFoundError("Only photos have a preview.")
    chunks = storage.read_file(storage.get_thumbnail_key(attachment.storage_key))
    return Response(chunks, mimetype=THUMBNAIL_TYPE.mime, headers=FILE_HEADERS)
