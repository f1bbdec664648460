from uuid import UUID

from kairan.core.pagination import Page
from kairan.core.schemas import Schema


class GroupCounts(Schema):
    group_id: UUID
    unconfirmed_count: int


class GroupCountsPage(Page[GroupCounts]):
    pass
