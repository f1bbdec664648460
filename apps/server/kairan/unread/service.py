from sqlalchemy import func, update

from kairan.core.database import db
from kairan.groups.models import Membership
from kairan.posts.models import Post
from kairan.users.models import User


def mark_feed_read(user: User, newest_post: Post) -> None:
    """Mark the feed as read up to `newest_post`. The marker never moves back."""
    db.session.execute(
        update(Membership)
        .where(Membership.user_id == user.id, Membership.group_id == newest_post.group_id)
        .values(read_until=func.greatest(Membership.read_until, newest_post.created_at))
    )
    db.session.commit()
