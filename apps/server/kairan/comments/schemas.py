from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from kairan.core.pagination import Page
from kairan.core.schemas import ClientId, RequiredText, Schema
from kairan.events.schemas import Event
from kairan.mentions.schemas import Mention, MentionedUserIds
from kairan.users.schemas import UserSummary


class CommentPath(BaseModel):
    comment_id: UUID


class CreateCommentRequest(Schema):
    client_id: ClientId
    text: Annotated[RequiredText, Field(max_length=5000)]
    mentioned_user_ids: MentionedUserIds = Field(default_factory=list)


class CommentResponse(Schema):
    id: UUID
    client_id: str
    post_id: UUID
    author: UserSummary
    text: str
    mentions: list[Mention]
    created_at: datetime


class CommentPage(Page[CommentResponse]):
    pass


class CommentChangedEvent(Event):
    """A comment was added to or deleted from a post."""

    event_name = "comment:changed"

    post_id: UUID
