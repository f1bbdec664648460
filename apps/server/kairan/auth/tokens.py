from datetime import timedelta
from http import HTTPStatus
from typing import Literal
from uuid import UUID

import jwt

from kairan.core.clock import get_current_time
from kairan.core.errors import ApiError
from kairan.core.settings import get_settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


class UnauthorizedError(ApiError):
    def __init__(
        self, code: Literal["invalid_token", "session_expired", "session_revoked"]
    ) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, code, "Please sign in again.")


def encode_access_token(session_id: UUID) -> str:
    expires_at = get_current_time() + ACCESS_TOKEN_LIFETIME
    claims = {"aud": "access", "sid": str(session_id), "exp": expires_at}
    return jwt.encode(claims, get_signing_key(), ALGORITHM)


def encode_refresh_token(session_id: UUID, token_id: str) -> str:
    """Return the same token for the same arguments. `AuthSession.expires_at` is its expiry."""
    claims = {"aud": "refresh", "sid": str(session_id), "jti": token_id}
    return jwt.encode(claims, get_signing_key(), ALGORITHM)


def decode_session_id(token: str, audience: Literal["access", "refresh"]) -> UUID:
    try:
        claims = jwt.decode(token, get_signing_key(), [ALGORITHM], audience=audience)
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        raise UnauthorizedError("invalid_token") from None
    return UUID(claims["sid"])


def get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().secret_key.get_secret_value(), ALGORITHM)
