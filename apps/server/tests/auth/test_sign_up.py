from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.clients import build_bearer_headers, connect_socket
from tests.support.factories import create_invite, update_record
from tests.support.sign_in import EMAIL, request_code, verify_code


@pytest.fixture
def invite(store):
    return create_invite(store, code="K7QM4XPD")


@pytest.fixture
def code(client, mailer):
    return request_code(client, mailer)


def submit_invite(client, code, invite_code, email=EMAIL):
    return verify_code(client, code, email, inviteCode=invite_code, displayName="Hana Mori")


def test_invite_places_the_user_in_its_store(client, code, invite, store):
    tokens = submit_invite(client, code, invite.code).json

    profile = client.get("/me", headers=build_bearer_headers(tokens["accessToken"])).json

    assert (profile["homeStoreId"], profile["role"]) == (str(store.id), "employee")


def test_unknown_address_needs_an_invite(client, code):
    assert verify_code(client, code).json["code"] == "invite_required"


def test_new_user_needs_a_display_name(client, code, invite):
    assert verify_code(client, code, inviteCode=invite.code).json["field"] == "displayName"


@pytest.mark.parametrize("wrong_invite_code", [None, "WRONG234"])
def test_missing_or_mistyped_invite_keeps_the_code_usable(client, code, invite, wrong_invite_code):
    submit_invite(client, code, wrong_invite_code)

    assert submit_invite(client, code, invite.code).status_code == 200


@pytest.mark.parametrize("typed_code", ["k7qm-4xpd", " K7QM 4XPD\n", "Ｋ７ＱＭ４ＸＰＤ"])
def test_typed_invite_code_is_normalized(client, code, invite, typed_code):
    assert submit_invite(client, code, typed_code).status_code == 200


def test_invite_expires_after_seven_days(client, mailer, invite, time_machine):
    time_machine.move_to(timedelta(days=7))

    response = submit_invite(client, request_code(client, mailer), invite.code)

    assert response.json["code"] == "invite_expired"


def test_invite_to_an_archived_store_is_refused(client, code, invite, store):
    update_record(store, archived=True)

    assert submit_invite(client, code, invite.code).json["code"] == "invite_not_found"


def test_one_of_two_concurrent_users_gets_the_last_use(client, mailer, invite):
    emails = ["first@shop.example", "second@shop.example"]
    codes = {email: request_code(client, mailer, email) for email in emails}

    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            lambda email: submit_invite(client, codes[email], invite.code, email), emails
        )

    assert sorted(response.status_code for response in responses) == [200, 410]


@pytest.mark.usefixtures("frozen_clock")
def test_eleventh_wrong_invite_code_is_rate_limited(client, code):
    status_codes = [submit_invite(client, code, "WRONG234").status_code for _ in range(11)]

    assert status_codes == [404] * 10 + [429]


def test_members_receive_an_event_for_a_new_member(client, code, invite, store, manager):
    socket = connect_socket(manager)

    submit_invite(client, code, invite.code)

    assert socket.get_payloads("group:changed") == [{"groupId": str(store.id)}]
