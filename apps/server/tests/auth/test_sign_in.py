from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from kairan.auth.models import SignInChallenge
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.core.mail import MailDeliveryError
from tests.support.clients import build_auth_headers, build_bearer_headers
from tests.support.factories import create_employee, create_invite, update_record
from tests.support.sign_in import EMAIL, request_code, sign_up, verify_code

WRONG_CODE = "not-the-code"


@pytest.fixture(autouse=True)
def user(store):
    return create_employee(store, email=EMAIL)


def submit_wrong_codes(client, count, email=EMAIL):
    for _ in range(count):
        assert verify_code(client, WRONG_CODE, email).status_code == 401


def test_correct_code_returns_a_working_access_token(client, mailer):
    tokens = verify_code(client, request_code(client, mailer)).json

    response = client.get("/me", headers=build_bearer_headers(tokens["accessToken"]))

    assert response.json["email"] == EMAIL


def test_code_request_answers_alike_for_known_and_unknown_addresses(client):
    known = client.post("/auth/code", json={"email": EMAIL})
    unknown = client.post("/auth/code", json={"email": "nobody@shop.example"})

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)


@pytest.mark.parametrize("typed_code", ["０４８２１７\n", " 048 217 ", "048-217", "０４８ー２１７"])
def test_typed_code_is_normalized(client, mailer, monkeypatch, typed_code):
    monkeypatch.setattr("secrets.randbelow", lambda _: 48217)
    request_code(client, mailer)

    assert verify_code(client, typed_code).status_code == 200


@pytest.mark.parametrize(
    "typed_email", [" Staff@Shop.example ", "ｓｔａｆｆ＠ｓｈｏｐ．ｅｘａｍｐｌｅ"]
)
def test_typed_address_reaches_the_same_account(client, mailer, user, typed_email):
    response = verify_code(client, request_code(client, mailer), typed_email)

    assert response.json["userId"] == str(user.id)


@pytest.mark.parametrize(
    "email", ["staff", "a@shop.example\nBcc: b@shop.example", "a@b.example, c@d.example"]
)
def test_malformed_address_is_refused(client, email):
    response = client.post("/auth/code", json={"email": email})

    assert (response.status_code, response.json["field"]) == (422, "email")


def test_code_works_once(client, mailer):
    code = request_code(client, mailer)
    verify_code(client, code)

    assert verify_code(client, code).status_code == 401


def test_new_code_replaces_the_previous_code(client, mailer, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(side_effect=[111111, 222222]))
    previous_code = request_code(client, mailer)
    request_code(client, mailer)

    assert verify_code(client, previous_code).status_code == 401


def test_code_expires_after_ten_minutes(client, mailer, time_machine):
    code = request_code(client, mailer)
    time_machine.move_to(timedelta(minutes=10))

    assert verify_code(client, code).status_code == 401


def test_four_failures_do_not_lock_the_address(client, mailer):
    code = request_code(client, mailer)
    submit_wrong_codes(client, 4)

    assert verify_code(client, code).status_code == 200


def test_five_failures_lock_the_address_whatever_its_letter_case(client, mailer):
    code = request_code(client, mailer)
    submit_wrong_codes(client, 3, "Staff@Shop.example")
    submit_wrong_codes(client, 2, "staff@shop.example")

    response = verify_code(client, code)

    assert (response.status_code, response.json["code"]) == (429, "sign_in_locked")


def test_new_code_keeps_the_failure_count(client, mailer):
    submit_wrong_codes(client, 4)
    code = request_code(client, mailer)
    submit_wrong_codes(client, 1)

    assert verify_code(client, code).json["code"] == "sign_in_locked"


def test_lock_ends_after_fifteen_minutes(client, mailer, time_machine):
    submit_wrong_codes(client, 5)
    time_machine.move_to(timedelta(minutes=15))

    assert verify_code(client, request_code(client, mailer)).status_code == 200


def test_lock_signs_nobody_out(client, user):
    headers = build_auth_headers(user)
    submit_wrong_codes(client, 5)

    assert client.get("/me", headers=headers).status_code == 200


def test_deactivated_user_cannot_sign_in(client, mailer, user):
    update_record(user, deactivated_at=get_current_time())

    assert verify_code(client, request_code(client, mailer)).json["code"] == "account_deactivated"


@pytest.mark.usefixtures("frozen_clock")
def test_sixth_code_request_for_an_address_is_refused(client, mailer):
    for _ in range(5):
        request_code(client, mailer)

    response = client.post("/auth/code", json={"email": EMAIL.upper()})

    assert response.status_code == 429
    assert "5 in 15 minutes" in response.json["message"]


def test_mail_failure_asks_the_user_to_retry(client, mailer, monkeypatch):
    monkeypatch.setattr(mailer, "send", Mock(side_effect=MailDeliveryError))

    response = client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")


def test_deactivated_user_cannot_return_with_an_invite(client, mailer, user, other_store):
    update_record(user, deactivated_at=get_current_time())

    response = sign_up(client, mailer, create_invite(other_store).code)

    assert response.json["code"] == "account_deactivated"


def test_code_is_not_stored(client, mailer):
    code = request_code(client, mailer)

    assert code.encode() not in db.session.scalar(select(SignInChallenge.code_hash))
