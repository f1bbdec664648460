from sqlalchemy import func, select

from kairan.core.rows import fetch_responses
from kairan.groups.models import Group
from kairan.posts.models import Post, PostTag, Tag
from kairan.tags.schemas import TagResponse

POST_COUNT = select(func.count()).where(PostTag.tag_id == Tag.id).label("post_count")
LATEST_POST_TITLE = (
    select(Post.title)
    .join(PostTag)
    # The condition on `group_id` lets the feed's index supply the order.
    .where(PostTag.tag_id == Tag.id, Post.group_id == Tag.group_id)
    .order_by(Post.created_at.desc())
    .limit(1)
    .label("latest_post_title")
)


def list_tags(group: Group) -> list[TagResponse]:
    statement = (
        select(Tag.id, Tag.group_id, Tag.name, Tag.color, POST_COUNT, LATEST_POST_TITLE)
        .where(Tag.group_id == group.id)
        .order_by(POST_COUNT.desc(), Tag.folded_name)
    )
    return fetch_responses(TagResponse, statement)
