from sqlalchemy import select

from kairan.core.database import db
from kairan.users.models import DeletionRequest
from tests.support.clients import call_api


def request_deletion(client, user):
    return call_api(client, user, "POST", "/me/deletion-request")


def get_deletion_state(user):
    return db.session.scalar(select(DeletionRequest.state).filter_by(user_id=user.id))
