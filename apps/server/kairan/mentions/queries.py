from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, any_, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from kairan.core.database import db
from kairan.core.rows import build_json_object
from kairan.events.service import UserIds
from kairan.users.models import User

MentionedUser = aliased(User)


def filter_mentioned_ids(requested_ids: Sequence[UUID], reader_ids: UserIds) -> list[UUID]:
    """Return the distinct `requested_ids` that are among `reader_ids`, in their order."""
    if not requested_ids:
        return []
    readers = select(User.id).where(User.id.in_(requested_ids), User.id.in_(reader_ids))
    allowed_ids = set(db.session.scalars(readers))
    return [user_id for user_id in dict.fromkeys(requested_ids) if user_id in allowed_ids]


def build_mentions_column(user_ids: SQLColumnExpression[list[UUID]]) -> Label[object]:
    """Build the `mentions` field of a response from a record's `mentioned_user_ids` column."""
    mention = build_json_object(MentionedUser.id, MentionedUser.display_name)
    position = func.array_position(user_ids, MentionedUser.id)
    mentions = func.json_agg(aggregate_order_by(mention, position))
    return (
        select(func.coalesce(mentions, func.json_build_array()))
        .where(MentionedUser.id == any_(user_ids))
        .correlate_except(MentionedUser)
        .label("mentions")
    )
