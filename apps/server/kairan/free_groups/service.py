from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.core.errors import ForbiddenError, InvalidFieldError
from kairan.free_groups.access import has_owner_rights
from kairan.groups.access import is_group_manager
from kairan.groups.models import (
    IS_ACTIVE_MEMBERSHIP,
    Group,
    GroupType,
    Membership,
    MembershipKind,
    MembershipState,
)
from kairan.groups.service import publish_group_change
from kairan.users.models import IS_ACTIVE_USER, User


def create_free_group(user: User, name: str, member_ids: Collection[UUID]) -> Group:
    lock_active_users(user.org_id, {user.id, *member_ids})
    group = Group(org_id=user.org_id, type=GroupType.FREE, name=name)
    db.session.add(group)
    db.session.flush()
    db.session.add(
        Membership(group_id=group.id, user_id=user.id, kind=MembershipKind.FREE, is_owner=True)
    )
    if member_ids:
        add_memberships(group, set(member_ids))
    db.session.commit()
    publish_group_change(group.id)
    return group


def admit_members(user: User, group: Group, member_ids: Collection[UUID]) -> None:
    if not has_owner_rights(user, group):
        raise ForbiddenError("Only the group's owner can add people.")
    lock_active_users(group.org_id, set(member_ids))
    lock_group(group.id)
    add_memberships(group, set(member_ids))
    assign_owner(group)
    db.session.commit()
    publish_group_change(group.id)


def remove_member(user: User, group: Group, member_id: UUID) -> None:
    is_leaving = member_id == user.id
    if not (is_leaving or has_owner_rights(user, group) or is_group_manager(user, group.id)):
        raise ForbiddenError("Only the group's owner and managers can remove people.")
    end_membership(group.id, member_id)
    db.session.commit()
    publish_group_change(group.id, member_id)


def lock_active_users(org_id: UUID, user_ids: set[UUID]) -> None:
    """Refuse unless all of `user_ids` are active, and delay their deactivation until the commit.

    Call this before `lock_group`, in the order in which a deactivation takes the two locks.
    """
    active_ids = select(User.id).where(User.id.in_(user_ids), User.org_id == org_id, IS_ACTIVE_USER)
    if set(db.session.scalars(active_ids.with_for_update(read=True))) != user_ids:
        raise InvalidFieldError("memberIds", "Someone you chose is no longer on the team.")


def add_memberships(group: Group, user_ids: set[UUID]) -> None:
    fields = {"state": MembershipState.ACTIVE, "joined_at": get_current_time()}
    rows = [
        {"group_id": group.id, "user_id": user_id, "kind": MembershipKind.FREE, **fields}
        for user_id in user_ids
    ]
    db.session.execute(
        insert(Membership)
        .values(rows)
        .on_conflict_do_update(
            index_elements=[Membership.group_id, Membership.user_id],
            set_=fields,
            where=Membership.state == MembershipState.ENDED,
        )
    )


def end_membership(group_id: UUID, user_id: UUID) -> None:
    """End the membership of `user_id` in a free group, in the caller's transaction."""
    group = lock_group(group_id)
    db.session.execute(
        update(Membership)
        .filter_by(group_id=group_id, user_id=user_id)
        .values(state=MembershipState.ENDED, is_owner=False)
    )
    assign_owner(group)


def lock_group(group_id: UUID) -> Group:
    """Serialize member changes, so that ownership never passes to a member who is leaving."""
    return db.session.get_one(Group, group_id, with_for_update={"key_share": True})


def assign_owner(group: Group) -> None:
    """Replace a missing owner by the longest-standing member, or archive an empty `group`."""
    membership = db.session.scalar(
        select(Membership)
        .where(Membership.group_id == group.id, IS_ACTIVE_MEMBERSHIP)
        .order_by(Membership.is_owner.desc(), Membership.joined_at, Membership.id)
        .limit(1)
    )
    if membership:
        membership.is_owner = True
    else:
        group.archived = True
