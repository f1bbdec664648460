from uuid import UUID

from kairan.core.database import db
from kairan.events.service import publish_event
from kairan.groups.models import Group, GroupType
from kairan.groups.queries import select_member_ids
from kairan.groups.schemas import GroupChangedEvent
from kairan.users.access import require_hq_admin
from kairan.users.models import User


def create_store(user: User, name: str) -> Group:
    require_hq_admin(user)
    store = Group(org_id=user.org_id, type=GroupType.STORE, name=name)
    db.session.add(store)
    db.session.commit()
    return store


def publish_group_change(group_id: UUID) -> None:
    publish_event(GroupChangedEvent(group_id=group_id), select_member_ids(group_id))
