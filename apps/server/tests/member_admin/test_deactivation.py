import pytest

from tests.support.clients import build_auth_headers, call_api, connect_socket, list_values
from tests.support.factories import (
    create_employee,
    create_help_membership,
    create_hq_admin,
    create_invite,
    create_manager,
    create_post,
)
from tests.support.groups import create_free_group, list_group_names
from tests.support.posts import get_post
from tests.support.rooms import create_room
from tests.support.sign_in import EMAIL, request_code, sign_up, verify_code


def send_action(client, user, member, action):
    return call_api(client, user, "POST", f"/members/{member.id}/{action}")


def test_deactivation_revokes_tokens_and_sockets(client, manager, employee):
    headers, socket = build_auth_headers(employee), connect_socket(employee)

    send_action(client, manager, employee, "deactivate")

    assert client.get("/me", headers=headers).status_code == 401
    assert not socket.is_connected()


def test_deactivated_member_is_not_counted(client, manager, employee):
    send_action(client, manager, employee, "deactivate")

    assert list_values(client, manager, "/groups", "memberCount") == [1]


def test_deactivated_member_keeps_their_name_on_posts(client, manager, employee, store):
    post = create_post(store, employee)

    send_action(client, manager, employee, "deactivate")

    author = get_post(client, manager, post).json["author"]
    assert author["displayName"] == "Ren Sato"


def test_deactivation_revokes_the_invites_of_the_member(client, mailer, hq_admin, manager, store):
    invite = create_invite(store, created_by=manager.id)

    send_action(client, hq_admin, manager, "deactivate")

    assert sign_up(client, mailer, invite.code).status_code == 410


def test_deactivated_owner_passes_on_their_free_group(client, manager, employee):
    group = create_free_group(employee, manager)

    send_action(client, manager, employee, "deactivate")

    details = call_api(client, manager, "GET", f"/groups/{group.id}").json
    assert details["ownerId"] == str(manager.id)


@pytest.mark.parametrize("action", ["deactivate", "reactivate"])
def test_manager_has_no_authority_over_another_manager(client, manager, store, action):
    assert send_action(client, manager, create_manager(store), action).status_code == 403


def test_manager_has_no_authority_in_a_help_store(client, manager, other_store):
    create_help_membership(other_store, manager)

    response = send_action(client, manager, create_employee(other_store), "deactivate")

    assert response.status_code == 403


def test_last_active_hq_admin_cannot_be_deactivated(client, hq_admin, hq_group):
    send_action(client, hq_admin, create_hq_admin(hq_group), "deactivate")

    assert send_action(client, hq_admin, hq_admin, "deactivate").json["code"] == "last_hq_admin"


def test_reactivated_member_signs_in(client, mailer, manager, store):
    member = create_employee(store, email=EMAIL)
    send_action(client, manager, member, "deactivate")

    send_action(client, manager, member, "reactivate")

    assert verify_code(client, request_code(client, mailer)).status_code == 200


def test_reactivation_restores_only_the_home_store(client, manager, employee, other_store):
    create_help_membership(other_store, employee)
    create_free_group(manager, employee)
    send_action(client, manager, employee, "deactivate")

    send_action(client, manager, employee, "reactivate")

    assert list_group_names(client, employee) == ["Harbor Street"]


def test_room_members_learn_of_the_new_creator(client, manager, employee):
    room_id = create_room(employee, manager)
    socket = connect_socket(manager)

    send_action(client, manager, employee, "deactivate")

    assert socket.get_payloads("room:updated") == [{"roomId": str(room_id)}]
