from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from kairan.core.pagination import Page, PageQuery
from kairan.core.schemas import Schema
from kairan.notices.models import NoticeType
from kairan.users.schemas import UserSummary

EXCERPT_LENGTH = 120


class NoticePath(BaseModel):
    notice_id: UUID


class NoticeFilter(StrEnum):
    ALL = "all"
    UNREAD = "unread"
    MENTIONS = "mentions"


class NoticeQuery(PageQuery):
    filter: NoticeFilter = NoticeFilter.ALL
    ref_id: UUID | None = Field(default=None, description="Keeps the notices of one source.")


class PostNoticeSource(Schema):
    kind: Literal["post"] = "post"
    post_id: UUID
    title: str
    to_all_stores: bool
    deleted: bool


class CommentNoticeSource(Schema):
    kind: Literal["comment"] = "comment"
    post_id: UUID
    post_title: str
    excerpt: str
    deleted: bool


class MessageNoticeSource(Schema):
    kind: Literal["message"] = "message"
    room_id: UUID
    room_name: str | None
    excerpt: str
    deleted: bool


class ReportNoticeSource(Schema):
    kind: Literal["report"] = "report"
    store_name: str
    title: str
    url: str


class HelpNoticeSource(Schema):
    kind: Literal["help"] = "help"
    group_id: UUID
    group_name: str
    status: Literal["pending", "active", "declined", "ended"]
    expires_at: datetime | None


# Each member has a resolver in `sources`, and a presenter in the app.
NoticeSource = (
    PostNoticeSource
    | CommentNoticeSource
    | HelpNoticeSource
    | MessageNoticeSource
    | ReportNoticeSource
)


class NoticeResponse(Schema):
    id: UUID
    user_id: UUID
    type: NoticeType
    ref_id: UUID
    read: bool
    created_at: datetime
    actor: UserSummary | None
    source: NoticeSource | None = Field(
        description="Null if the source no longer exists or the caller can no longer read it."
    )


class NoticePage(Page[NoticeResponse]):
    pass


class UnreadNoticeCount(Schema):
    unread_count: int
