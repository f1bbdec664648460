"""One-time sign-in codes and the lock after repeated failures."""

import hmac
import logging
import math
import secrets
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy.dialects.postgresql import insert

from kairan.auth.models import SignInChallenge
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.core.encryption import get_text_cipher
from kairan.core.errors import ApiError, TooManyRequestsError
from kairan.core.mail import MailDeliveryError
from kairan.core.services import get_services
from kairan.core.text import format_minutes

CODE_LIFETIME = timedelta(minutes=10)
LOCK_DURATION = timedelta(minutes=15)
MAX_FAILURE_COUNT = 5

MAIL_SUBJECT = "Your Kairan sign-in code"
MAIL_BODY = """Your Kairan sign-in code is {code}

It works once, for 10 minutes. If you didn't ask for it, you can ignore this e-mail.
"""

logger = logging.getLogger(__name__)


def send_code(email: str) -> None:
    """Mail a new code to `email`. It replaces the previous code and keeps the failure count."""
    code = f"{secrets.randbelow(1_000_000):06}"
    challenge = load_unlocked_challenge(email)
    challenge.code_hash = hash_code(email, code)
    challenge.code_expires_at = get_current_time() + CODE_LIFETIME
    db.session.commit()

    try:
        get_services().mailer.send(email, MAIL_SUBJECT, MAIL_BODY.format(code=code))
    except MailDeliveryError as error:
        logger.error("Sign-in code was not sent: %s", error)
        message = "We couldn't send the e-mail. Try again in a moment."
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "mail_unavailable", message) from error


def consume_code(email: str, code: str) -> None:
    """Invalidate a correct `code` in the caller's transaction, or commit a failure and raise."""
    challenge = load_unlocked_challenge(email)
    is_correct = hmac.compare_digest(challenge.code_hash or b"", hash_code(email, code))
    if not is_correct or challenge.code_expires_at <= get_current_time():
        record_failure(challenge)
        message = "That code is wrong or has expired."
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_code", message, "code")

    challenge.code_hash = None
    challenge.failure_count = 0


def record_failure(challenge: SignInChallenge) -> None:
    challenge.failure_count += 1
    if challenge.failure_count >= MAX_FAILURE_COUNT:
        challenge.failure_count = 0
        challenge.locked_until = get_current_time() + LOCK_DURATION
    db.session.commit()


def load_unlocked_challenge(email: str) -> SignInChallenge:
    now = get_current_time()
    email_hash = get_text_cipher().compute_hash(email)
    db.session.execute(
        insert(SignInChallenge)
        .values(email_hash=email_hash, code_expires_at=now)
        .on_conflict_do_nothing()
    )
    # The row lock keeps parallel guesses from exceeding `MAX_FAILURE_COUNT`.
    challenge = db.session.get_one(SignInChallenge, email_hash, with_for_update=True)

    if challenge.locked_until and challenge.locked_until > now:
        remaining_seconds = (challenge.locked_until - now).total_seconds()
        duration = format_minutes(math.ceil(remaining_seconds / 60))
        message = f"{MAX_FAILURE_COUNT} wrong codes have locked sign-in. Try again in {duration}."
        raise TooManyRequestsError("sign_in_locked", message, remaining_seconds)
    return challenge


def hash_code(email: str, code: str) -> bytes:
    return get_text_cipher().compute_hash(f"{email} {code}")
