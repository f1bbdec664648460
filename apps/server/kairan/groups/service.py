from uuid import UUID

from sqlalchemy import select, union_all

from kairan.events.service import publish_event
from kairan.groups.models import Group
from kairan.groups.queries import select_member_ids
from kairan.groups.schemas import GroupChangedEvent
from kairan.users.models import User
from kairan.users.queries import select_hq_admin_ids


def publish_group_change(group_id: UUID, *affected_user_ids: UUID) -> None:
    """Tell the members, the HQ admins and `affected_user_ids`, who may have lost the group."""
    org_id = select(Group.org_id).where(Group.id == group_id).scalar_subquery()
    recipient_ids = union_all(
        select_member_ids(group_id),
        select_hq_admin_ids(org_id),
        select(User.id).where(User.id.in_(affected_user_ids)),
    )
    publish_event(GroupChangedEvent(group_id=group_id), recipient_ids)
