from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, or_, select

from kairan.core.clock import CURRENT_TIME
from kairan.core.database import is_among
from kairan.groups.access import is_own_or_administered_membership
from kairan.groups.models import Group, Membership, MembershipState
from kairan.inbox.schemas import HelpNoticeSource, NoticeSource
from kairan.inbox.sources.rows import fetch_source_rows
from kairan.users.models import User

STATUS = case(
    (Membership.expires_at.is_(None), "declined"),
    (or_(Membership.expires_at <= CURRENT_TIME, Group.archived), "ended"),
    (Membership.state == MembershipState.PENDING, "pending"),
    (Membership.state == MembershipState.ACTIVE, "active"),
    else_="ended",
)

HELP_ROWS = (
    select(
        Membership.id,
        Membership.group_id,
        Group.name.label("group_name"),
        Membership.expires_at,
        STATUS.label("status"),
    )
    .join_from(Membership, Group)
    .where(is_among(Membership.id, "ref_ids"))
)


def resolve_help_memberships(viewer: User, ref_ids: Sequence[UUID]) -> dict[UUID, NoticeSource]:
    readable_rows = HELP_ROWS.where(is_own_or_administered_membership(viewer))
    return {
        row.id: HelpNoticeSource.model_validate(row._asdict())
        for row in fetch_source_rows(readable_rows, viewer, ref_ids)
    }
