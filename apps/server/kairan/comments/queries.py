from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, or_, select

from kairan.comments.schemas import CommentPage, CommentResponse
from kairan.core.database import is_among
from kairan.core.pagination import PageQuery, paginate_descending
from kairan.core.rows import fetch_responses
from kairan.mentions.queries import build_mentions_column
from kairan.posts.access import select_reader_ids
from kairan.posts.models import Comment, Post
from kairan.users.models import User
from kairan.users.queries import USER_SUMMARY

COMMENT_ROWS = (
    select(
        Comment.id,
        Comment.client_id,
        Comment.post_id,
        USER_SUMMARY.label("author"),
        Comment.text,
        build_mentions_column(Comment.mentioned_user_ids),
        Comment.created_at,
    )
    .join(User, User.id == Comment.author_id)
    .where(is_among(Comment.id, "comment_ids"))
    .order_by(Comment.created_at.desc(), Comment.id.desc())
)


def get_comment_page(post: Post, query: PageQuery) -> CommentPage:
    keys = select(Comment.created_at, Comment.id).where(
        Comment.post_id == post.id, ~Comment.deleted
    )
    id_page = paginate_descending(keys, query)
    return CommentPage(items=list_comment_responses(id_page.ids), next_cursor=id_page.next_cursor)


def get_comment_response(comment_id: UUID) -> CommentResponse:
    return list_comment_responses([comment_id])[0]


def list_comment_responses(comment_ids: Sequence[UUID]) -> list[CommentResponse]:
    return fetch_responses(CommentResponse, COMMENT_ROWS, {"comment_ids": comment_ids})


def select_participant_ids(post: Post) -> Select[UUID]:
    """Select the author and the commenters of `post` who can still read it."""
    commenter_ids = select(Comment.author_id).where(Comment.post_id == post.id, ~Comment.deleted)
    return select(User.id).where(
        User.id.in_(select_reader_ids(post)),
        or_(User.id == post.author_id, User.id.in_(commenter_ids)),
    )
