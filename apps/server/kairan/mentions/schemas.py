from typing import Annotated
from uuid import UUID

from pydantic import Field

from kairan.core.schemas import Schema

MentionedUserIds = Annotated[
    list[UUID],
    Field(max_length=200, description="Users who cannot read the text are ignored."),
]


class Mention(Schema):
    """A user whom the text names as `@` followed by `displayName`."""

    id: UUID
    display_name: str
