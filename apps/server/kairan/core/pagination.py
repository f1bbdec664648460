"""Keyset pagination."""

import base64
from collections.abc import Sequence
from datetime import datetime
from typing import Generic, NamedTuple, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, tuple_

from kairan.core.errors import InvalidFieldError
from kairan.core.rows import execute_statement
from kairan.core.schemas import QuerySchema, Schema, Timestamp, UserText

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")

ANY_KEY = TypeAdapter(tuple[object, ...])
TIME_KEY = TypeAdapter(tuple[Timestamp, UUID])
TEXT_KEY = TypeAdapter(tuple[UserText, UUID])


class PageQuery(QuerySchema):
    cursor: str | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class IdPage(NamedTuple):
    ids: list[UUID]
    next_cursor: str | None


def encode_cursor(sort_key: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(ANY_KEY.dump_json(tuple(sort_key))).decode()


def decode_cursor(cursor: str, key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError("cursor", "This list is out of date. Refresh it.") from None


def paginate_descending(keys: Select[datetime, UUID], query: PageQuery) -> IdPage:
    """Return one page of the `(time, id)` rows that `keys` selects, latest first."""
    return fetch_id_page(order_descending(keys, query.cursor), query.limit)


def order_descending(keys: Select[datetime, UUID], cursor: str | None) -> Select[datetime, UUID]:
    """Select the rows of `keys` that follow `cursor`, latest first."""
    time_column, id_column = keys.selected_columns
    if cursor:
        keys = keys.where(tuple_(time_column, id_column) < decode_cursor(cursor, TIME_KEY))
    return keys.order_by(time_column.desc(), id_column.desc())


def paginate_ascending(keys: Select[datetime, UUID], query: PageQuery) -> IdPage:
    """Return one page of the `(time, id)` rows that `keys` selects, earliest first."""
    time_column, id_column = keys.selected_columns
    if query.cursor:
        keys = keys.where(tuple_(time_column, id_column) > decode_cursor(query.cursor, TIME_KEY))
    return fetch_id_page(keys.order_by(time_column, id_column), query.limit)


def paginate_by_text(keys: Select[str, UUID], query: PageQuery) -> IdPage:
    """Return one page of the `(text, id)` rows that `keys` selects, in ascending order."""
    text_column, id_column = keys.selected_columns
    if query.cursor:
        keys = keys.where(tuple_(text_column, id_column) > decode_cursor(query.cursor, TEXT_KEY))
    return fetch_id_page(keys.order_by(text_column, id_column), query.limit)


def fetch_id_page(ordered_keys: Select[KeyT, UUID], limit: int) -> IdPage:
    return build_id_page(execute_statement(ordered_keys.limit(limit + 1)).all(), limit)


def build_id_page(rows: Sequence[tuple[object, UUID]], limit: int) -> IdPage:
    """Keep the first `limit` of `rows`. A further row shows that a next page exists."""
    next_cursor = encode_cursor(rows[limit - 1]) if len(rows) > limit else None
    return IdPage([row_id for _, row_id in rows[:limit]], next_cursor)
