from kairan.core.routing import create_blueprint
from kairan.groups import queries
from kairan.groups.access import get_readable_group
from kairan.groups.schemas import (
    GroupMemberPage,
    GroupPath,
    JoinedGroupPage,
)
from kairan.users.access import get_current_user

blueprint = create_blueprint("groups")


@blueprint.get("/groups", responses={200: JoinedGroupPage})
def list_groups() -> JoinedGroupPage:
    """List the groups in which the caller is an active member, home store first."""
    return JoinedGroupPage(items=queries.list_joined_groups(get_current_user()))


@blueprint.get("/groups/<uuid:group_id>/members", responses={200: GroupMemberPage})
def list_members(path: GroupPath) -> GroupMemberPage:
    """List the group's active members: managers first, then by name."""
    group = get_readable_group(get_current_user(), path.group_id)
    return GroupMemberPage(items=queries.list_members(group))
