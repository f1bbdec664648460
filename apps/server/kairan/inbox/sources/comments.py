from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from kairan.core.database import is_among
from kairan.inbox.schemas import EXCERPT_LENGTH, CommentNoticeSource, NoticeSource
from kairan.inbox.sources.rows import fetch_source_rows
from kairan.posts.access import VIEWER_CAN_READ_POST
from kairan.posts.models import Comment, Post
from kairan.users.models import User

COMMENT_ROWS = (
    select(Comment.id, Comment.post_id, Post.title, Comment.text, Comment.deleted)
    .join_from(Comment, Post)
    .where(is_among(Comment.id, "ref_ids"), VIEWER_CAN_READ_POST)
)


def resolve_comments(viewer: User, ref_ids: Sequence[UUID]) -> dict[UUID, NoticeSource]:
    return {
        row.id: CommentNoticeSource(
            post_id=row.post_id,
            post_title=row.title,
            excerpt=row.text[:EXCERPT_LENGTH],
            deleted=row.deleted,
        )
        for row in fetch_source_rows(COMMENT_ROWS, viewer, ref_ids)
    }
