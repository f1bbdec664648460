from uuid import UUID

from pydantic import BaseModel

from kairan.core.pagination import Page
from kairan.core.schemas import Schema
from kairan.posts.models import TagColor
from kairan.posts.schemas import TagName, TagSummary


class TagResponse(TagSummary):
    group_id: UUID
    post_count: int
    latest_post_title: str | None


class TagPage(Page[TagResponse]):
    pass


class TagPath(BaseModel):
    tag_id: UUID


class UpdateTagRequest(Schema):
    name: TagName | None = None
    color: TagColor | None = None


class AdministeredTag(TagSummary):
    """Holds no post text, because an HQ admin administers groups whose feed they cannot read."""

    post_count: int


class AdministeredTagPage(Page[AdministeredTag]):
    pass
