from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from kairan.core.database import CreationTime, Model, PrimaryKey
from kairan.core.encryption import EncryptedText
from kairan.mentions.models import MentionedUserIdsColumn

HAS_ATTACHMENT = text("attachment_id IS NOT NULL")


class MessageKind(StrEnum):
    USER = "user"
    TOMBSTONE = "tombstone"
    ROOM_RENAMED = "room_renamed"
    MEMBERS_ADDED = "members_added"
    MEMBER_REMOVED = "member_removed"
    MEMBER_LEFT = "member_left"


class Room(Model):
    __tablename__ = "rooms"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    name: Mapped[str | None] = mapped_column(EncryptedText)
    # The creator, or the member who took over from them.
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_message_at: Mapped[CreationTime]
    last_sequence_number: Mapped[int] = mapped_column(default=0)


class RoomMember(Model):
    """A current member. Leaving deletes the row."""

    __tablename__ = "room_members"

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    joined_at: Mapped[CreationTime]
    # The room's last number when the member joined. Only later messages are visible to them.
    joined_sequence_number: Mapped[int] = mapped_column(default=0)
    read_sequence_number: Mapped[int] = mapped_column(default=0)
    muted: Mapped[bool] = mapped_column(server_default=false())


class Message(Model):
    """An entry of a room's gapless log: a user's message, a system line or a tombstone."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("room_id", "sequence_number"),
        UniqueConstraint("sender_id", "room_id", "client_id"),
        Index(None, "attachment_id", postgresql_where=HAS_ATTACHMENT),
        Index("ix_messages_files", "room_id", "sequence_number", postgresql_where=HAS_ATTACHMENT),
    )

    id: Mapped[PrimaryKey]
    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id"))
    sequence_number: Mapped[int]
    kind: Mapped[MessageKind]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str | None]
    text: Mapped[str | None] = mapped_column(EncryptedText)
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey("attachments.id"))
    # For a system line, the people who were added or removed.
    mentioned_user_ids: Mapped[MentionedUserIdsColumn]
    # Neither is a foreign key, because a message row is never deleted.
    reply_to_id: Mapped[UUID | None]
    deleted_message_id: Mapped[UUID | None]
    deleted: Mapped[bool] = mapped_column(server_default=false())
    sent_at: Mapped[CreationTime]
