"""Conversion of result rows into dictionaries and response models."""

from collections.abc import Callable, Mapping, Sequence
from typing import Any, TypeVar

from sqlalchemy import Executable
from sqlalchemy.orm import Bundle

from kairan.core.database import db
from kairan.core.schemas import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)


class DictBundle(Bundle[dict[str, Any]]):
    """Selects several columns as one dictionary, for a nested object of a response model."""

    # `Any` follows the signature of the overridden method.
    def create_row_processor(
        self, query: Any, procs: Sequence[Callable[..., Any]], labels: Sequence[str]
    ) -> Callable[[Any], dict[str, Any]]:
        column_readers = list(zip(labels, procs, strict=True))
        return lambda row: {label: read_column(row) for label, read_column in column_readers}


def fetch_dictionaries(
    statement: Executable, parameters: Mapping[str, object] | None = None
) -> list[dict[str, Any]]:
    """Return the rows of `statement` by column name, several times faster than `Row._asdict`."""
    rows = db.session.execute(statement, parameters)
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
