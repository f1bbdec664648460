from typing import Literal
from uuid import UUID

from pydantic import Field

from kairan.core.name_search import NameSearchQuery
from kairan.core.pagination import Page
from kairan.core.schemas import Schema
from kairan.free_groups.schemas import NewMemberIds
from kairan.groups.models import GroupType
from kairan.groups.schemas import GroupMember, GroupName, GroupResponse


class CreateGroupRequest(Schema):
    type: Literal[GroupType.STORE, GroupType.FREE]
    name: GroupName
    member_ids: NewMemberIds = Field(default=[], description="For a free group only.")


class UpdateGroupRequest(Schema):
    name: GroupName | None = None
    archived: bool | None = None


class AdministeredGroupQuery(NameSearchQuery):
    type: GroupType | None = None
    archived: bool | None = None


class AdministeredGroup(GroupResponse):
    member_count: int
    has_manager: bool


class AdministeredGroupPage(Page[AdministeredGroup]):
    pass


class GroupPermissions(Schema):
    can_administer: bool = Field(description="Tags; in a store also invites, staff and helpers.")
    can_rename: bool
    can_archive: bool
    can_add_members: bool
    can_remove_members: bool


class GroupDetails(AdministeredGroup):
    members: list[GroupMember]
    owner_id: UUID | None
    help_code: str | None = Field(description="Set for those who administer a store.")
    permissions: GroupPermissions
