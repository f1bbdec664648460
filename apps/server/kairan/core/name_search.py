"""Comparison of names in SQL, without differences of width, letter case and accents."""

from typing import Annotated

from pydantic import Field
from sqlalchemy import ColumnElement, Computed, SQLColumnExpression, Text, column, func, literal
from sqlalchemy import text as sql_text
from sqlalchemy.orm import MappedColumn, mapped_column

from kairan.core.pagination import PageQuery
from kairan.core.schemas import UserText

# Excludes the Japanese voicing marks, which make a different letter.
ACCENT_PATTERN = r"[\u0300-\u036f]"


class NameSearchQuery(PageQuery):
    search_text: Annotated[UserText, Field(max_length=60)] = ""


def fold_name(name: ColumnElement[str]) -> ColumnElement[str]:
    unaccented_name = func.regexp_replace(
        func.normalize(name, sql_text("NFKD")), ACCENT_PATTERN, "", "g", type_=Text
    )
    # The ICU collation gives the same result under every database locale, and maps "ß" to "SS".
    return func.upper(unaccented_name.collate("und-x-icu"), type_=Text).collate("C")


def create_search_column(source_column_name: str) -> MappedColumn[str]:
    """Declare a column in which PostgreSQL keeps the folded value of `source_column_name`."""
    folded_name = Computed(fold_name(column(source_column_name)), persisted=True)
    return mapped_column(Text(collation="C"), folded_name, deferred=True)


def contains_word(search_column: SQLColumnExpression[str], word: str) -> ColumnElement[bool]:
    return func.strpos(search_column, fold_name(literal(word))) > 0
