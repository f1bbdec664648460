from uuid import UUID

from sqlalchemy import select, union_all

from kairan.events.service import publish_event
from kairan.groups.queries import select_group_hq_admin_ids, select_member_ids
from kairan.groups.schemas import GroupChangedEvent
from kairan.users.models import User


def publish_group_change(group_id: UUID, *affected_user_ids: UUID) -> None:
    """Tell the members, the HQ admins and `affected_user_ids`, who may have lost the group."""
    recipient_ids = union_all(
        select_member_ids(group_id),
        select_group_hq_admin_ids(group_id),
        select(User.id).where(User.id.in_(affected_user_ids)),
    )
    publish_event(GroupChangedEvent(group_id=group_id), recipient_ids)
