"""The two connection pools: one for transactions, and one in autocommit mode."""

import time

from flask import Flask
from psycopg import OperationalError
from pydantic_core import from_json
from sqlalchemy import event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import ConnectionPoolEntry

from kairan.core.database import AUTOCOMMIT_BIND_KEY, db, parse_database_url

PING_AFTER_IDLE_SECONDS = 1

ENGINE_OPTIONS = {
    # Parameters hold users' text, which must not reach the logs through an exception.
    "hide_parameters": True,
    "json_deserializer": from_json,
    "pool_size": 10,
    "max_overflow": 0,
    # The connection that was used last has the most prepared statements.
    "pool_use_lifo": True,
    "connect_args": {"connect_timeout": 3, "options": "-c timezone=UTC -c jit=off"},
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
            event.listen(engine, "checkin", record_checkin_time)
            event.listen(engine, "checkout", ping_idle_connection)


def record_checkin_time(_connection: DBAPIConnection, entry: ConnectionPoolEntry) -> None:
    entry.info["checkin_time"] = time.time()


def ping_idle_connection(
    connection: DBAPIConnection, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Do what `pool_pre_ping` does, but spare a busy worker its round trip at every checkout."""
    if time.time() - entry.info.get("checkin_time", 0) < PING_AFTER_IDLE_SECONDS:
        return
    try:
        db.engine.dialect.do_ping(connection)
    except OperationalError as error:
        raise InvalidatePoolError from error
