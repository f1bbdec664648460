"""Creation of databases for development, tests and benchmarks on the server at `DATABASE_URL`."""

import secrets
import shutil
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import build_dev_settings, get_database_url


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(purpose: str) -> Iterator[str]:
    """Yield the address of an empty database, then drop it together with its media directory."""
    name = f"kairan_{purpose}_{secrets.token_hex(4)}"
    database_url = make_url(get_database_url()).set(database=name).render_as_string(False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))
        shutil.rmtree(build_dev_settings(database_url).media_directory, ignore_errors=True)
