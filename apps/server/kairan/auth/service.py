from http import HTTPStatus

from sqlalchemy import select

from kairan.auth.codes import consume_code
from kairan.auth.schemas import TokenResponse, VerifyCodeRequest
from kairan.auth.sessions import add_session, revoke_sessions
from kairan.auth.tokens import decode_session_id
from kairan.core.database import db
from kairan.core.encryption import get_text_cipher
from kairan.core.errors import ApiError, InvalidFieldError
from kairan.groups.models import Group, Membership, MembershipKind
from kairan.groups.service import publish_group_change
from kairan.invites.service import redeem_invite
from kairan.users.models import AuthSession, Role, User


def sign_in(request: VerifyCodeRequest) -> TokenResponse:
    """Exchange a sign-in code for tokens.

    A refusal after `consume_code` rolls the transaction back, so the code stays usable.
    """
    consume_code(request.email, request.code)
    email_hash = get_text_cipher().compute_hash(request.email)
    # Without the row lock, a concurrent deactivation would not revoke the new session.
    user = db.session.scalar(
        select(User).filter_by(email_hash=email_hash).with_for_update(read=True)
    )
    if user is None:
        return sign_up(request)
    if user.deactivated_at:
        message = "This account is deactivated. Ask your manager to reactivate it."
        raise ApiError(HTTPStatus.FORBIDDEN, "account_deactivated", message)

    tokens = add_session(user)
    db.session.commit()
    return tokens


def sign_up(request: VerifyCodeRequest) -> TokenResponse:
    if request.invite_code is None:
        message = "Enter the invite code from your manager."
        raise ApiError(HTTPStatus.FORBIDDEN, "invite_required", message, "inviteCode")
    invite = redeem_invite(request.invite_code)
    if request.display_name is None:
        raise InvalidFieldError("displayName", "Display name is required.")

    home_group = db.session.get_one(Group, invite.group_id)
    user = add_user(home_group, invite.role, request.email, request.display_name)
    tokens = add_session(user)
    db.session.commit()
    publish_group_change(home_group.id)
    return tokens


def add_user(home_group: Group, role: Role, email: str, display_name: str) -> User:
    """Add a user and their home membership to the caller's transaction."""
    user = User(
        org_id=home_group.org_id,
        display_name=display_name,
        email=email,
        email_hash=get_text_cipher().compute_hash(email),
        role=role,
    )
    db.session.add(user)
    db.session.flush()
    db.session.add(Membership(user_id=user.id, group_id=home_group.id, kind=MembershipKind.HOME))
    return user


def sign_out(refresh_token: str) -> None:
    revoke_sessions(AuthSession.id == decode_session_id(refresh_token, "refresh"))
