from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from kairan.core.pagination import Page
from kairan.core.schemas import OptionalBodySchema, Schema, Timestamp, TypedCode
from kairan.groups.models import MembershipKind, MembershipState
from kairan.users.schemas import UserSummary


class HelpMembershipPath(BaseModel):
    membership_id: UUID


class JoinHelpStoreRequest(Schema):
    code: TypedCode
    expires_at: Timestamp = Field(description="The proposed end, at most 30 days from now.")


class ApproveHelpRequest(OptionalBodySchema):
    expires_at: Timestamp | None = Field(default=None, description="Defaults to the proposed end.")


class HelpMembership(Schema):
    id: UUID
    group_id: UUID
    group_name: str
    user_id: UUID
    user: UserSummary
    home_store_name: str
    kind: MembershipKind
    state: MembershipState
    expires_at: datetime


class HelpMembershipPage(Page[HelpMembership]):
    pass
