from kairan.core.database import db
from kairan.core.errors import ForbiddenError, InvalidFieldError
from kairan.free_groups.service import create_free_group
from kairan.group_admin.access import get_permissions
from kairan.group_admin.schemas import CreateGroupRequest, UpdateGroupRequest
from kairan.groups.access import MANAGERS_ONLY_MESSAGE, require_unarchived
from kairan.groups.models import Group, GroupType
from kairan.groups.service import publish_group_change
from kairan.users.access import require_hq_admin
from kairan.users.models import User


def create_group(user: User, request: CreateGroupRequest) -> Group:
    if request.type is GroupType.FREE:
        return create_free_group(user, request.name, request.member_ids)

    require_hq_admin(user)
    if request.member_ids:
        raise InvalidFieldError("memberIds", "People join a store by invite or transfer.")
    store = Group(org_id=user.org_id, type=GroupType.STORE, name=request.name)
    db.session.add(store)
    db.session.commit()
    publish_group_change(store.id)
    return store


def update_group(user: User, group: Group, request: UpdateGroupRequest) -> None:
    permissions = get_permissions(user, group)
    if not permissions.can_rename:
        raise ForbiddenError(MANAGERS_ONLY_MESSAGE)
    if request.name is not None:
        require_unarchived(group)
        group.name = request.name
    if request.archived is not None:
        if not permissions.can_archive:
            raise ForbiddenError("You can't archive or restore this group.")
        group.archived = request.archived
    db.session.commit()
    publish_group_change(group.id)
