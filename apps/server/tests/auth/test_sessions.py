from datetime import timedelta

import pytest

from kairan.auth import handshakes
from tests.support.clients import (
    RecordingSocket,
    build_auth_headers,
    build_bearer_headers,
    create_tokens,
)
from tests.support.storage import find_raw_columns


@pytest.fixture
def tokens(employee):
    return create_tokens(employee)


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def sign_out(client, tokens):
    response = client.post("/auth/sign-out", json={"refreshToken": tokens.refresh_token})
    assert response.status_code == 204


def get_profile(client, token):
    return client.get("/me", headers=build_bearer_headers(token))


def test_route_requires_a_token(client):
    assert client.get("/me").status_code == 401


def test_refresh_token_is_not_an_access_token(client, tokens):
    assert get_profile(client, tokens.refresh_token).status_code == 401


def test_access_token_expires_after_fifteen_minutes(client, tokens, time_machine):
    time_machine.move_to(timedelta(minutes=15))

    assert get_profile(client, tokens.access_token).status_code == 401


def test_refresh_returns_a_working_access_token(client, tokens, time_machine):
    time_machine.move_to(timedelta(days=89))

    access_token = refresh_tokens(client, tokens.refresh_token).json["accessToken"]

    assert get_profile(client, access_token).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(client, tokens):
    refresh_tokens(client, tokens.refresh_token)

    assert refresh_tokens(client, tokens.refresh_token).status_code == 200


def test_delayed_duplicate_refresh_keeps_the_successor_valid(client, tokens):
    successor = refresh_tokens(client, tokens.refresh_token).json["refreshToken"]
    refresh_tokens(client, tokens.refresh_token)

    assert refresh_tokens(client, successor).status_code == 200


def test_refresh_token_is_refused_once_its_successor_was_used(client, tokens):
    successor = refresh_tokens(client, tokens.refresh_token).json["refreshToken"]
    refresh_tokens(client, successor)

    assert refresh_tokens(client, tokens.refresh_token).status_code == 401


def test_refresh_token_expires_after_ninety_days(client, tokens, time_machine):
    time_machine.move_to(timedelta(days=90))

    assert refresh_tokens(client, tokens.refresh_token).json["code"] == "session_expired"


def test_sign_out_revokes_the_access_token(client, tokens):
    sign_out(client, tokens)

    assert get_profile(client, tokens.access_token).status_code == 401


def test_sign_out_revokes_the_refresh_token(client, tokens):
    sign_out(client, tokens)

    assert refresh_tokens(client, tokens.refresh_token).json["code"] == "session_revoked"


def test_sign_out_disconnects_the_socket(client, tokens):
    socket = RecordingSocket(tokens.access_token)

    sign_out(client, tokens)

    assert socket.get_payloads("session:revoked") == [{}]
    assert not socket.is_connected()


def test_sign_out_keeps_other_devices_signed_in(client, employee, tokens):
    other_device_headers = build_auth_headers(employee)

    sign_out(client, tokens)

    assert client.get("/me", headers=other_device_headers).status_code == 200


@pytest.mark.parametrize("token", [None, "not-a-token", 42])
def test_socket_without_a_valid_token_is_refused(token):
    assert not RecordingSocket(token).is_connected()


def test_handshake_that_waits_too_long_for_its_turn_is_refused(tokens, monkeypatch):
    monkeypatch.setattr(handshakes, "QUEUE_TIMEOUT_SECONDS", 0)

    with handshakes.acquire_handshake_slot():
        socket = RecordingSocket(tokens.access_token)

    assert not socket.is_connected()


def test_refused_handshake_admits_the_next_one(tokens):
    RecordingSocket("invalid")

    assert RecordingSocket(tokens.access_token).is_connected()


def test_refresh_token_is_not_stored(tokens):
    assert find_raw_columns(tokens.refresh_token) == set()
