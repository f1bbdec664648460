"""What the request itself does, before the erasure task runs."""

import pytest

from kairan.erasure.tasks import resume_open_erasures
from tests.support.clients import (
    build_bearer_headers,
    call_api,
    connect_socket,
    create_tokens,
    list_values,
)
from tests.support.erasure import get_deletion_state, request_deletion
from tests.support.factories import create_hq_admin, create_invite
from tests.support.rooms import create_message, create_room
from tests.support.sign_in import sign_up

pytestmark = pytest.mark.usefixtures("broker_outage")


def test_request_is_accepted(client, employee):
    response = request_deletion(client, employee)

    assert response.status_code == 202
    assert (response.json["userId"], response.json["state"]) == (str(employee.id), "open")


def test_tokens_of_another_device_are_refused(client, employee):
    tokens = create_tokens(employee)

    request_deletion(client, employee)

    assert client.get("/me", headers=build_bearer_headers(tokens.access_token)).status_code == 401
    response = client.post("/auth/refresh", json={"refreshToken": tokens.refresh_token})
    assert (response.status_code, response.json["code"]) == (401, "session_revoked")


def test_connected_device_is_signed_out_and_receives_no_message(client, employee, manager):
    room_id, socket = create_room(manager, employee), connect_socket(employee)

    request_deletion(client, employee)
    create_message(room_id, manager)

    assert socket.get_payloads("session:revoked") == [{}]
    assert socket.get_payloads("message:new") == []
    assert not socket.is_connected()


def test_erasure_does_not_affect_a_new_account_with_the_same_address(
    client, mailer, store, employee
):
    email = employee.email
    request_deletion(client, employee)

    tokens = sign_up(client, mailer, create_invite(store).code, employee.display_name, email).json
    resume_open_erasures()

    profile = client.get("/me", headers=build_bearer_headers(tokens["accessToken"])).json
    assert profile["id"] != str(employee.id)
    assert (profile["email"], profile["displayName"]) == (email, "Ren Sato")


@pytest.mark.parametrize(
    "path", ["/members", "/members?state=deactivated", "/people", "/groups/{store.id}/members"]
)
def test_former_member_is_not_listed_for_their_manager(client, store, manager, employee, path):
    request_deletion(client, employee)

    assert str(employee.id) not in list_values(client, manager, path.format(store=store), "id")


def test_former_member_is_not_listed_as_deactivated_for_hq(client, hq_admin, employee):
    request_deletion(client, employee)

    assert list_values(client, hq_admin, "/members?state=deactivated", "id") == []


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/reactivate")])
def test_former_member_cannot_be_administered(client, hq_admin, employee, method, suffix):
    request_deletion(client, employee)

    assert call_api(client, hq_admin, method, f"/members/{employee.id}{suffix}").status_code == 404


def test_last_hq_admin_is_refused_and_loses_nothing(client, hq_admin):
    headers = build_bearer_headers(create_tokens(hq_admin).access_token)

    response = request_deletion(client, hq_admin)

    assert (response.status_code, response.json["code"]) == (409, "last_hq_admin")
    assert client.get("/me", headers=headers).json["email"] == hq_admin.email
    assert get_deletion_state(hq_admin) is None


def test_only_one_of_two_hq_admins_can_be_erased(client, hq_group, hq_admin):
    other_admin = create_hq_admin(hq_group)

    statuses = [request_deletion(client, admin).status_code for admin in (hq_admin, other_admin)]

    assert statuses == [202, 409]
