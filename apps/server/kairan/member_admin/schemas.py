from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from kairan.core.name_search import NameSearchQuery
from kairan.core.pagination import Page
from kairan.core.schemas import Schema
from kairan.users.models import Role
from kairan.users.schemas import UserSummary


class MemberPath(BaseModel):
    user_id: UUID


class MemberQuery(NameSearchQuery):
    home_store_id: UUID | None = None
    role: Role | None = None
    state: Literal["active", "deactivated"] = "active"


class UpdateMemberRequest(Schema):
    role: Role | None = None
    home_store_id: UUID | None = Field(
        default=None, description="Defaults to the HQ group for an HQ admin, else to no transfer."
    )


class MemberAccount(UserSummary):
    """What the home store's managers and HQ admins see of a user."""

    email: str
    home_store_id: UUID
    home_store_name: str
    joined_at: datetime
    deactivated_at: datetime | None


class MemberAccountPage(Page[MemberAccount]):
    pass
