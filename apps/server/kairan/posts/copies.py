"""The copies of a post. A broadcast has one in each store; any other post is its only copy."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, false, select, update
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import aliased

from kairan.core.database import db
from kairan.groups.access import select_readable_group_ids
from kairan.groups.models import IS_ACTIVE_MEMBERSHIP, Group, Membership, MembershipKind
from kairan.posts.models import Post
from kairan.users.models import User


def is_copy_of(post: Post) -> ColumnElement[bool]:
    return Post.broadcast_id == post.broadcast_id if post.broadcast_id else Post.id == post.id


def is_duplicate_for(user: User) -> ColumnElement[bool]:
    """Match all but one of the copies in the groups of `user`, preferring the home store's."""
    copy = aliased(Post)
    preferred_group_id = (
        select_readable_group_ids(user.id)
        .join(copy, copy.group_id == Membership.group_id)
        .where(copy.broadcast_id == Post.broadcast_id)
        .order_by(Membership.kind != MembershipKind.HOME, Membership.group_id)
        .limit(1)
        .scalar_subquery()
    )
    # CASE keeps PostgreSQL from running the subquery for posts that are not broadcasts.
    return case((Post.broadcast_id.is_(None), false()), else_=Post.group_id != preferred_group_id)


def select_copy_ids(post: Post) -> Select[UUID]:
    return select(Post.id).where(is_copy_of(post))


def select_recipients(post: Post) -> Select[UUID, UUID]:
    """Select one `(user_id, post_id)` for each member who has a copy, preferring the home store."""
    return (
        select(Membership.user_id, Post.id)
        .join_from(Post, Group, Group.id == Post.group_id)
        .join(Membership, Membership.group_id == Post.group_id)
        .where(is_copy_of(post), IS_ACTIVE_MEMBERSHIP, ~Group.archived)
        .ext(distinct_on(Membership.user_id))
        .order_by(Membership.user_id, Membership.kind != MembershipKind.HOME)
    )


def select_recipient_ids(post: Post) -> Select[UUID]:
    return select_recipients(post).with_only_columns(Membership.user_id)


def lock_copies(post: Post) -> None:
    """Lock every copy and reload `post`, so that a concurrent edit cannot undo a deletion."""
    # Sorted, so that two transactions that start from different copies cannot deadlock.
    db.session.execute(select_copy_ids(post).order_by(Post.id).with_for_update())
    db.session.refresh(post)


def update_copies(post: Post, **values: object) -> None:
    """Set `values` on every copy, in the caller's transaction."""
    db.session.execute(update(Post).where(is_copy_of(post)).values(values))
