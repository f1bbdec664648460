from unittest.mock import Mock

import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from kairan.core.database import db, enable_autocommit


def terminate_connection(backend_process_id, connection):
    assert connection.scalar(select(func.pg_terminate_backend(backend_process_id, 30_000)))


def test_health_needs_no_token(client):
    assert client.get("/health").json == {"status": "ok"}


def test_unknown_path_uses_the_error_format(client):
    response = client.get("/nowhere")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_malformed_json_is_refused(client):
    response = client.post("/auth/code", data="{", content_type="application/json")

    assert response.json["message"] == "The request must be a JSON object."


def test_body_over_one_megabyte_is_refused(client):
    response = client.post("/auth/code", json={"email": "x" * 1024 * 1024})

    assert response.status_code == 413
    assert "1 MB" in response.json["message"]


@pytest.mark.parametrize("error", [OperationalError(None, None, OSError()), PoolTimeoutError()])
def test_database_outage_or_exhausted_pool_answers_503(client, monkeypatch, error):
    with monkeypatch.context() as patch:
        patch.setattr(db.session, "execute", Mock(side_effect=error))
        response = client.get("/health")

    assert (response.status_code, response.json["code"]) == (503, "unavailable")


def test_stale_pooled_connection_is_replaced(app, client):
    with app.app_context():
        enable_autocommit()
        backend_process_id = db.session.scalar(select(func.pg_backend_pid()))
    terminate_connection(backend_process_id, db.session.connection())

    response = client.get("/health")

    assert response.status_code == 200


def test_connection_lost_after_the_last_statement_is_released_without_an_error(app):
    with app.app_context(), db.engine.connect() as other_connection:
        terminate_connection(db.session.scalar(select(func.pg_backend_pid())), other_connection)

    assert db.engine.pool.checkedout() == 0


def test_unexpected_exception_hides_its_text(client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(db.session, "execute", Mock(side_effect=RuntimeError("internal detail")))
        response = client.get("/health")

    assert response.status_code == 500
    assert "internal detail" not in response.text


@pytest.mark.parametrize("path", ["/auth/code", "/auth/verify"])
def test_body_that_is_encoded_twice_is_refused(client, path):
    response = client.post(path, json='{"email": "staff@shop.example", "code": "048217"}')

    assert response.json["message"] == "The request must be a JSON object."
