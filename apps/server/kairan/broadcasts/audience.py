"""The stores and people that a new broadcast reaches."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from kairan.broadcasts.schemas import BroadcastAudience, StoreSelection
from kairan.core.database import db
from kairan.core.errors import InvalidFieldError
from kairan.groups.models import IS_ACTIVE_MEMBERSHIP, Group, GroupType, Membership
from kairan.users.access import require_hq_admin
from kairan.users.models import User


def resolve_store_ids(sender: User, selection: StoreSelection) -> Sequence[UUID]:
    """Return the distinct stores of `selection`, at least one, or refuse it."""
    stores = select(Group.id).filter_by(org_id=sender.org_id, type=GroupType.STORE, archived=False)
    if selection.store_ids:
        stores = stores.where(Group.id.in_(selection.store_ids))
    store_ids = db.session.scalars(stores).all()

    if selection.store_ids and set(selection.store_ids) != set(store_ids):
        message = "One of the stores is no longer available. Choose the stores again."
        raise InvalidFieldError("storeIds", message)
    if not store_ids:
        raise InvalidFieldError("storeIds", "There are no stores yet. Add one in Admin first.")
    return store_ids


def get_audience(sender: User, selection: StoreSelection) -> BroadcastAudience:
    require_hq_admin(sender)
    store_ids = resolve_store_ids(sender, selection)
    person_count = select(func.count(Membership.user_id.distinct())).where(
        Membership.group_id.in_(store_ids), Membership.user_id != sender.id, IS_ACTIVE_MEMBERSHIP
    )
    return BroadcastAudience(
        store_count=len(store_ids), person_count=db.session.scalars(person_count).one()
    )
