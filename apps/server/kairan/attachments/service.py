import os
from collections.abc import Collection
from contextlib import suppress
from typing import IO
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from kairan.attachments import storage
from kairan.attachments.errors import FileTooLargeError, StorageUnavailableError
from kairan.attachments.file_names import build_file_name
from kairan.attachments.file_types import detect_file_type
from kairan.attachments.images import process_image
from kairan.attachments.models import Attachment, AttachmentKind
from kairan.attachments.queries import is_unattached
from kairan.core.database import db
from kairan.core.errors import InvalidFieldError
from kairan.users.models import User

MEGABYTE = 1024 * 1024
MAX_BYTES_BY_KIND = {AttachmentKind.IMAGE: 10 * MEGABYTE, AttachmentKind.DOCUMENT: 20 * MEGABYTE}
TOO_LARGE_MESSAGE = "This file is too large. Photos can be up to 10 MB and documents up to 20 MB."


def create_attachment(owner: User, content: IO[bytes], file_name: str) -> Attachment:
    """Check, convert and store an upload. It stays unattached until a record refers to it."""
    file_type = detect_file_type(content)
    if get_size_bytes(content) > MAX_BYTES_BY_KIND[file_type.kind]:
        raise FileTooLargeError(TOO_LARGE_MESSAGE)

    image = process_image(content) if file_type.kind is AttachmentKind.IMAGE else None
    if image:
        file_type, content = image.file_type, image.content
    attachment = Attachment(
        owner_id=owner.id,
        kind=file_type.kind,
        mime=file_type.mime,
        size_bytes=get_size_bytes(content),
        width=image.width if image else None,
        height=image.height if image else None,
        storage_key=storage.generate_storage_key(),
        file_name=build_file_name(file_name, file_type),
    )
    save_attachment(attachment, content, image.thumbnail if image else None)
    return attachment


def get_size_bytes(content: IO[bytes]) -> int:
    return content.seek(0, os.SEEK_END)


def save_attachment(
    attachment: Attachment, content: IO[bytes], thumbnail: IO[bytes] | None
) -> None:
    """Write the files and then the row. A failure leaves neither."""
    storage_key = attachment.storage_key
    try:
        storage.write_file(storage_key, content)
        if thumbnail:
            storage.write_file(storage.get_thumbnail_key(storage_key), thumbnail)
        db.session.add(attachment)
        db.session.commit()
    except Exception:
        storage.delete_files(storage_key)
        raise


def lock_own_attachments(
    owner: User, attachment_ids: Collection[UUID], field: str = "attachmentIds"
) -> list[Attachment]:
    """Load the files that the caller's transaction is about to attach, or refuse `field`.

    The lock keeps them from being deleted as unattached before the caller commits.
    """
    if not attachment_ids:
        return []
    attachments = db.session.scalars(
        select(Attachment)
        .where(Attachment.id.in_(attachment_ids), Attachment.owner_id == owner.id)
        .with_for_update(read=True)
    ).all()
    if len(attachments) != len(attachment_ids):
        raise InvalidFieldError(field, "A file is no longer available. Attach it again.")
    return list(attachments)


def delete_detached_attachments(attachment_ids: Collection[UUID]) -> None:
    """Delete those of `attachment_ids` that no record carries any more. Call after the commit."""
    if not attachment_ids:
        return
    # The caller's write is committed, and the scheduled task deletes what this call cannot.
    with suppress(StorageUnavailableError):
        delete_unattached_attachments(Attachment.id.in_(attachment_ids))


def delete_unattached_attachments(condition: ColumnElement[bool]) -> None:
    """Delete the unattached files that match `condition`. A row outlives its file, for a retry."""
    unattached_ids = (
        select(Attachment.id).where(condition, is_unattached()).with_for_update(skip_locked=True)
    )
    deletion = delete(Attachment).where(Attachment.id.in_(unattached_ids))
    with db.session.begin_nested():
        for storage_key in db.session.scalars(deletion.returning(Attachment.storage_key)):
            storage.delete_files(storage_key)
    db.session.commit()
