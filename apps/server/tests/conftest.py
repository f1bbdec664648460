import flask_migrate
import psycopg
import pytest
from psycopg import sql
from sqlalchemy import delete, select

from dev.databases import create_temporary_database
from dev.mailer import ConsoleMailer
from dev.push_sender import FakePushSender
from kairan.app import create_app
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.core.rate_limits import limiter
from kairan.core.services import Services
from kairan.core.settings import Settings
from tests.support.clients import IsolatedClient
from tests.support.environment import ENCRYPTION_KEY, SECRET_KEY
from tests.support.factories import (
    create_employee,
    create_hq_admin,
    create_hq_group,
    create_manager,
    create_store,
)

# One statement, at whose end PostgreSQL checks the foreign keys.
DELETE_ALL_ROWS = select(1).add_cte(*(delete(table).cte() for table in db.metadata.tables.values()))


def disable_synchronous_commit(database_url):
    """Keep a commit from waiting for the disk."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        statement = sql.SQL("ALTER DATABASE {} SET synchronous_commit = off")
        connection.execute(statement.format(sql.Identifier(connection.info.dbname)))


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    """The app with production rate limits, on a migrated temporary database."""
    with create_temporary_database("test") as database_url:
        disable_synchronous_commit(database_url)
        settings = Settings(
            database_url=database_url,
            redis_url=None,
            secret_key=SECRET_KEY,
            encryption_key=ENCRYPTION_KEY,
            media_directory=tmp_path_factory.mktemp("media"),
        )
        app = create_app(settings, Services(ConsoleMailer(), FakePushSender()))
        app.test_client_class = IsolatedClient
        with app.app_context():
            flask_migrate.upgrade()
        yield app


@pytest.fixture(autouse=True)
def app_context(app):
    """Give each test an app context, empty tables and unused rate limits."""
    with app.app_context():
        yield
        db.session.rollback()
        db.session.execute(DELETE_ALL_ROWS)
        db.session.commit()
        limiter.reset()


@pytest.fixture
def frozen_clock(time_machine):
    """Keep a time limit or a rate limit's window from passing on a slow machine."""
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def mailer(app):
    return app.extensions["services"].mailer


@pytest.fixture
def push_sender(app):
    return app.extensions["services"].push_sender


@pytest.fixture
def hq_group():
    return create_hq_group()


@pytest.fixture
def hq_admin(hq_group):
    return create_hq_admin(hq_group)


@pytest.fixture
def store(hq_group):
    return create_store(hq_group)


@pytest.fixture
def other_store(hq_group):
    return create_store(hq_group, name="Old Town")


@pytest.fixture
def manager(store):
    return create_manager(store)


@pytest.fixture
def employee(store):
    return create_employee(store)
