from datetime import datetime
from uuid import UUID

from pydantic import Field

from kairan.core.pagination import Page
from kairan.core.schemas import Schema


class GroupCounts(Schema):
    group_id: UUID
    unconfirmed_count: int
    duplicate_count: int = Field(
        description="The broadcasts in `unconfirmedCount` to omit from a total over all groups."
    )
    unread_count: int = Field(description="Other members' posts after `readUntil`, up to 100.")
    read_until: datetime


class GroupCountsPage(Page[GroupCounts]):
    pass
