from typing import Annotated
from uuid import UUID

from pydantic import Field

from kairan.core.schemas import Schema
from kairan.groups.schemas import GroupPath

NewMemberIds = Annotated[list[UUID], Field(max_length=200)]


class GroupMemberPath(GroupPath):
    user_id: UUID


class AddGroupMembersRequest(Schema):
    member_ids: Annotated[NewMemberIds, Field(min_length=1)]
