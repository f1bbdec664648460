"""The last moment at which each credential is valid, and the length of a display name."""

from datetime import timedelta

import pytest

from tests.support.clients import build_auth_headers, create_tokens
from tests.support.factories import create_employee, create_invite
from tests.support.sign_in import EMAIL, request_code, sign_up, verify_code

pytestmark = pytest.mark.usefixtures("frozen_clock")


def test_code_is_valid_for_ten_minutes(client, mailer, store, time_machine):
    create_employee(store, email=EMAIL)
    code = request_code(client, mailer)
    time_machine.shift(timedelta(minutes=10, seconds=-1))

    assert verify_code(client, code).status_code == 200


def test_access_token_is_valid_for_fifteen_minutes(client, employee, time_machine):
    headers = build_auth_headers(employee)
    time_machine.shift(timedelta(minutes=15, seconds=-1))

    assert client.get("/me", headers=headers).status_code == 200


def test_refresh_token_is_valid_for_ninety_days(client, employee, time_machine):
    body = {"refreshToken": create_tokens(employee).refresh_token}
    time_machine.shift(timedelta(days=90, seconds=-1))

    assert client.post("/auth/refresh", json=body).status_code == 200


def test_invite_is_valid_for_seven_days(client, mailer, store, time_machine):
    invite = create_invite(store)
    time_machine.shift(timedelta(days=7, seconds=-1))

    assert sign_up(client, mailer, invite.code).status_code == 200


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (1, 200), (40, 200), (41, 422)])
def test_display_name_length_limit(client, mailer, store, length, expected_status):
    response = sign_up(client, mailer, create_invite(store).code, "🍙" * length)

    assert response.status_code == expected_status
