"""Input that a JSON schema cannot describe."""

import base64
from contextvars import Context

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from kairan.events.server import socketio
from kairan.rooms.schemas import SendMessageRequest
from tests.support.clients import call_api, connect_socket, create_tokens
from tests.support.integrations import IntegrationClient, build_summary, build_survey_row
from tests.support.rooms import build_message_request, create_room

INVALID_TEXTS = ["a\x00", "a\ud83c"]
INVALID_TEXT_IDS = ["NUL", "lone surrogate"]
JSON_VALUES = st.recursive(
    st.sampled_from([*INVALID_TEXTS, None, True]) | st.integers() | st.floats() | st.text(),
    lambda values: st.lists(values) | st.dictionaries(st.text(), values),
    max_leaves=5,
)
MESSAGE_FIELDS = st.sampled_from([item.alias for item in SendMessageRequest.model_fields.values()])


def encode_base64(text):
    return base64.urlsafe_b64encode(text.encode()).decode()


def test_malformed_message_field_is_acknowledged_without_a_server_error(employee, manager):
    socket = connect_socket(employee)
    room_id = create_room(employee, manager)

    @settings(derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
    @given(MESSAGE_FIELDS, JSON_VALUES)
    def send_messages(name, value):
        result = socket.emit("message:send", {**build_message_request(room_id), name: value})
        assert result["ok"] or result["status"] == 422

    send_messages()


@pytest.mark.parametrize("arguments", [[], [None], ["text"], [7], [[]], [b"\xff"], [{}, {}]])
def test_malformed_message_arguments_are_refused(app, employee, arguments):
    handshake = {"token": create_tokens(employee).access_token}
    socket = Context().run(socketio.test_client, app, auth=handshake)

    acknowledgement = Context().run(socket.emit, "message:send", *arguments, callback=True)

    assert acknowledgement["status"] == 422


@pytest.mark.parametrize(
    "handshake", [None, "token", ["token"], {"token": {}}, *({"token": t} for t in INVALID_TEXTS)]
)
def test_malformed_handshake_is_refused_without_a_server_error(app, caplog, handshake):
    socket = Context().run(socketio.test_client, app, auth=handshake)

    assert not socket.is_connected()
    assert caplog.records == []


@pytest.mark.parametrize(
    "header",
    ["Bearer", "Bearer é", "Bearer a=b", "Basic !", f"Bearer {encode_base64('[' * 3000)}.e30.e30"],
    ids=["empty", "not ASCII", "parameters", "other scheme", "deep nesting"],
)
@pytest.mark.parametrize("path", ["/posts", "/integrations/reports"])
def test_malformed_authorization_header_is_refused(client, path, header):
    assert client.post(path, headers={"Authorization": header}).status_code == 401


@pytest.mark.parametrize(
    "body",
    [b"[" * 100_000, b'"' + b"[" * 100_000 + b'"', b"9" * 100_000, b"\xff\xfe\x00", b""],
    ids=["deep nesting", "deep nesting in a string", "huge number", "not UTF-8", "empty"],
)
def test_unparsable_body_is_refused(client, body):
    assert client.post("/auth/code", data=body, content_type="application/json").status_code == 422


@pytest.mark.parametrize("sort_key", ['"a\\u0000"', '"a\\ud83c"', "1e999", "9" * 30])
@pytest.mark.parametrize("path", ["/people", "/notices"])
def test_malformed_sort_key_in_a_cursor_is_refused(client, employee, path, sort_key):
    query = {"cursor": encode_base64(f'[{sort_key}, "{employee.id}"]')}

    response = call_api(client, employee, "GET", path, **query)

    assert (response.status_code, response.json["field"]) == (422, "cursor")


@pytest.mark.parametrize("text", INVALID_TEXTS, ids=INVALID_TEXT_IDS)
def test_invalid_text_fails_only_its_survey_row(client, hq_admin, employee, text):
    invalid_fields = [
        {"email": f"{text}@shop.example"},
        {"surveyAnswerUrl": f"https://survey.example/{text}"},
        {"summary": build_summary(name=text)},
        {"summary": build_summary(period=text)},
        {text: "unknown field"},
    ]
    rows = [build_survey_row(employee, **fields) for fields in invalid_fields]

    response = IntegrationClient(client, hq_admin).deliver_rows(*rows, build_survey_row(hq_admin))

    assert [item["error"] is None for item in response.json["items"]] == [False] * 5 + [True]
