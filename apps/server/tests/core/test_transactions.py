import psycopg
import pytest
from psycopg.pq import TransactionStatus

from tests.support.clients import call_api


@pytest.fixture
def rollbacks(monkeypatch):
    """Collects an entry for each ROLLBACK that reaches PostgreSQL."""
    entries = []
    roll_back = psycopg.Connection.rollback

    def record_rollback(connection):
        if connection.info.transaction_status is not TransactionStatus.IDLE:
            entries.append(connection)
        roll_back(connection)

    monkeypatch.setattr(psycopg.Connection, "rollback", record_rollback)
    return entries


def test_read_sends_no_rollback(client, employee, rollbacks):
    response = call_api(client, employee, "GET", "/me")

    assert response.status_code == 200
    assert rollbacks == []


def test_write_sends_no_rollback(client, employee, rollbacks):
    response = call_api(client, employee, "PATCH", "/me", displayName="Ren")

    assert response.status_code == 200
    assert rollbacks == []


def test_refused_write_is_rolled_back(client, employee, rollbacks):
    response = call_api(client, employee, "POST", "/api-keys", name="Key")

    assert response.status_code == 403
    assert len(rollbacks) == 1
