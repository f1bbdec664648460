from typing import Annotated
from uuid import UUID

from sqlalchemy import ARRAY, Uuid
from sqlalchemy.orm import mapped_column

MentionedUserIdsColumn = Annotated[
    list[UUID], mapped_column(ARRAY(Uuid), default=list, server_default="{}")
]
