from contextlib import closing
from pathlib import Path
from typing import NamedTuple
from unittest.mock import patch

import pytest

from kairan.attachments import storage
from kairan.core.rate_limits import limiter
from tests.support.access.scenario import READERS_BY_SECRET
from tests.support.clients import RecordingSocket, build_bearer_headers
from tests.support.rooms import build_message_request

CALLERS = ("ANO", "KEY", "ORG", "NON", "PEN", "EXP", "HLP", "EMP", "OWN", "MGR", "OMG", "HQA")


class Row(NamedTuple):
    expected_statuses: dict[str, int]
    method: str
    path: str
    body_name: str = "empty"


def parse_row(line):
    cells = line.split()
    statuses, request_cells = cells[: len(CALLERS)], cells[len(CALLERS) :]
    return Row(dict(zip(CALLERS, map(int, statuses), strict=True)), *request_cells)


LINES = Path(__file__).with_name("expected_statuses.txt").read_text().splitlines()
ROWS = [parse_row(line) for line in LINES if line and not line.startswith("#")]


@pytest.fixture(scope="module", params=ROWS, ids=lambda row: " ".join(row[1:]))
def row(request):
    return request.param


@pytest.fixture(scope="module")
def responses(app, connection, scenario, body_options, row):
    """The response to each caller. Every request is rolled back."""

    def send_request(token):
        # A rollback would not restore a deleted file.
        with closing(connection.begin_nested()), patch.object(storage, "delete_files"):
            response = app.test_client().open(
                row.path.format(**scenario.record_ids),
                method=row.method,
                headers=token and build_bearer_headers(token),
                buffered=True,
                **body_options[row.body_name],
            )
        limiter.reset()
        return response

    return {caller: send_request(scenario.tokens[caller]) for caller in CALLERS}


def test_each_caller_gets_the_expected_status(row, responses):
    statuses = {caller: response.status_code for caller, response in responses.items()}

    assert statuses == row.expected_statuses


def test_each_secret_reaches_only_its_readers(responses):
    leaks = [
        (caller, secret)
        for caller, response in responses.items()
        for secret, readers in READERS_BY_SECRET.items()
        if secret.encode() in response.data and caller not in readers
    ]

    assert leaks == []


def test_table_covers_every_route(app, scenario):
    routes = {
        (rule.endpoint, method)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }
    router = app.url_map.bind("localhost")

    covered_routes = {
        (router.match(row.path.format(**scenario.record_ids), row.method)[0], row.method)
        for row in ROWS
    }

    assert covered_routes == routes


def test_only_room_members_send_a_message(connection, scenario):
    def emit_message(token):
        socket = RecordingSocket(token)
        if not socket.is_connected():
            return "disconnected"
        result = socket.emit("message:send", build_message_request(scenario.record_ids["room"]))
        return "sent" if result["ok"] else result["status"]

    with closing(connection.begin_nested()):
        results = {caller: emit_message(scenario.tokens[caller]) for caller in CALLERS}
    limiter.reset()

    exceptions = {"ANO": "disconnected", "KEY": "disconnected", "EMP": "sent", "OWN": "sent"}
    assert results == dict.fromkeys(CALLERS, 404) | exceptions
