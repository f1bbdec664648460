from http import HTTPStatus

from sqlalchemy import select, update

from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.core.errors import ApiError, InvalidFieldError
from kairan.groups.models import Group, GroupType
from kairan.invites.models import IS_USABLE_INVITE, Invite
from kairan.invites.schemas import CreateInviteRequest
from kairan.users.access import require_hq_admin
from kairan.users.models import Role, User


def create_invite(user: User, group: Group, request: CreateInviteRequest) -> Invite:
    if request.role is not Role.EMPLOYEE:
        require_hq_admin(user)
    validate_home_group(group, request.role, field="groupId")
    if request.expires_at and request.expires_at <= get_current_time():
        raise InvalidFieldError("expiresAt", "Choose an expiry time in the future.")

    invite = Invite(
        org_id=group.org_id,
        group_id=group.id,
        role=request.role,
        uses_left=request.uses_left,
        expires_at=request.expires_at,
        created_by=user.id,
    )
    db.session.add(invite)
    db.session.commit()
    return invite


def revoke_invite(invite: Invite) -> None:
    invite.expires_at = min(invite.expires_at, get_current_time())
    db.session.commit()


def expire_invites_created_by(user: User) -> None:
    """Revoke the invites that `user` created, in the caller's transaction."""
    db.session.execute(
        update(Invite)
        .where(Invite.created_by == user.id, IS_USABLE_INVITE)
        .values(expires_at=get_current_time())
    )


def validate_home_group(group: Group, role: Role, field: str) -> None:
    """Refuse a `group` that cannot be the home of a user with `role`."""
    if group.archived:
        raise InvalidFieldError(field, "This store is archived. Restore it first.")
    if role is Role.HQ_ADMIN and group.type is not GroupType.HQ:
        raise InvalidFieldError(field, "HQ admins belong to headquarters, not to a store.")
    if role is not Role.HQ_ADMIN and group.type is not GroupType.STORE:
        raise InvalidFieldError(field, "Employees and managers belong to a store.")


def redeem_invite(code: str) -> Invite:
    """Take one use of the invite with `code`, in the caller's transaction."""
    # The row lock makes concurrent redemptions of the last use run one after the other.
    invite = db.session.scalar(
        select(Invite)
        .join(Group, Group.id == Invite.group_id)
        .where(Invite.code == code, ~Group.archived)
        .with_for_update(of=Invite)
    )
    if invite is None:
        message = "We don't know this invite code. Check it and try again."
        raise ApiError(HTTPStatus.NOT_FOUND, "invite_not_found", message, "inviteCode")
    if invite.expires_at <= get_current_time():
        message = "This invite has expired. Ask your manager for a new one."
        raise ApiError(HTTPStatus.GONE, "invite_expired", message, "inviteCode")
    if invite.uses_left == 0:
        message = "This invite has already been used. Ask your manager for a new one."
        raise ApiError(HTTPStatus.GONE, "invite_used", message, "inviteCode")

    invite.uses_left -= 1
    return invite
