from unittest.mock import Mock

from sqlalchemy.exc import OperationalError

from kairan.core.database import db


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


def test_database_outage_answers_503(client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(
            db.session, "execute", Mock(side_effect=OperationalError(None, None, OSError()))
        )
        response = client.get("/health")

    assert (response.status_code, response.json["code"]) == (503, "unavailable")


def test_unexpected_exception_hides_its_text(client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(db.session, "execute", Mock(side_effect=RuntimeError("internal detail")))
        response = client.get("/health")

    assert response.status_code == 500
    assert "internal detail" not in response.text
