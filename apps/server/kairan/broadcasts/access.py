from uuid import UUID

from sqlalchemy import Select, select

from kairan.core.database import IdExpression, db
from kairan.core.errors import NotFoundError
from kairan.groups.models import Group
from kairan.posts.access import VIEWER_ADMINISTERS_BROADCAST
from kairan.posts.models import Post
from kairan.users.models import User


def select_active_copy_ids(broadcast_id: IdExpression) -> Select[UUID]:
    """Select the copies in the stores that are not archived."""
    return (
        select(Post.id)
        .join_from(Post, Group, Group.id == Post.group_id)
        .where(Post.broadcast_id == broadcast_id, ~Group.archived)
        .correlate_except(Post, Group)
    )


def get_readable_broadcast(user: User, broadcast_id: UUID) -> Post:
    """Load one copy of a broadcast, for an HQ admin of its organization."""
    copies = select(Post).where(Post.broadcast_id == broadcast_id, VIEWER_ADMINISTERS_BROADCAST)
    post = db.session.scalar(copies.order_by(Post.group_id).limit(1), {"viewer_id": user.id})
    if post is None:
        raise NotFoundError("This broadcast is no longer available to you.")
    return post
