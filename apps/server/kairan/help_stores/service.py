from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, select, update

from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.core.errors import ApiError, InvalidFieldError
from kairan.core.text import generate_code
from kairan.events.service import publish_event
from kairan.groups.access import require_administrator, require_unarchived
from kairan.groups.models import Group, GroupType, Membership, MembershipKind, MembershipState
from kairan.groups.queries import select_member_ids
from kairan.groups.service import publish_group_change
from kairan.help_stores.queries import IS_PENDING_REQUEST, OPEN_MEMBERSHIP_IDS, list_approver_ids
from kairan.notices.models import Notice, NoticeType
from kairan.notices.schemas import NoticesReadEvent
from kairan.notices.service import add_notices, deliver_notices
from kairan.users.models import User

MAX_HELP_DURATION = timedelta(days=30)


def request_membership(user: User, code: str, expires_at: datetime) -> UUID:
    """Ask to help at the store with `code`. Repeating an open request only changes its end.

    The caller locks `user`, so that a concurrent duplicate finds the first request.
    """
    store = get_store_by_code(user, code)
    validate_expiry(expires_at)
    if db.session.scalar(select_member_ids(store.id).where(Membership.user_id == user.id)):
        raise InvalidFieldError("code", f"You're already in {store.name}.")

    open_request_id = db.session.scalar(
        update(Membership)
        .filter_by(group_id=store.id, user_id=user.id)
        .where(IS_PENDING_REQUEST, Membership.expires_at > get_current_time())
        .values(expires_at=expires_at)
        .returning(Membership.id)
    )
    if open_request_id is None:
        return create_request(user, store, expires_at)
    db.session.commit()
    publish_group_change(store.id, user.id)
    return open_request_id


def create_request(user: User, store: Group, expires_at: datetime) -> UUID:
    delete_membership(store.id, user.id)
    membership = Membership(
        group_id=store.id,
        user_id=user.id,
        kind=MembershipKind.HELP,
        state=MembershipState.PENDING,
        expires_at=expires_at,
    )
    db.session.add(membership)
    db.session.flush()
    notices = add_notices(NoticeType.HELP_REQUEST, membership.id, user.id, list_approver_ids(store))
    db.session.commit()
    deliver_notices(notices)
    publish_group_change(store.id, user.id)
    return membership.id


def approve_request(user: User, membership: Membership, expires_at: datetime | None) -> None:
    require_decidable(user, membership)
    if expires_at:
        validate_expiry(expires_at)
        membership.expires_at = expires_at
    membership.state = MembershipState.ACTIVE
    membership.joined_at = get_current_time()
    commit_decision(user, membership)


def decline_request(user: User, membership: Membership) -> None:
    require_decidable(user, membership)
    membership.state = MembershipState.ENDED
    # The missing expiry time tells a declined request from a membership that has ended.
    membership.expires_at = None
    commit_decision(user, membership)


def commit_decision(user: User, membership: Membership) -> None:
    approver_ids = db.session.scalars(
        update(Notice).filter_by(ref_id=membership.id).values(read=True).returning(Notice.user_id)
    ).all()
    notices = add_notices(NoticeType.HELP_DECISION, membership.id, user.id, [membership.user_id])
    db.session.commit()
    deliver_notices(notices)
    publish_event(NoticesReadEvent(), approver_ids)
    publish_group_change(membership.group_id, membership.user_id)


def end_membership(membership: Membership) -> None:
    membership.state = MembershipState.ENDED
    db.session.commit()
    publish_group_change(membership.group_id, membership.user_id)


def delete_membership(group_id: UUID, user_id: UUID) -> None:
    """Delete the row of `user_id` in `group_id` and its notices, in the caller's transaction."""
    membership_ids = db.session.scalars(
        delete(Membership).filter_by(group_id=group_id, user_id=user_id).returning(Membership.id)
    ).all()
    db.session.execute(delete(Notice).where(Notice.ref_id.in_(membership_ids)))


def replace_help_code(store: Group) -> None:
    if store.type is not GroupType.STORE:
        raise InvalidFieldError("groupId", "Only a store has a help code.")
    require_unarchived(store)
    store.help_code = generate_code()
    db.session.commit()
    publish_group_change(store.id)


def get_store_by_code(user: User, code: str) -> Group:
    store = db.session.scalar(
        select(Group).filter_by(
            help_code=code, org_id=user.org_id, type=GroupType.STORE, archived=False
        )
    )
    if store is None:
        message = "We don't know this help code. Check it with the store's manager."
        raise ApiError(HTTPStatus.NOT_FOUND, "help_code_not_found", message, "code")
    return store


def validate_expiry(expires_at: datetime) -> None:
    duration = expires_at - get_current_time()
    if duration <= timedelta(0):
        raise InvalidFieldError("expiresAt", "Choose an end date in the future.")
    if duration > MAX_HELP_DURATION:
        message = f"Helping can last at most {MAX_HELP_DURATION.days} days."
        raise InvalidFieldError("expiresAt", message)


def require_decidable(user: User, membership: Membership) -> None:
    require_administrator(user, membership.group_id)
    if not db.session.scalar(
        OPEN_MEMBERSHIP_IDS.where(Membership.id == membership.id, IS_PENDING_REQUEST)
    ):
        raise ApiError(HTTPStatus.CONFLICT, "request_closed", "This request is no longer open.")
