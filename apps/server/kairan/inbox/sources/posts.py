from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from kairan.core.database import is_among
from kairan.inbox.schemas import NoticeSource, PostNoticeSource
from kairan.inbox.sources.rows import fetch_source_rows
from kairan.posts.access import VIEWER_CAN_READ_POST
from kairan.posts.models import Post
from kairan.users.models import User

POST_ROWS = select(Post.id, Post.title, Post.to_all_stores, Post.deleted).where(
    is_among(Post.id, "ref_ids"), VIEWER_CAN_READ_POST
)


def resolve_posts(viewer: User, ref_ids: Sequence[UUID]) -> dict[UUID, NoticeSource]:
    return {
        row.id: PostNoticeSource(
            post_id=row.id, title=row.title, to_all_stores=row.to_all_stores, deleted=row.deleted
        )
        for row in fetch_source_rows(POST_ROWS, viewer, ref_ids)
    }
