"""Assembly of `PostResponse`. Every list selects a page of ids and passes it here."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, case, exists, func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from kairan.core.database import is_among
from kairan.core.pagination import IdPage
from kairan.core.rows import build_json_object, fetch_dictionaries
from kairan.groups.models import Group, Membership
from kairan.groups.queries import select_member_count
from kairan.mentions.queries import build_mentions_column
from kairan.posts.access import VIEWER_CAN_MANAGE_POST, VIEWER_IS_RECIPIENT
from kairan.posts.attaching import get_attachments_by_post_id
from kairan.posts.models import Comment, Confirmation, Post, PostAttachment, PostTag, Tag
from kairan.posts.schemas import PostPage, PostResponse
from kairan.users.access import VIEWER_ID
from kairan.users.models import User
from kairan.users.queries import USER_SUMMARY

TAG_OBJECT = build_json_object(Tag.id, Tag.name, Tag.color)
TAG_ARRAY = func.json_agg(aggregate_order_by(TAG_OBJECT, PostTag.position))
TAGS = (
    select(func.coalesce(TAG_ARRAY, func.json_build_array()))
    .join_from(PostTag, Tag)
    .where(PostTag.post_id == Post.id)
)

COMMENT_COUNT = select(func.count()).where(Comment.post_id == Post.id, ~Comment.deleted)

VIEWER_CONFIRMED_AT = select(Confirmation.confirmed_at).where(
    Confirmation.post_id == Post.original_id, Confirmation.user_id == VIEWER_ID
)

MEMBER_COUNT = select_member_count(Post.group_id).label("member_count")
CONFIRMED_COUNT = (
    select_member_count(Post.group_id)
    .join(Confirmation, Confirmation.user_id == Membership.user_id)
    .where(Confirmation.post_id == Post.original_id)
    .label("confirmed_count")
)
PROGRESS = case(
    (
        and_(Post.requires_confirm, or_(Post.author_id == VIEWER_ID, VIEWER_CAN_MANAGE_POST)),
        build_json_object(CONFIRMED_COUNT, MEMBER_COUNT),
    )
)

# Built once, because constructing a statement of this size costs more than executing it.
POST_ROWS = (
    select(
        Post.id,
        Post.client_id,
        Post.group_id,
        Group.name.label("group_name"),
        Post.broadcast_id,
        Post.to_all_stores,
        VIEWER_IS_RECIPIENT.label("is_recipient"),
        Post.author_id,
        USER_SUMMARY.label("author"),
        Post.title,
        Post.body,
        build_mentions_column(Post.mentioned_user_ids),
        TAGS.label("tags"),
        exists().where(PostAttachment.post_id == Post.id).label("has_attachments"),
        COMMENT_COUNT.label("comment_count"),
        Post.version,
        Post.requires_confirm,
        Post.confirm_due_at,
        VIEWER_CONFIRMED_AT.label("confirmed_at"),
        PROGRESS.label("progress"),
        VIEWER_CAN_MANAGE_POST.label("can_manage"),
        Post.created_at,
        Post.edited_at,
        Post.deleted,
    )
    .join(User, User.id == Post.author_id)
    .join(Group, Group.id == Post.group_id)
    .where(is_among(Post.id, "post_ids"))
)


def list_post_responses(viewer: User, post_ids: Sequence[UUID]) -> list[PostResponse]:
    """Return the posts in the order of `post_ids`. The caller has checked read access."""
    rows = fetch_dictionaries(POST_ROWS, {"viewer_id": viewer.id, "post_ids": post_ids})
    attachments = get_attachments_by_post_id([row["id"] for row in rows if row["has_attachments"]])
    posts_by_id = {
        row["id"]: PostResponse(**row, attachments=attachments[row["id"]]) for row in rows
    }
    return [posts_by_id[post_id] for post_id in post_ids]


def get_post_response(viewer: User, post_id: UUID) -> PostResponse:
    return list_post_responses(viewer, [post_id])[0]


def build_post_page(viewer: User, id_page: IdPage) -> PostPage:
    return PostPage(items=list_post_responses(viewer, id_page.ids), next_cursor=id_page.next_cursor)
