from datetime import datetime
from uuid import UUID

from pydantic import Field

from kairan.core.schemas import OptionalBodySchema, QuerySchema
from kairan.core.time_zones import TimeZoneName
from kairan.events.schemas import Event
from kairan.groups.schemas import GroupMember
from kairan.posts.schemas import ConfirmationProgress


class ConfirmPostRequest(OptionalBodySchema):
    post_version: int | None = Field(
        default=None, ge=1, description="The version that the reader saw. Defaults to the latest."
    )


class ExportQuery(QuerySchema):
    time_zone: TimeZoneName = "UTC"


class PendingMember(GroupMember):
    reminded_at: datetime | None
    next_reminder_at: datetime | None = Field(description="When another reminder is allowed.")


class ConfirmedMember(GroupMember):
    confirmed_at: datetime
    is_late: bool
    is_before_edit: bool


class ConfirmationsResponse(ConfirmationProgress):
    confirmed_members: list[ConfirmedMember]
    pending_members: list[PendingMember]
    last_reminded_at: datetime | None


class NewConfirmationEvent(Event):
    """Sent to the post's author, the group's managers and the member who confirmed."""

    event_name = "confirmation:new"

    post_id: UUID
    user_id: UUID
