from sqlalchemy import func, select

from kairan.core.database import db
from kairan.groups.access import select_readable_group_ids
from kairan.groups.models import Membership
from kairan.posts.models import Post
from kairan.posts.queries import is_unconfirmed_by
from kairan.unread.schemas import GroupCounts
from kairan.users.models import User


def list_group_counts(user: User) -> list[GroupCounts]:
    post_count = select(func.count()).where(Post.group_id == Membership.group_id)
    rows = db.session.execute(
        select_readable_group_ids(user.id).add_columns(
            post_count.where(is_unconfirmed_by(user)).label("unconfirmed_count")
        )
    )
    return [GroupCounts.model_validate(row._asdict()) for row in rows]
