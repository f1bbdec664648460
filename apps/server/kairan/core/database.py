import enum
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from sqlalchemy import (
    ARRAY,
    URL,
    ColumnElement,
    DateTime,
    Engine,
    Enum,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    make_url,
    select,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from kairan.core.clock import get_current_time

AUTOCOMMIT_BIND_KEY = "autocommit"

# The server default serves `INSERT ... SELECT`, where a Python default would repeat in every row.
PrimaryKey = Annotated[
    UUID, mapped_column(primary_key=True, default=uuid4, server_default=func.gen_random_uuid())
]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]

# An identifier in a statement: a value, a bind parameter or a column of an enclosing query.
IdExpression = UUID | SQLColumnExpression[UUID]


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            enum.Enum: Enum(
                enum.Enum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


class RoutingSession(Session):
    """Takes its connection from the default pool, unless `enable_autocommit` was called."""

    def get_bind(self, *_args: object, **_kwargs: object) -> Engine:
        return db.engines[self.info.get("bind_key")]


db = SQLAlchemy(
    metadata=Model.metadata,
    # A session lasts one request, so reloading objects after a commit would only add statements.
    session_options={"class_": RoutingSession, "expire_on_commit": False},
)


def enable_autocommit() -> None:
    """Run the session's statements without a transaction. Call this before the first one."""
    db.session.info["bind_key"] = AUTOCOMMIT_BIND_KEY


def parse_database_url(database_url: str) -> URL:
    """Parse `database_url` and select the psycopg driver, which plain addresses do not name."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def is_among(id_column: SQLColumnExpression[UUID], parameter_name: str) -> ColumnElement[bool]:
    """Match the ids in a list parameter. Unlike `IN`, the SQL is the same for every length."""
    ids = bindparam(parameter_name, type_=ARRAY(Uuid))
    # The subquery hides the list's length, for which PostgreSQL would plan each execution anew.
    return id_column == any_(select(ids).scalar_subquery().cast(ARRAY(Uuid)))
