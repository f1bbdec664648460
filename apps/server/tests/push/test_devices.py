from datetime import timedelta

import pytest
import time_machine

from kairan.core.clock import get_current_time
from tests.support.clients import build_auth_headers, build_bearer_headers, create_tokens
from tests.support.push import MENTION_PUSH, register_device


def test_each_signed_in_device_receives_the_push(client, gateway, gateway_sender, employee):
    register_device(client, build_auth_headers(employee), "phone")
    register_device(client, build_auth_headers(employee), "tablet")

    gateway_sender.send(employee.id, MENTION_PUSH)

    assert sorted(gateway.get_tokens()) == ["phone", "tablet"]


def test_new_token_replaces_the_token_of_its_session(client, gateway, gateway_sender, employee):
    headers = build_auth_headers(employee)
    register_device(client, headers, "old")
    register_device(client, headers, "new")

    gateway_sender.send(employee.id, MENTION_PUSH)

    assert gateway.get_tokens() == ["new"]


def test_previous_user_of_a_device_loses_its_token(
    client, gateway, gateway_sender, employee, manager
):
    register_device(client, build_auth_headers(employee), "shared")
    register_device(client, build_auth_headers(manager), "shared")

    gateway_sender.send(employee.id, MENTION_PUSH)

    assert gateway.get_tokens() == []


def test_sign_out_revokes_the_registration(client, gateway, gateway_sender, employee):
    tokens = create_tokens(employee)
    register_device(client, build_bearer_headers(tokens.access_token))
    client.post("/auth/sign-out", json={"refreshToken": tokens.refresh_token})

    gateway_sender.send(employee.id, MENTION_PUSH)

    assert gateway.get_tokens() == []


def test_expired_session_receives_no_push(client, gateway, gateway_sender, employee):
    register_device(client, build_auth_headers(employee))

    with time_machine.travel(get_current_time() + timedelta(days=91)):
        gateway_sender.send(employee.id, MENTION_PUSH)

    assert gateway.get_tokens() == []


@pytest.mark.parametrize(
    ("token", "expected_status"),
    [("a" * 1024, 204), ("a" * 1025, 422), ("", 422), ("a\x00", 422)],
    ids=["longest", "too long", "empty", "NUL"],
)
def test_token_is_validated(client, employee, token, expected_status):
    response = register_device(client, build_auth_headers(employee), token)

    assert response.status_code == expected_status
