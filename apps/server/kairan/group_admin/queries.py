from sqlalchemy import case, select

from kairan.core.database import db
from kairan.core.name_search import contains_word
from kairan.core.pagination import paginate_by_text
from kairan.core.rows import fetch_responses
from kairan.free_groups.access import find_owner_id
from kairan.group_admin.access import get_permissions
from kairan.group_admin.schemas import (
    AdministeredGroup,
    AdministeredGroupPage,
    AdministeredGroupQuery,
    GroupDetails,
)
from kairan.groups.access import select_administered_group_ids
from kairan.groups.models import Group, GroupType
from kairan.groups.queries import (
    GROUP_COLUMNS,
    list_members,
    select_manager_ids,
    select_member_count,
)
from kairan.users.models import User

SORT_KEY = case((Group.archived, "1"), else_="0") + Group.search_name

ADMINISTERED_GROUPS = select(
    *GROUP_COLUMNS,
    select_member_count(Group.id).label("member_count"),
    select_manager_ids(Group.id).exists().label("has_manager"),
).order_by(SORT_KEY, Group.id)


def get_group_page(user: User, query: AdministeredGroupQuery) -> AdministeredGroupPage:
    keys = select(SORT_KEY, Group.id).where(
        Group.id.in_(select_administered_group_ids(user)),
        *(contains_word(Group.search_name, word) for word in query.search_text.split()),
    )
    if query.type:
        keys = keys.where(Group.type == query.type)
    if query.archived is not None:
        keys = keys.where(Group.archived == query.archived)

    page = paginate_by_text(keys, query)
    groups = fetch_responses(AdministeredGroup, ADMINISTERED_GROUPS.where(Group.id.in_(page.ids)))
    return AdministeredGroupPage(items=groups, next_cursor=page.next_cursor)


def get_group_details(user: User, group: Group) -> GroupDetails:
    row = db.session.execute(ADMINISTERED_GROUPS.where(Group.id == group.id)).one()
    permissions = get_permissions(user, group)
    shows_help_code = permissions.can_administer and group.type is GroupType.STORE
    return GroupDetails(
        **row._asdict(),
        members=list_members(group),
        owner_id=find_owner_id(group.id),
        help_code=group.help_code if shows_help_code else None,
        permissions=permissions,
    )
