from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field, computed_field

from kairan.attachments.schemas import AttachmentIds, AttachmentResponse
from kairan.core.pagination import Page, PageQuery
from kairan.core.schemas import ClientId, RequiredText, Schema, Timestamp, UserText
from kairan.events.schemas import Event
from kairan.mentions.schemas import Mention, MentionedUserIds
from kairan.posts.models import TagColor
from kairan.users.schemas import UserSummary

PostTitle = Annotated[RequiredText, Field(max_length=100)]
PostBody = Annotated[RequiredText, Field(max_length=5000)]
TagName = Annotated[RequiredText, Field(max_length=20)]
TagNames = Annotated[list[TagName], Field(max_length=5)]


class PostPath(BaseModel):
    post_id: UUID


class FeedQuery(PageQuery):
    search_text: UserText = Field(
        default="", max_length=100, description="Only posts that contain each of these words."
    )
    tag_id: UUID | None = None
    has_files: bool = Field(default=False, description="Only posts with a photo or a document.")
    needs_confirmation: bool = Field(
        default=False, description="Only posts that the caller has yet to confirm."
    )


class NewPostFields(Schema):
    client_id: ClientId
    title: PostTitle
    body: PostBody
    tag_names: TagNames = Field(default_factory=list)
    attachment_ids: AttachmentIds = Field(default_factory=list)
    mentioned_user_ids: MentionedUserIds = Field(default_factory=list)
    requires_confirm: bool = False
    confirm_due_at: Timestamp | None = Field(
        default=None,
        description="Applies with `requiresConfirm`. May be past, as for a post queued offline.",
    )


class CreatePostRequest(NewPostFields):
    group_id: UUID


class UpdatePostRequest(Schema):
    """An omitted field keeps its value."""

    title: PostTitle | None = None
    body: PostBody | None = None
    tag_names: TagNames | None = None
    attachment_ids: AttachmentIds | None = None
    mentioned_user_ids: MentionedUserIds | None = None
    confirm_due_at: Timestamp | None = Field(default=None, description="Null removes the due time.")


class TagSummary(Schema):
    id: UUID
    name: str
    color: TagColor


class ConfirmationProgress(Schema):
    """Both counts cover the members who are active at the time of the request."""

    confirmed_count: int
    member_count: int


class PostResponse(Schema):
    id: UUID
    client_id: str
    group_id: UUID
    group_name: str
    broadcast_id: UUID | None
    to_all_stores: bool
    is_recipient: bool = Field(description="False for an HQ admin who reads a store's copy.")
    author_id: UUID
    author: UserSummary
    title: str
    body: str
    mentions: list[Mention]
    tags: list[TagSummary]
    attachments: list[AttachmentResponse]
    comment_count: int
    version: int
    requires_confirm: bool
    confirm_due_at: datetime | None
    confirmed_at: datetime | None = Field(description="When the caller confirmed the post.")
    progress: ConfirmationProgress | None = Field(description="For the author and group managers.")
    can_manage: bool = Field(description="Whether the caller is a manager of the post's group.")
    created_at: datetime
    edited_at: datetime | None
    deleted: bool

    @computed_field
    def tag_ids(self) -> list[UUID]:
        return [tag.id for tag in self.tags]

    @computed_field
    def attachment_ids(self) -> list[UUID]:
        return [attachment.id for attachment in self.attachments]


class PostPage(Page[PostResponse]):
    pass


class PostChangedEvent(Event):
    """A post was published, edited or deleted."""

    event_name = "post:changed"

    post_id: UUID
    group_id: UUID


class BroadcastChangedEvent(Event):
    """The copies of a broadcast changed. Takes the place of a `post:changed` for each store."""

    event_name = "broadcast:changed"

    broadcast_id: UUID
