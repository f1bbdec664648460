from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Uuid, any_, bindparam

from kairan.core.database import db
from kairan.users.models import User

ANY_REF_ID = any_(bindparam("ref_ids", type_=ARRAY(Uuid)))


# `Any`, because each resolver selects its own columns.
def fetch_source_rows(
    statement: Executable, viewer: User, ref_ids: Sequence[UUID]
) -> Sequence[Any]:
    """Execute a statement that is built on `VIEWER_ID` and `ANY_REF_ID`."""
    return db.session.execute(statement, {"viewer_id": viewer.id, "ref_ids": ref_ids}).all()
