from datetime import timedelta

from sqlalchemy import update

from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.groups.models import Membership


def seed_read_markers() -> None:
    """Leave the posts of the last three days unread for everyone."""
    db.session.execute(update(Membership).values(read_until=get_current_time() - timedelta(days=3)))
