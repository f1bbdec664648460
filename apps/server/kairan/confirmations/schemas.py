from datetime import datetime
from uuid import UUID

from pydantic import Field

from kairan.core.schemas import OptionalBodySchema
from kairan.events.schemas import Event
from kairan.groups.schemas import GroupMember
from kairan.posts.schemas import ConfirmationProgress


class ConfirmPostRequest(OptionalBodySchema):
    post_version: int | None = Field(
        default=None, ge=1, description="The version that the reader saw. Defaults to the latest."
    )


class PendingMember(GroupMember):
    pass


class ConfirmedMember(GroupMember):
    confirmed_at: datetime
    is_late: bool
    is_before_edit: bool


class ConfirmationsResponse(ConfirmationProgress):
    confirmed_members: list[ConfirmedMember]
    pending_members: list[PendingMember]


class NewConfirmationEvent(Event):
    """Sent to the post's author, the group's managers and the member who confirmed."""

    event_name = "confirmation:new"

    post_id: UUID
    user_id: UUID
