from sqlalchemy import case

from kairan.users.models import IS_ON_PRIVATE_TIME, User, UserStatus

# The fields of `UserSummary`. Private time that has ended reads as working.
USER_SUMMARY_COLUMNS = (
    User.id,
    User.display_name,
    User.role,
    case((IS_ON_PRIVATE_TIME, User.status), else_=UserStatus.WORKING).label("status"),
    case((IS_ON_PRIVATE_TIME, User.status_until)).label("status_until"),
    User.avatar_key,
)
