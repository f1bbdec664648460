import math
from http import HTTPStatus

from pydantic import Field

from kairan.core.schemas import Schema


class ErrorResponse(Schema):
    code: str
    message: str = Field(description="A sentence that is fit to show to a user.")
    field: str | None = Field(description="The request field that caused the error, if one did.")


class ApiError(Exception):
    """A refusal that reaches the client as an `ErrorResponse`."""

    def __init__(
        self, status: HTTPStatus, code: str, message: str, field: str | None = None
    ) -> None:
        super().__init__(code)
        self.status = status
        self.headers: dict[str, str] = {}
        self.response = ErrorResponse(code=code, message=message, field=field)


class NotFoundError(ApiError):
    """The record does not exist, or the caller may not read it."""

    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", message)


class ForbiddenError(ApiError):
    """The caller may read the record but may not perform the action."""

    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "forbidden", message)


class TooManyRequestsError(ApiError):
    """The same request can succeed after `retry_after_seconds`."""

    def __init__(self, code: str, message: str, retry_after_seconds: float) -> None:
        super().__init__(HTTPStatus.TOO_MANY_REQUESTS, code, message)
        self.headers["Retry-After"] = str(math.ceil(retry_after_seconds))


class UnavailableError(ApiError):
    """The database is unreachable or the worker is overloaded. The same request can be repeated."""

    def __init__(self) -> None:
        message = "Kairan is briefly unavailable. Try again in a moment."
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, "unavailable", message)


class InvalidFieldError(ApiError):
    """The value of `field`, named in camelCase, is not acceptable."""

    def __init__(self, field: str | None, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_field", message, field)
