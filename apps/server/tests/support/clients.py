from contextlib import contextmanager
from contextvars import Context

from flask import current_app
from flask.testing import FlaskClient
from sqlalchemy import Engine, event

from kairan.auth.sessions import add_session
from kairan.core.database import db
from kairan.events.server import socketio


class IsolatedClient(FlaskClient):
    """Runs each request outside the test's app context, so that it has its own database session."""

    def open(self, *args, **kwargs):
        return Context().run(super().open, *args, **kwargs)


class RecordingSocket:
    """A Socket.IO test client whose events run outside the test's app context."""

    def __init__(self, token):
        app = current_app._get_current_object()
        self._client = Context().run(socketio.test_client, app, auth={"token": token})

    def is_connected(self):
        return self._client.is_connected()

    def emit(self, event_name, payload):
        """Emit `payload` and return the acknowledgement."""
        return Context().run(self._client.emit, event_name, payload, callback=True)

    def get_payloads(self, event_name):
        return [packet["args"][0] for packet in self._client.queue if packet["name"] == event_name]


def create_tokens(user):
    tokens = add_session(user)
    db.session.commit()
    return tokens


def build_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def build_auth_headers(user):
    return build_bearer_headers(create_tokens(user).access_token)


def call_api(client, user, method, path, /, **fields):
    """Send a request as `user`. `fields` form the query string of a GET, and else the JSON body."""
    options = {"query_string": fields or None} if method == "GET" else {"json": fields}
    return client.open(path, method=method, headers=build_auth_headers(user), **options)


def list_values(client, user, path, field):
    """Return `field` of each item that a GET of `path` lists."""
    return [item[field] for item in call_api(client, user, "GET", path).json["items"]]


def connect_socket(user):
    return RecordingSocket(create_tokens(user).access_token)


def get_ids(items):
    return [item["id"] for item in items]


@contextmanager
def record_statements():
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)


def count_statements(client, url, user):
    """Return the number of SQL statements that a successful GET of `url` executes."""
    headers = build_auth_headers(user)
    with record_statements() as statements:
        assert client.get(url, headers=headers).status_code == 200
    return len(statements)
