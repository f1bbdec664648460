from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, select

from kairan.core.clock import CURRENT_TIME
from kairan.core.database import db
from kairan.core.pagination import PageQuery, paginate_ascending
from kairan.core.rows import fetch_responses
from kairan.groups.access import select_administered_group_ids
from kairan.groups.models import (
    Group,
    Membership,
    MembershipKind,
    MembershipState,
)
from kairan.groups.queries import HOME_STORE_NAME, select_manager_ids
from kairan.help_stores.schemas import HelpMembership, HelpMembershipPage
from kairan.users.models import User
from kairan.users.queries import USER_SUMMARY, select_hq_admin_ids

IS_PENDING_REQUEST = Membership.state == MembershipState.PENDING

# Requests sort by their past creation time, and so come before helpers, who sort by expiry time.
URGENCY_ORDER = case((IS_PENDING_REQUEST, Membership.joined_at), else_=Membership.expires_at)

# A request that nobody answers lapses at its proposed end.
OPEN_MEMBERSHIP_IDS = (
    select(Membership.id)
    .join(Group)
    .where(
        Membership.kind == MembershipKind.HELP,
        Membership.state != MembershipState.ENDED,
        Membership.expires_at > CURRENT_TIME,
        ~Group.archived,
    )
    .correlate(None)
)


def select_administered_membership_ids(user: User) -> Select[UUID]:
    return OPEN_MEMBERSHIP_IDS.where(Membership.group_id.in_(select_administered_group_ids(user)))


def get_administered_page(user: User, query: PageQuery) -> HelpMembershipPage:
    keys = select_administered_membership_ids(user).with_only_columns(URGENCY_ORDER, Membership.id)
    page = paginate_ascending(keys, query)
    memberships = list_membership_responses(Membership.id.in_(page.ids))
    return HelpMembershipPage(items=memberships, next_cursor=page.next_cursor)


def list_own_memberships(user: User) -> list[HelpMembership]:
    own_ids = OPEN_MEMBERSHIP_IDS.where(Membership.user_id == user.id)
    return list_membership_responses(Membership.id.in_(own_ids))


def get_membership_response(membership_id: UUID) -> HelpMembership:
    return list_membership_responses(Membership.id == membership_id)[0]


def list_membership_responses(condition: ColumnElement[bool]) -> list[HelpMembership]:
    statement = (
        select(
            Membership.id,
            Membership.group_id,
            Group.name.label("group_name"),
            Membership.user_id,
            USER_SUMMARY.label("user"),
            HOME_STORE_NAME,
            Membership.kind,
            Membership.state,
            Membership.expires_at,
        )
        .join_from(Membership, Group)
        .join(User, User.id == Membership.user_id)
        .where(condition)
        .order_by(URGENCY_ORDER, Membership.id)
    )
    return fetch_responses(HelpMembership, statement)


def list_approver_ids(store: Group) -> list[UUID]:
    """Return the managers of `store`, or the HQ admins if it has none."""
    manager_ids = list(db.session.scalars(select_manager_ids(store.id)))
    return manager_ids or list(db.session.scalars(select_hq_admin_ids(store.org_id)))
