from sqlalchemy import Select, func, select

from kairan.core.rows import fetch_responses
from kairan.groups.access import select_readable_group_ids
from kairan.groups.models import Membership
from kairan.posts.copies import is_duplicate_for
from kairan.posts.models import Post
from kairan.posts.queries import is_unconfirmed_by
from kairan.unread.schemas import GroupCounts
from kairan.users.models import User

MAX_UNREAD_COUNT = 100

# GREATEST ignores null, so a new member starts with no unread posts.
READ_UNTIL = func.greatest(Membership.read_until, Membership.joined_at)


def list_group_counts(user: User) -> list[GroupCounts]:
    return fetch_responses(
        GroupCounts,
        select_readable_group_ids(user.id).add_columns(
            select_unconfirmed_count(user).label("unconfirmed_count"),
            select_unconfirmed_count(user).where(is_duplicate_for(user)).label("duplicate_count"),
            select_unread_count().label("unread_count"),
            READ_UNTIL.label("read_until"),
        ),
    )


def select_unconfirmed_count(user: User) -> Select[int]:
    return select(func.count()).where(Post.group_id == Membership.group_id, is_unconfirmed_by(user))


def select_unread_count() -> Select[int]:
    unread_posts = (
        select(Post.id)
        .where(
            Post.group_id == Membership.group_id,
            Post.created_at > READ_UNTIL,
            Post.author_id != Membership.user_id,
            ~Post.deleted,
        )
        .order_by(Post.created_at)
        .limit(MAX_UNREAD_COUNT)
        .correlate(Membership)
    )
    return select(func.count()).select_from(unread_posts.subquery())
