from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from kairan.core.pagination import Page
from kairan.core.schemas import Schema, Timestamp
from kairan.users.models import Role


class InvitePath(BaseModel):
    invite_id: UUID


class CreateInviteRequest(Schema):
    group_id: UUID
    role: Role
    uses_left: int = Field(default=1, ge=1, le=1000)
    expires_at: Timestamp | None = Field(default=None, description="Defaults to 7 days from now.")


class InviteResponse(Schema):
    id: UUID
    code: str
    org_id: UUID
    group_id: UUID
    group_name: str
    role: Role
    uses_left: int
    expires_at: datetime
    is_active: bool


class InvitePage(Page[InviteResponse]):
    pass
