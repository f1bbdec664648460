from uuid import UUID

from kairan.core.pagination import Page
from kairan.posts.schemas import TagSummary


class TagResponse(TagSummary):
    group_id: UUID
    post_count: int
    latest_post_title: str | None


class TagPage(Page[TagResponse]):
    pass
