from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from kairan.core.database import db
from kairan.core.errors import ApiError, ForbiddenError, NotFoundError
from kairan.groups.access import select_managed_group_ids, select_readable_group_ids
from kairan.groups.queries import select_member_ids
from kairan.posts.models import Post
from kairan.users.access import VIEWER_ID
from kairan.users.models import User

VIEWER_CAN_READ_POST = Post.group_id.in_(select_readable_group_ids(VIEWER_ID))
VIEWER_CAN_MANAGE_POST = Post.group_id.in_(select_managed_group_ids(VIEWER_ID))

READABLE_POST = select(Post).where(Post.id == bindparam("post_id"), VIEWER_CAN_READ_POST)


def get_readable_post(user: User, post_id: UUID) -> Post:
    """Load a post, deleted or not, from a group that `user` can read."""
    post = db.session.scalar(READABLE_POST, {"viewer_id": user.id, "post_id": post_id})
    if post is None:
        raise NotFoundError("This post is no longer available to you.")
    return post


def select_reader_ids(post: Post) -> Select[UUID]:
    """Select the users who can read `post`."""
    return select_member_ids(post.group_id)


def can_manage_post(user: User, post: Post) -> bool:
    statement = select(VIEWER_CAN_MANAGE_POST).where(Post.id == post.id)
    return db.session.scalars(statement, {"viewer_id": user.id}).one()


def require_post_manager(user: User, post: Post) -> None:
    if not can_manage_post(user, post):
        raise ForbiddenError("Only this group's managers can do this.")


def require_author(user: User, post: Post) -> None:
    if post.author_id != user.id:
        raise ForbiddenError("Only the author can edit this post.")


def require_author_or_manager(user: User, post: Post) -> None:
    if post.author_id != user.id and not can_manage_post(user, post):
        raise ForbiddenError("Only the author and managers can do this.")


def require_not_deleted(post: Post) -> None:
    if post.deleted:
        raise ApiError(HTTPStatus.GONE, "post_removed", "This post was removed")
