from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Executable

from kairan.core.database import db
from kairan.users.models import User


# `Any`, because each resolver selects its own columns.
def fetch_source_rows(
    statement: Executable, viewer: User, ref_ids: Sequence[UUID]
) -> Sequence[Any]:
    """Execute a statement that has the parameters `viewer_id` and `ref_ids`."""
    return db.session.execute(statement, {"viewer_id": viewer.id, "ref_ids": ref_ids}).all()
