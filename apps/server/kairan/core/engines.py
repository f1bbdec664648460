"""The two connection pools: one for transactions, and one in autocommit mode."""

from flask import Flask
from psycopg import Connection, OperationalError
from pydantic_core import from_json
from sqlalchemy import event
from sqlalchemy.exc import InvalidatePoolError

from kairan.core.database import AUTOCOMMIT_BIND_KEY, db, parse_database_url

# The routes use more statements than psycopg's default of 100, which would evict each other.
MAX_PREPARED_STATEMENT_COUNT = 400

ENGINE_OPTIONS = {
    # Parameters hold users' text, which must not reach the logs through an exception.
    "hide_parameters": True,
    "json_deserializer": from_json,
    "pool_size": 10,
    "max_overflow": 0,
    # The connection that was used last has the most prepared statements.
    "pool_use_lifo": True,
    "connect_args": {
        "connect_timeout": 3,
        # Closes an idle connection whose server or route has disappeared.
        "keepalives_idle": 30,
        "options": "-c timezone=UTC -c jit=off",
    },
}


def create_engines(app: Flask, database_url: str) -> None:
    options = {**ENGINE_OPTIONS, "url": parse_database_url(database_url)}
    app.config["SQLALCHEMY_BINDS"] = {
        None: options,
        AUTOCOMMIT_BIND_KEY: {**options, "isolation_level": "AUTOCOMMIT"},
    }
    db.init_app(app)
    with app.app_context():
        for engine in db.engines.values():
            event.listen(engine, "connect", configure_connection)
            event.listen(engine, "checkout", require_open_connection)


def configure_connection(connection: Connection, _entry: object) -> None:
    connection.prepared_max = MAX_PREPARED_STATEMENT_COUNT


def require_open_connection(connection: Connection, _entry: object, _proxy: object) -> None:
    """Have the pool replace a `connection` that was closed, without a round trip for a ping."""
    try:
        # Neither read blocks. The first may find the server's last message, and the second the EOF.
        connection.pgconn.consume_input()
        connection.pgconn.consume_input()
    except OperationalError as error:
        raise InvalidatePoolError from error
