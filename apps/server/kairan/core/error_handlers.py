import logging
import time
from http import HTTPStatus

from flask_limiter import RateLimitExceeded
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from kairan.core.errors import ApiError, TooManyRequestsError, UnavailableError
from kairan.core.rate_limits import limiter
from kairan.core.text import format_minutes

HttpError = tuple[dict[str, object], HTTPStatus, dict[str, str]]

logger = logging.getLogger(__name__)


def convert_exception(error: Exception) -> ApiError:
    """Map `error` to the refusal that an HTTP or socket client receives."""
    match error:
        case ApiError():
            return error
        case RateLimitExceeded():
            message = describe_rate_limit(error)
            return TooManyRequestsError("rate_limited", message, get_seconds_until_reset())
        case RequestEntityTooLarge():
            message = "That is too much to send at once. The limit is 1 MB."
            return ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "too_large", message)
        case HTTPException(code=int(status_code)):
            status = HTTPStatus(status_code)
            return ApiError(status, status.name.lower(), f"{status.description}.")
        case OperationalError() | PoolTimeoutError():
            cause = error.__cause__ or error
            logger.error("Database operation failed with %s", type(cause).__name__)
            return UnavailableError()
        case _:
            logger.error("Unhandled exception", exc_info=error)
            message = "Something went wrong on our side. Try again in a moment."
            return ApiError(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", message)


def describe_rate_limit(error: RateLimitExceeded) -> str:
    rate = error.limit.limit
    period = format_minutes(rate.get_expiry() / 60)
    return f"{error.description} The limit is {rate.amount} in {period}. Try again later."


def get_seconds_until_reset() -> float:
    exceeded_limit = limiter.current_limit
    return max(exceeded_limit.reset_at - time.time(), 1) if exceeded_limit else 1


def handle_exception(error: Exception) -> HttpError:
    api_error = convert_exception(error)
    return api_error.response.model_dump(), api_error.status, api_error.headers
