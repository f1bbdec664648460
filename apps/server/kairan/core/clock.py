from datetime import UTC, datetime

from sqlalchemy import BindParameter, DateTime, bindparam


def get_current_time() -> datetime:
    return datetime.now(UTC)


# Evaluated at each execution, so a module-level statement can compare against it.
CURRENT_TIME: BindParameter[datetime] = bindparam(
    "current_time", callable_=get_current_time, type_=DateTime(timezone=True)
)
