from datetime import datetime
from uuid import UUID

from kairan.core.schemas import Schema
from kairan.events.schemas import Event
from kairan.users.models import DeletionState
from kairan.users.schemas import UserSummary


class DeletionRequestResponse(Schema):
    user_id: UUID
    requested_at: datetime
    state: DeletionState


class UserErasedEvent(Event):
    """Takes the place of an event for each post, comment and notice that the erasure changed."""

    event_name = "user:erased"

    user: UserSummary
