from kairan.auth import codes, service, sessions
from kairan.auth.rate_limits import limit_codes_per_address, limit_codes_per_ip, limit_wrong_invites
from kairan.auth.schemas import (
    RefreshTokenRequest,
    SendCodeRequest,
    TokenResponse,
    VerifyCodeRequest,
)
from kairan.core.routing import create_blueprint, mark_public

blueprint = create_blueprint("auth")


@blueprint.post("/auth/code", responses={204: None})
@mark_public
@limit_codes_per_address
@limit_codes_per_ip
def send_code(body: SendCodeRequest) -> None:
    """Mail a sign-in code. The answer is the same for known and unknown addresses."""
    codes.send_code(body.email)


@blueprint.post("/auth/verify", responses={200: TokenResponse})
@mark_public
@limit_wrong_invites
def verify_code(body: VerifyCodeRequest) -> TokenResponse:
    """Exchange a sign-in code for tokens. A new user also sends an invite code and a name."""
    return service.sign_in(body)


@blueprint.post("/auth/refresh", responses={200: TokenResponse})
@mark_public
def refresh_tokens(body: RefreshTokenRequest) -> TokenResponse:
    """Exchange a refresh token for new tokens. Safe to repeat."""
    return sessions.refresh_session(body.refresh_token)


@blueprint.post("/auth/sign-out", responses={204: None})
@mark_public
def sign_out(body: RefreshTokenRequest) -> None:
    """Revoke the device's tokens and socket. Idempotent."""
    service.sign_out(body.refresh_token)
