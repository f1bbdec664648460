"""Conversion of result rows into dictionaries and response models."""

from collections.abc import Mapping
from itertools import chain
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, CursorResult, Executable, Label, Text, func, literal_column
from sqlalchemy.orm import InstrumentedAttribute

from kairan.core.database import db
from kairan.core.schemas import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)

# `Any`, because the type parameter is invariant.
NamedColumn = InstrumentedAttribute[Any] | Label[Any]


def build_json_object(*columns: NamedColumn) -> ColumnElement[object]:
    """Combine `columns` into one, for a nested object of a response model."""
    pairs = [(literal_column(f"'{column.key}'", Text), column) for column in columns]
    return func.json_build_object(*chain.from_iterable(pairs))


def execute_statement(
    statement: Executable, parameters: Mapping[str, object] | None = None
) -> CursorResult[*tuple[Any, ...]]:
    """Execute a `statement` that returns columns, without the ORM's work for each result."""
    db.session.flush()
    return db.session.connection().execute(statement, parameters)


def fetch_dictionaries(
    statement: Executable, parameters: Mapping[str, object] | None = None
) -> list[dict[str, Any]]:
    """Return the rows of `statement` by column name, several times faster than `Row._asdict`."""
    rows = execute_statement(statement, parameters)
    names = tuple(rows.keys())
    return [dict(zip(names, row, strict=True)) for row in rows.all()]


def fetch_responses(
    schema: type[SchemaT], statement: Executable, parameters: Mapping[str, object] | None = None
) -> list[SchemaT]:
    """Return a `schema` for each row of `statement`, whose columns are named after its fields."""
    return [schema.model_validate(row) for row in fetch_dictionaries(statement, parameters)]


def fetch_response(schema: type[SchemaT], statement: Executable) -> SchemaT:
    """Return a `schema` for the only row of `statement`."""
    [response] = fetch_responses(schema, statement)
    return response
