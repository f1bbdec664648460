from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from kairan.core.pagination import Page
from kairan.core.schemas import Schema
from kairan.posts.schemas import ConfirmationProgress, NewPostFields, PostResponse


class BroadcastPath(BaseModel):
    broadcast_id: UUID


class StoreSelection(Schema):
    store_ids: list[UUID] | None = Field(
        default=None,
        min_length=1,
        max_length=1000,
        description="Defaults to every store that is not archived.",
    )


class CreateBroadcastRequest(NewPostFields, StoreSelection):
    pass


class BroadcastAudience(Schema):
    store_count: int
    person_count: int = Field(description="A member of several stores counts once.")


class BroadcastSummary(Schema):
    """Covers the stores that are not archived."""

    id: UUID
    post: PostResponse = Field(description="One copy. Editing or deleting it changes all copies.")
    store_count: int
    progress: ConfirmationProgress = Field(description="The sum over the stores.")


class BroadcastPage(Page[BroadcastSummary]):
    pass


class StoreProgress(ConfirmationProgress):
    id: UUID
    name: str
    post_id: UUID
    comment_count: int


class ReminderAudience(Schema):
    eligible_count: int = Field(description="The pending people who can be reminded now.")
    private_count: int = Field(description="Those of them who are on private time.")
    next_reminder_at: datetime | None = Field(description="When the next person becomes eligible.")


class BroadcastReport(BroadcastSummary):
    stores: list[StoreProgress] = Field(description="Lowest confirmation rate first.")
    reminders: ReminderAudience


class OpenBroadcastCount(Schema):
    broadcast_count: int
