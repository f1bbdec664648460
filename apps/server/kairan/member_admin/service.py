from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from kairan.auth.sessions import revoke_sessions
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.core.errors import ApiError
from kairan.free_groups import service as free_group_service
from kairan.groups.access import get_administered_group
from kairan.groups.models import Group, GroupType, Membership, MembershipKind, MembershipState
from kairan.groups.service import publish_group_change
from kairan.help_stores.service import delete_membership
from kairan.invites.service import expire_invites_created_by, validate_home_group
from kairan.member_admin.access import lock_organization, require_authority_over
from kairan.member_admin.queries import get_home_membership
from kairan.member_admin.schemas import UpdateMemberRequest
from kairan.posts.notifying import move_broadcast_notices
from kairan.rooms import service as room_service
from kairan.users.access import require_hq_admin
from kairan.users.models import AuthSession, Role, User
from kairan.users.queries import select_hq_admin_ids


def update_member(user: User, member: User, request: UpdateMemberRequest) -> None:
    require_hq_admin(user)
    role = request.role or member.role
    if role is not Role.HQ_ADMIN:
        require_other_hq_admin(member)
    home_membership = get_home_membership(member)
    previous_group_id = home_membership.group_id
    default_group_id = get_hq_group_id(user) if role is Role.HQ_ADMIN else previous_group_id
    home_group = get_administered_group(user, request.home_store_id or default_group_id)
    if (role, home_group.id) == (member.role, previous_group_id):
        return

    validate_home_group(home_group, role, field="homeStoreId")
    member.role = role
    if home_group.id != previous_group_id:
        replace_home_membership(home_membership, home_group)
        move_broadcast_notices(member.id, previous_group_id, home_group.id)
    if role is not Role.HQ_ADMIN:
        # An invite must not outlast the authority with which it was created.
        expire_invites_created_by(member)
    db.session.commit()
    for group_id in {previous_group_id, home_group.id}:
        publish_group_change(group_id, member.id)


def get_hq_group_id(user: User) -> UUID:
    return db.session.scalars(
        select(Group.id).filter_by(org_id=user.org_id, type=GroupType.HQ)
    ).one()


def replace_home_membership(membership: Membership, home_group: Group) -> None:
    replacement = Membership(
        group_id=home_group.id,
        user_id=membership.user_id,
        kind=MembershipKind.HOME,
        state=membership.state,
    )
    # The user may have a help membership of `home_group`.
    for group_id in (membership.group_id, home_group.id):
        delete_membership(group_id, replacement.user_id)
    db.session.add(replacement)


def deactivate_member(user: User, member: User) -> None:
    require_authority_over(user, member)
    deactivate_account(member)


def deactivate_account(member: User) -> None:
    """End the memberships, invites and sessions of `member`, and commit."""
    require_other_hq_admin(member)
    member.deactivated_at = member.deactivated_at or get_current_time()
    memberships = db.session.scalars(
        select(Membership).where(
            Membership.user_id == member.id, Membership.state != MembershipState.ENDED
        )
    ).all()
    for membership in memberships:
        if membership.kind is MembershipKind.FREE:
            free_group_service.end_membership(membership.group_id, member.id)
        else:
            membership.state = MembershipState.ENDED
    expire_invites_created_by(member)
    room_ids = room_service.transfer_ownership(member.id)
    revoke_sessions(AuthSession.user_id == member.id)
    for membership in memberships:
        publish_group_change(membership.group_id)
    for room_id in room_ids:
        room_service.publish_room_update(room_id)


def reactivate_member(user: User, member: User) -> None:
    """Restore the home membership only. Help stores and free groups are joined anew."""
    require_authority_over(user, member)
    member.deactivated_at = None
    home_membership = get_home_membership(member)
    home_membership.state = MembershipState.ACTIVE
    room_service.claim_ownership(member.id)
    db.session.commit()
    publish_group_change(home_membership.group_id)


def require_other_hq_admin(member: User) -> None:
    """Refuse if `member` is the organization's only active HQ admin."""
    lock_organization(member.org_id)
    if db.session.scalars(select_hq_admin_ids(member.org_id)).all() == [member.id]:
        message = "Kairan needs at least one HQ admin. Make someone else an HQ admin first."
        raise ApiError(HTTPStatus.CONFLICT, "last_hq_admin", message)
