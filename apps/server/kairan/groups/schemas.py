from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from kairan.core.pagination import Page
from kairan.core.schemas import RequiredText, Schema
from kairan.events.schemas import Event
from kairan.groups.models import GroupType, MembershipKind
from kairan.users.schemas import UserSummary

GroupName = Annotated[RequiredText, Field(max_length=60)]


class GroupPath(BaseModel):
    group_id: UUID


class GroupResponse(Schema):
    id: UUID
    org_id: UUID
    type: GroupType
    name: str
    archived: bool


class JoinedGroup(GroupResponse):
    """A group together with the caller's membership of it."""

    member_count: int
    membership_kind: MembershipKind
    membership_expires_at: datetime | None
    is_manager: bool


class JoinedGroupPage(Page[JoinedGroup]):
    pass


class GroupMember(UserSummary):
    membership_kind: MembershipKind
    joined_at: datetime
    home_store_name: str
    is_manager: bool


class GroupMemberPage(Page[GroupMember]):
    pass


class GroupChangedEvent(Event):
    """A group's name, state or members changed."""

    event_name = "group:changed"

    group_id: UUID
