from sqlalchemy import select

from kairan.core.database import db
from kairan.groups.models import Group, Membership, MembershipKind
from kairan.profile.schemas import CurrentUser
from kairan.users.models import Organization, User
from kairan.users.queries import USER_SUMMARY_COLUMNS


def get_profile(user: User) -> CurrentUser:
    row = db.session.execute(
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
    ).one()
    return CurrentUser.model_validate(row._asdict())
