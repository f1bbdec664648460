"""Authentication of HTTP requests by API key."""

from http import HTTPStatus

from flask import g, request
from sqlalchemy import update

from kairan.api_keys.models import ApiKey
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.core.encryption import get_text_cipher
from kairan.core.errors import ApiError


def authenticate_api_key() -> None:
    """Require an API key as the bearer token, and record its use."""
    secret = request.authorization.token if request.authorization else None
    api_key = db.session.scalar(
        update(ApiKey)
        .filter_by(secret_hash=get_text_cipher().compute_hash(secret or ""))
        .values(last_used_at=get_current_time())
        .returning(ApiKey)
    )
    if api_key is None:
        message = "The API key is missing, mistyped or revoked. Send it as a bearer token."
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_api_key", message)
    db.session.commit()
    g.api_key = api_key


def get_current_api_key() -> ApiKey:
    api_key: ApiKey = g.api_key
    return api_key
