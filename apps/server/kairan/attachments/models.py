from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kairan.core.database import CreationTime, Model, PrimaryKey
from kairan.core.encryption import EncryptedText


class AttachmentKind(StrEnum):
    IMAGE = "image"
    DOCUMENT = "document"


class Attachment(Model):
    """A stored file. A record carries it through an indexed foreign key to `attachments.id`."""

    __tablename__ = "attachments"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[AttachmentKind]
    # These describe the file as it is served, which for an image differs from the upload.
    mime: Mapped[str]
    size_bytes: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    storage_key: Mapped[str]
    file_name: Mapped[str] = mapped_column(EncryptedText)
    created_at: Mapped[CreationTime]
