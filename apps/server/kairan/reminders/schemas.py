from uuid import UUID

from pydantic import Field

from kairan.core.schemas import OptionalBodySchema, Schema
from kairan.events.schemas import Event


class SendRemindersRequest(OptionalBodySchema):
    user_id: UUID | None = Field(default=None, description="Reminds only this member.")
    skip_private_time: bool = False


class SendRemindersResponse(Schema):
    reminded_count: int = Field(description="Excludes those reminded within the last hour.")


class FollowUpCount(Schema):
    post_count: int


class RemindersSentEvent(Event):
    """Sent to the post's author and the group's managers."""

    event_name = "reminder:sent"

    post_id: UUID
