from uuid import UUID

from kairan.core.schemas import EmailAddress, RequiredText, Schema, TypedCode
from kairan.events.schemas import Event
from kairan.users.schemas import DisplayName


class SendCodeRequest(Schema):
    email: EmailAddress


class VerifyCodeRequest(Schema):
    email: EmailAddress
    code: TypedCode
    invite_code: TypedCode | None = None
    display_name: DisplayName | None = None


class RefreshTokenRequest(Schema):
    refresh_token: RequiredText


class TokenResponse(Schema):
    user_id: UUID
    access_token: str
    refresh_token: str


class SessionRevokedEvent(Event):
    """The device was signed out by the server and must erase the user's data."""

    event_name = "session:revoked"
