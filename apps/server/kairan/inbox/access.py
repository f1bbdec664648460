from uuid import UUID

from sqlalchemy import select

from kairan.core.database import db
from kairan.core.errors import NotFoundError
from kairan.notices.models import Notice
from kairan.users.models import User


def get_readable_notice(user: User, notice_id: UUID) -> Notice:
    notice = db.session.scalar(select(Notice).filter_by(id=notice_id, user_id=user.id))
    if notice is None:
        raise NotFoundError("This notification is no longer available.")
    return notice
