from pydantic import Field

from kairan.core.schemas import Schema
from kairan.groups.schemas import GroupResponse
from kairan.invites.schemas import InviteResponse


class AdminOverview(Schema):
    """Counts of the active records that the caller administers."""

    member_count: int
    invite_count: int
    help_request_count: int
    store_count: int
    free_group_count: int
    newest_invite: InviteResponse | None
    unstaffed_store: GroupResponse | None = Field(
        description="The oldest store that has neither a member nor an active invite."
    )
