from celery import shared_task
from sqlalchemy import delete, func

from kairan.auth.codes import LOCK_DURATION
from kairan.auth.models import SignInChallenge
from kairan.core.clock import get_current_time
from kairan.core.database import db


@shared_task
def delete_expired_codes() -> None:
    # Deletion resets the failure count, so waiting for it must take as long as a lock does.
    last_use = func.greatest(SignInChallenge.code_expires_at, SignInChallenge.locked_until)
    db.session.execute(delete(SignInChallenge).where(last_use < get_current_time() - LOCK_DURATION))
    db.session.commit()
