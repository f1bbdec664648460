from sqlalchemy import select

from kairan.core.database import db
from kairan.notices.models import Notice
from tests.support.clients import call_api


def get_notice_page(client, user, **query):
    return call_api(client, user, "GET", "/notices", **query).json


def list_notices(client, user, **query):
    return get_notice_page(client, user, **query)["items"]


def list_notified_ids(notice_type, source=None):
    """Return the sorted recipients of the notices of `notice_type`, for `source` if it is given."""
    recipients = select(Notice.user_id).filter_by(type=notice_type)
    if source:
        recipients = recipients.filter_by(ref_id=source.id)
    return sorted(db.session.scalars(recipients))
