from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Select, SelectBase, and_, bindparam, or_, select

from kairan.core.database import db
from kairan.core.errors import ApiError, ForbiddenError, NotFoundError
from kairan.groups.access import (
    MANAGERS_ONLY_MESSAGE,
    select_managed_group_ids,
    select_readable_group_ids,
)
from kairan.groups.models import Group
from kairan.groups.queries import select_group_hq_admin_ids, select_member_ids
from kairan.posts.models import Post
from kairan.users.access import VIEWER_ID, require_hq_admin
from kairan.users.models import Role, User

# Every group that is not archived for an HQ admin, and none for anyone else.
VIEWER_HQ_GROUP_IDS = (
    select(Group.id)
    .join(User, User.org_id == Group.org_id)
    .where(User.id == VIEWER_ID, User.role == Role.HQ_ADMIN, ~Group.archived)
    .correlate(None)
)
VIEWER_ADMINISTERS_BROADCAST = and_(
    Post.broadcast_id.is_not(None), Post.group_id.in_(VIEWER_HQ_GROUP_IDS)
)
VIEWER_IS_RECIPIENT = Post.group_id.in_(select_readable_group_ids(VIEWER_ID))
VIEWER_CAN_READ_POST = or_(VIEWER_IS_RECIPIENT, VIEWER_ADMINISTERS_BROADCAST)
VIEWER_CAN_MANAGE_POST = or_(
    Post.group_id.in_(select_managed_group_ids(VIEWER_ID)), VIEWER_ADMINISTERS_BROADCAST
)

READABLE_POST = select(Post).where(Post.id == bindparam("post_id"), VIEWER_CAN_READ_POST)


def get_readable_post(user: User, post_id: UUID) -> Post:
    """Load a post, deleted or not, from a group that `user` can read."""
    post = db.session.scalar(READABLE_POST, {"viewer_id": user.id, "post_id": post_id})
    if post is None:
        raise NotFoundError("This post is no longer available to you.")
    return post


def select_reader_ids(post: Post) -> SelectBase:
    """Select the users who can read `post`."""
    return include_hq_admins(post, select_member_ids(post.group_id))


def include_hq_admins(post: Post, user_ids: Select[UUID]) -> SelectBase:
    """Select `user_ids` and, if `post` is a copy of a broadcast, the organization's HQ admins."""
    if post.broadcast_id is None:
        return user_ids
    return user_ids.union_all(select_group_hq_admin_ids(post.group_id))


def can_manage_post(user: User, post: Post) -> bool:
    statement = select(VIEWER_CAN_MANAGE_POST).where(Post.id == post.id)
    return db.session.scalars(statement, {"viewer_id": user.id}).one()


def require_post_manager(user: User, post: Post) -> None:
    if not can_manage_post(user, post):
        raise ForbiddenError(MANAGERS_ONLY_MESSAGE)


def require_edit_permission(user: User, post: Post) -> None:
    if post.broadcast_id:
        require_hq_admin(user)
    elif post.author_id != user.id:
        raise ForbiddenError("Only the author can edit this post.")


def require_delete_permission(user: User, post: Post) -> None:
    if post.broadcast_id:
        require_hq_admin(user)
    else:
        require_author_or_manager(user, post)


def require_author_or_manager(user: User, post: Post) -> None:
    if post.author_id != user.id and not can_manage_post(user, post):
        raise ForbiddenError("Only the author and managers can do this.")


def require_not_deleted(post: Post) -> None:
    if post.deleted:
        raise ApiError(HTTPStatus.GONE, "post_removed", "This post was removed")
