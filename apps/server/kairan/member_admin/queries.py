from uuid import UUID

from sqlalchemy import Select, and_, or_, select

from kairan.core.database import db
from kairan.core.encryption import get_text_cipher
from kairan.core.pagination import paginate_by_text
from kairan.core.rows import fetch_response, fetch_responses
from kairan.core.text import fold_text
from kairan.groups.access import select_managed_group_ids
from kairan.groups.models import Group, Membership, MembershipKind
from kairan.member_admin.schemas import MemberAccount, MemberAccountPage, MemberQuery
from kairan.people.queries import HOME_MEMBER_IDS, build_search_condition
from kairan.users.models import HAS_DELETION_REQUEST, IS_ACTIVE_USER, Role, User
from kairan.users.queries import USER_SUMMARY_COLUMNS

ACCOUNTS = (
    select(
        *USER_SUMMARY_COLUMNS,
        User.email,
        Group.id.label("home_store_id"),
        Group.name.label("home_store_name"),
        Membership.joined_at,
        User.deactivated_at,
    )
    .join_from(User, Membership)
    .join(Group, Group.id == Membership.group_id)
    .where(Membership.kind == MembershipKind.HOME)
    .order_by(User.search_name, User.id)
)


def select_administered_member_ids(user: User) -> Select[UUID]:
    member_ids = select(User.id).where(User.org_id == user.org_id)
    if user.role is Role.HQ_ADMIN:
        return member_ids
    staff_ids = HOME_MEMBER_IDS.where(Membership.group_id.in_(select_managed_group_ids(user.id)))
    return member_ids.where(User.id.in_(staff_ids))


def search_members(user: User, query: MemberQuery) -> MemberAccountPage:
    email_hash = get_text_cipher().compute_hash(fold_text(query.search_text))
    keys = (
        select_administered_member_ids(user)
        .with_only_columns(User.search_name, User.id)
        .where(
            IS_ACTIVE_USER
            if query.state == "active"
            else and_(~IS_ACTIVE_USER, ~HAS_DELETION_REQUEST),
            or_(
                build_search_condition(user.org_id, query.search_text),
                User.email_hash == email_hash,
            ),
        )
    )
    if query.role:
        keys = keys.where(User.role == query.role)
    if query.home_store_id:
        staff_ids = HOME_MEMBER_IDS.where(Membership.group_id == query.home_store_id)
        keys = keys.where(User.id.in_(staff_ids))

    page = paginate_by_text(keys, query)
    accounts = fetch_responses(MemberAccount, ACCOUNTS.where(User.id.in_(page.ids)))
    return MemberAccountPage(items=accounts, next_cursor=page.next_cursor)


def get_account(member: User) -> MemberAccount:
    return fetch_response(MemberAccount, ACCOUNTS.where(User.id == member.id))


def get_home_membership(member: User) -> Membership:
    return db.session.scalars(
        select(Membership).filter_by(user_id=member.id, kind=MembershipKind.HOME)
    ).one()
