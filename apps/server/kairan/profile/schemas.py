from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from kairan.core.schemas import Schema, Timestamp
from kairan.events.schemas import Event
from kairan.users.models import UserStatus
from kairan.users.schemas import DisplayName, UserSummary


class CurrentUser(UserSummary):
    email: str
    org_id: UUID
    org_name: str
    home_store_id: UUID
    home_store_name: str


class UserPath(BaseModel):
    user_id: UUID


class ColleagueProfile(UserSummary):
    home_store_name: str | None
    created_at: datetime
    is_active: bool


class SetStatusRequest(Schema):
    status: UserStatus
    status_until: Timestamp | None = Field(
        default=None, description="When private time ends. Ignored for `working`."
    )


class UpdateProfileRequest(Schema):
    display_name: DisplayName | None = None
    avatar_key: UUID | None = Field(
        default=None, description="The id of an image that the caller uploaded. Null removes it."
    )


class UserChangedEvent(Event):
    event_name = "user:changed"

    user: UserSummary
