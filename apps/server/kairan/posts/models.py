from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from kairan.core.database import CreationTime, Model, PrimaryKey
from kairan.core.encryption import EncryptedText
from kairan.mentions.models import MentionedUserIdsColumn


class TagColor(StrEnum):
    BLUE = "blue"
    ORANGE = "orange"
    TEAL = "teal"
    PINK = "pink"
    RED = "red"
    VIOLET = "violet"
    GREEN = "green"
    SLATE = "slate"


class Post(Model):
    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("author_id", "client_id"),
        Index(None, "group_id", "created_at", "id"),
        Index(
            "ix_posts_requiring_confirmation",
            "group_id",
            "original_id",
            # Lets the search for unconfirmed posts skip the table, whose rows are wide.
            postgresql_include=["broadcast_id", "id", "created_at", "confirm_due_at"],
            postgresql_where=text("requires_confirm"),
        ),
        Index(None, "broadcast_id", "group_id", postgresql_where=text("broadcast_id IS NOT NULL")),
        Index(
            "ix_posts_broadcasts", "created_at", "id", postgresql_where=text("id = broadcast_id")
        ),
    )

    id: Mapped[PrimaryKey]
    client_id: Mapped[str]
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The id of the first copy, in every copy of a broadcast.
    broadcast_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id"))
    to_all_stores: Mapped[bool] = mapped_column(default=False)
    # Confirmations refer to this id, so that one confirmation holds for every copy.
    original_id: Mapped[UUID] = mapped_column(
        Computed("coalesce(broadcast_id, id)", persisted=True)
    )
    title: Mapped[str] = mapped_column(EncryptedText)
    body: Mapped[str] = mapped_column(EncryptedText)
    search_text: Mapped[str] = mapped_column(EncryptedText, deferred=True)
    mentioned_user_ids: Mapped[MentionedUserIdsColumn]
    # Increases with each change to what readers confirm.
    version: Mapped[int] = mapped_column(default=1)
    requires_confirm: Mapped[bool] = mapped_column(default=False)
    confirm_due_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]
    # Deletion also clears the content and `requires_confirm`, so readers need no extra filter.
    deleted: Mapped[bool] = mapped_column(default=False)


class Tag(Model):
    __tablename__ = "tags"
    __table_args__ = (UniqueConstraint("group_id", "folded_name"),)

    id: Mapped[PrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"))
    name: Mapped[str]
    folded_name: Mapped[str]
    color: Mapped[TagColor]


class PostTag(Model):
    __tablename__ = "post_tags"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True)
    tag_id: Mapped[UUID] = mapped_column(
        ForeignKey("tags.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    position: Mapped[int]


class PostAttachment(Model):
    __tablename__ = "post_attachments"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True)
    attachment_id: Mapped[UUID] = mapped_column(
        ForeignKey("attachments.id"), primary_key=True, index=True
    )
    position: Mapped[int]


class Confirmation(Model):
    __tablename__ = "confirmations"
    __table_args__ = (Index(None, "user_id", "post_id"),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    post_version: Mapped[int]
    confirmed_at: Mapped[CreationTime]


class Comment(Model):
    __tablename__ = "comments"
    __table_args__ = (
        UniqueConstraint("author_id", "client_id"),
        Index(None, "post_id", "created_at", "id", postgresql_include=["deleted"]),
    )

    id: Mapped[PrimaryKey]
    client_id: Mapped[str]
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str] = mapped_column(EncryptedText)
    mentioned_user_ids: Mapped[MentionedUserIdsColumn]
    created_at: Mapped[CreationTime]
    # The emptied row stays, so that a resend of its `client_id` cannot restore the comment.
    deleted: Mapped[bool] = mapped_column(default=False)
