from unittest.mock import patch

import pytest

from kairan.core.database import db
from tests.support.access.bodies import create_body_options
from tests.support.access.scenario import Scenario


@pytest.fixture(scope="module", autouse=True)
def app_context(app):
    """Replaces the fixture that empties the tables after each test."""
    with app.app_context():
        yield


@pytest.fixture(scope="module")
def connection(app_context):
    """The connection of every session. A session's commit only releases a savepoint on it."""
    with (
        db.engine.connect() as connection,
        patch.dict(db.engines, dict.fromkeys(db.engines, connection)),
    ):
        connection.begin_nested()
        yield connection


@pytest.fixture(scope="module")
def scenario(connection):
    scenario = Scenario()
    db.session.close()
    return scenario


@pytest.fixture(scope="module")
def body_options(scenario):
    options = create_body_options(scenario)
    db.session.close()
    return options
