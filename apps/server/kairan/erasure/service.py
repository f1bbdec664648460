from sqlalchemy import delete

from kairan.auth.models import SignInChallenge
from kairan.core.database import db
from kairan.core.tasks import enqueue_task
from kairan.erasure.tasks import erase_user
from kairan.member_admin.access import lock_organization
from kairan.member_admin.service import deactivate_account
from kairan.users.models import DeletionRequest, User


def request_deletion(user: User) -> DeletionRequest:
    """Close the account of `user` and remove its address, then enqueue the rest of the erasure."""
    lock_organization(user.org_id)
    db.session.execute(delete(SignInChallenge).filter_by(email_hash=user.email_hash))
    deletion_request = db.session.merge(DeletionRequest(user_id=user.id))
    user.email = None
    user.email_hash = None
    deactivate_account(user)
    enqueue_task(erase_user, user.id)
    return deletion_request
