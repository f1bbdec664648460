from uuid import UUID

from sqlalchemy import SelectBase, select

from kairan.core.database import db
from kairan.core.errors import NotFoundError
from kairan.core.rows import fetch_response
from kairan.groups.models import IS_ACTIVE_MEMBERSHIP, Group, Membership, MembershipKind
from kairan.groups.queries import HOME_STORE_NAME
from kairan.profile.schemas import ColleagueProfile, CurrentUser
from kairan.rooms.queries import select_room_peer_ids
from kairan.users.models import IS_ACTIVE_USER, Organization, Role, User
from kairan.users.queries import USER_SUMMARY_COLUMNS
from kairan.users.schemas import UserSummary


def get_profile(user: User) -> CurrentUser:
    statement = (
        select(
            *USER_SUMMARY_COLUMNS,
            User.email,
            User.org_id,
            Organization.name.label("org_name"),
            Group.id.label("home_store_id"),
            Group.name.label("home_store_name"),
        )
        .join_from(User, Organization)
        .join(Membership, Membership.user_id == User.id)
        .join(Group, Group.id == Membership.group_id)
        .where(User.id == user.id, Membership.kind == MembershipKind.HOME)
    )
    return fetch_response(CurrentUser, statement)


def get_colleague_profile(viewer: User, user_id: UUID) -> ColleagueProfile:
    row = db.session.execute(
        select(
            *USER_SUMMARY_COLUMNS,
            HOME_STORE_NAME,
            User.created_at,
            IS_ACTIVE_USER.label("is_active"),
        ).where(User.id == user_id, User.org_id == viewer.org_id)
    ).one_or_none()
    if row is None:
        raise NotFoundError("This person is no longer available.")
    return ColleagueProfile.model_validate(row._asdict())


def get_user_summary(user: User) -> UserSummary:
    return fetch_response(UserSummary, select(*USER_SUMMARY_COLUMNS).where(User.id == user.id))


def select_viewer_ids(user: User) -> SelectBase:
    """Select the users whose screens can show `user`, which for a broadcast's author is all."""
    if user.role is Role.HQ_ADMIN:
        return select(User.id).where(User.org_id == user.org_id)

    # Ended memberships count, because the posts of a former member stay in the feed.
    group_ids = select(Membership.group_id).where(Membership.user_id == user.id).correlate(None)
    member_ids = select(Membership.user_id).where(
        Membership.group_id.in_(group_ids), IS_ACTIVE_MEMBERSHIP
    )
    return member_ids.union(select_room_peer_ids(user.id))
