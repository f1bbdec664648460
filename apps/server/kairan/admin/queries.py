from uuid import UUID

from sqlalchemy import Select, func, select

from kairan.admin.schemas import AdminOverview
from kairan.core.database import db
from kairan.core.pagination import PageQuery
from kairan.groups.access import select_administered_group_ids
from kairan.groups.models import Group, GroupType
from kairan.groups.queries import GROUP_COLUMNS, select_member_ids
from kairan.groups.schemas import GroupResponse
from kairan.help_stores.queries import IS_PENDING_REQUEST, select_administered_membership_ids
from kairan.invites.models import IS_USABLE_INVITE, Invite
from kairan.invites.queries import get_invite_page, select_active_invite_ids
from kairan.member_admin.queries import select_administered_member_ids
from kairan.users.models import IS_ACTIVE_USER, User


def get_overview(user: User) -> AdminOverview:
    active_member_ids = select_administered_member_ids(user).where(IS_ACTIVE_USER)
    newest_invites = get_invite_page(user, PageQuery(limit=1)).items
    return AdminOverview(
        member_count=count_rows(active_member_ids),
        invite_count=count_rows(select_active_invite_ids(user)),
        help_request_count=count_rows(
            select_administered_membership_ids(user).where(IS_PENDING_REQUEST)
        ),
        store_count=count_rows(select_group_ids(user, GroupType.STORE)),
        free_group_count=count_rows(select_group_ids(user, GroupType.FREE)),
        newest_invite=newest_invites[0] if newest_invites else None,
        unstaffed_store=find_unstaffed_store(user),
    )


def count_rows(ids: Select[UUID]) -> int:
    return db.session.scalars(select(func.count()).select_from(ids.subquery())).one()


def select_group_ids(user: User, group_type: GroupType) -> Select[UUID]:
    return select(Group.id).where(
        Group.id.in_(select_administered_group_ids(user)), Group.type == group_type, ~Group.archived
    )


def find_unstaffed_store(user: User) -> GroupResponse | None:
    row = db.session.execute(
        select_group_ids(user, GroupType.STORE)
        .with_only_columns(*GROUP_COLUMNS)
        .where(
            ~select_member_ids(Group.id).exists(),
            ~select(Invite.id).where(Invite.group_id == Group.id, IS_USABLE_INVITE).exists(),
        )
        .order_by(Group.created_at)
        .limit(1)
    ).first()
    return GroupResponse.model_validate(row._asdict()) if row else None
