"""Everything that the server has stored."""

from sqlalchemy import func, literal_column, select

from kairan.core.database import db
from kairan.core.settings import get_settings


def find_decrypted_columns(value):
    """Return each `table.column` of the schema that contains `value` after decryption."""
    return find_columns(value, select)


def find_raw_columns(value):
    """Return each `table.column` of the schema that contains `value` as PostgreSQL stores it."""
    return find_columns(value, select(literal_column("*")).select_from)


def find_columns(value, build_statement):
    return {
        f"{table.name}.{column_name}"
        for table in db.metadata.sorted_tables
        for row in db.session.execute(build_statement(table)).mappings()
        for column_name, stored_value in row.items()
        if str(value).casefold() in str(stored_value).casefold()
    }


def list_media_files():
    return {path for path in get_settings().media_directory.rglob("*") if path.is_file()}


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))
