import enum
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ARRAY,
    URL,
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from kairan.core.clock import get_current_time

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


# A session lasts one request, so reloading every object after a commit would only add statements.
db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def parse_database_url(database_url: str) -> URL:
    """Parse `database_url` and select the psycopg driver, which plain addresses do not name."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def is_among(id_column: SQLColumnExpression[UUID], parameter_name: str) -> ColumnElement[bool]:
    """Match the ids in a list parameter. Unlike `IN`, the SQL is the same for every length."""
    return id_column == any_(bindparam(parameter_name, type_=ARRAY(Uuid)))
