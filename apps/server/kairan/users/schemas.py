from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kairan.core.schemas import RequiredText, Schema
from kairan.users.models import Role, UserStatus

DisplayName = Annotated[RequiredText, Field(max_length=40)]


class UserSummary(Schema):
    """What any colleague may see of a user."""

    id: UUID
    display_name: str
    role: Role
    status: UserStatus
    status_until: datetime | None
    avatar_key: str | None
