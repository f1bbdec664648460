from uuid import UUID

from sqlalchemy import Select, case, select

from kairan.core.database import IdExpression
from kairan.core.rows import build_json_object
from kairan.users.models import IS_ACTIVE_USER, IS_ON_PRIVATE_TIME, Role, User, UserStatus

# The fields of `UserSummary`. Private time that has ended reads as working.
USER_SUMMARY_COLUMNS = (
    User.id,
    User.display_name,
    User.role,
    case((IS_ON_PRIVATE_TIME, User.status), else_=UserStatus.WORKING).label("status"),
    case((IS_ON_PRIVATE_TIME, User.status_until)).label("status_until"),
    User.avatar_key,
)
USER_SUMMARY = build_json_object(*USER_SUMMARY_COLUMNS)


def select_hq_admin_ids(org_id: IdExpression) -> Select[UUID]:
    return select(User.id).where(User.org_id == org_id, User.role == Role.HQ_ADMIN, IS_ACTIVE_USER)
