from typing import Literal

from sqlalchemy import select

from kairan.core.database import db
from kairan.core.routing import create_blueprint, mark_public
from kairan.core.schemas import Schema

blueprint = create_blueprint("health")


class HealthResponse(Schema):
    status: Literal["ok"]


@blueprint.get("/health", responses={200: HealthResponse})
@mark_public
def get_health() -> HealthResponse:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
