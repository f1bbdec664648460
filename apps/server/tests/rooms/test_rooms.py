import pytest

from kairan.core.clock import get_current_time
from kairan.rooms.access import lock_room
from kairan.rooms.service import delete_member
from tests.support.clients import (
    build_auth_headers,
    call_api,
    connect_socket,
    count_statements,
    get_ids,
    list_values,
)
from tests.support.concurrency import commit_during_request, send_concurrently
from tests.support.factories import (
    create_employee,
    create_help_membership,
    create_hq_group,
    create_store,
    update_record,
)
from tests.support.rooms import (
    add_members,
    create_message,
    create_room,
    get_room,
    list_messages,
    remove_member,
)


def post_room(client, user, *members, **fields):
    member_ids = [str(member.id) for member in members]
    return call_api(client, user, "POST", "/rooms", memberIds=member_ids, **fields)


def rename_room(client, user, room_id, name):
    return call_api(client, user, "PATCH", f"/rooms/{room_id}", name=name)


def test_one_person_without_a_name_opens_the_existing_room(client, room_id, employee, colleague):
    direct_room_id = create_room(employee, colleague)

    room = post_room(client, colleague, employee, name=" ").json

    assert room["id"] == direct_room_id != room_id
    assert [member["displayName"] for member in room["previewMembers"]] == ["Ren Sato"]


def test_concurrent_requests_open_one_room(client, employee, colleague):
    rooms = send_concurrently(client, employee, "/rooms", memberIds=[colleague.id])

    assert len(set(get_ids(rooms))) == 1


def test_room_needs_another_person(client, employee):
    assert post_room(client, employee, employee).status_code == 422


def test_only_hq_picks_outside_their_groups(client, employee, hq_admin, other_store):
    unrelated_user = create_employee(other_store)

    assert post_room(client, employee, unrelated_user).status_code == 422
    assert post_room(client, hq_admin, unrelated_user).status_code == 201


def test_nobody_picks_from_another_organization(client, hq_admin):
    unrelated_user = create_employee(create_store(create_hq_group()))

    assert post_room(client, hq_admin, unrelated_user).status_code == 422


def test_room_outlives_a_help_membership(client, store, other_store, employee):
    helper = create_employee(other_store)
    membership = create_help_membership(store, helper)
    room_id = create_room(employee, helper)

    update_record(membership, expires_at=get_current_time())

    assert post_room(client, helper, employee).json["id"] == room_id


@pytest.mark.parametrize(("length", "expected_status"), [(60, 201), (61, 422)])
def test_name_length_limit(client, employee, colleague, length, expected_status):
    assert post_room(client, employee, colleague, name="🍙" * length).status_code == expected_status


def test_room_holds_200_members(client, store, employee):
    members = [create_employee(store) for _ in range(200)]

    full_room = post_room(client, employee, *members[:199]).json

    assert len(full_room["memberIds"]) == 200
    assert "200" in post_room(client, employee, *members).json["message"]
    assert "200" in add_members(client, employee, full_room["id"], members[199]).json["message"]


def test_list_is_ordered_by_last_message(client, room_id, employee, non_member):
    newer_room_id = create_room(employee, non_member)

    create_message(room_id, employee)

    assert list_values(client, employee, "/rooms", "id") == [room_id, newer_room_id]


def test_list_statement_count_does_not_grow(client, store, employee, colleague):
    create_message(create_room(employee, colleague), employee)
    expected_count = count_statements(client, "/rooms", employee)

    for _ in range(5):
        create_message(create_room(employee, create_employee(store)), employee)

    assert count_statements(client, "/rooms", employee) == expected_count


def test_changes_add_system_lines_and_reach_members(
    client, room_id, employee, colleague, non_member
):
    listener = connect_socket(colleague)

    rename_room(client, employee, room_id, "Market crew")
    add_members(client, employee, room_id, non_member)
    remove_member(client, employee, room_id, non_member)
    remove_member(client, employee, room_id, employee)

    kinds = [message["kind"] for message in listener.get_payloads("message:new")]
    assert kinds == ["room_renamed", "members_added", "member_removed", "member_left"]
    assert listener.get_payloads("room:updated") == [{"roomId": room_id}] * 4
    assert get_room(client, colleague, room_id)["name"] == "Market crew"


def test_change_without_effect_adds_no_line(client, room_id, employee, colleague, non_member):
    rename_room(client, employee, room_id, "Weekend crew")
    add_members(client, employee, room_id, colleague)
    remove_member(client, employee, room_id, non_member)

    assert list_messages(client, employee, room_id) == []


def test_only_the_creator_manages_the_room(client, room_id, employee, colleague, non_member):
    assert rename_room(client, colleague, room_id, "Mine").status_code == 403
    assert add_members(client, colleague, room_id, non_member).status_code == 403
    assert remove_member(client, colleague, room_id, employee).status_code == 403


def test_longest_standing_member_takes_over(client, non_member, room_id, employee, colleague):
    add_members(client, employee, room_id, non_member)

    remove_member(client, employee, room_id, employee)

    assert get_room(client, non_member, room_id)["createdBy"] == str(colleague.id)


def test_deactivated_creator_is_replaced(client, room_id, employee, colleague, manager):
    call_api(client, manager, "POST", f"/members/{employee.id}/deactivate")

    assert get_room(client, colleague, room_id)["createdBy"] == str(colleague.id)
    assert list_values(client, colleague, f"/rooms/{room_id}/members", "isActive") == [True, False]


@pytest.mark.parametrize("is_creator_first", [True, False])
def test_first_reactivated_member_takes_over(
    client, room_id, employee, colleague, manager, is_creator_first
):
    members = [employee, colleague]
    returning_members = members if is_creator_first else members[::-1]
    for member in members:
        call_api(client, manager, "POST", f"/members/{member.id}/deactivate")

    for member in returning_members:
        call_api(client, manager, "POST", f"/members/{member.id}/reactivate")

    assert get_room(client, employee, room_id)["createdBy"] == str(returning_members[0].id)


def test_room_does_not_pass_to_a_member_who_is_leaving(
    client, room_id, employee, colleague, non_member, manager
):
    add_members(client, employee, room_id, non_member)
    url, headers = f"/members/{employee.id}/deactivate", build_auth_headers(manager)
    delete_member(lock_room(room_id), colleague.id)

    commit_during_request(lambda: client.post(url, headers=headers))

    assert get_room(client, non_member, room_id)["createdBy"] == str(non_member.id)


def test_status_change_reaches_a_member_from_another_group(client, hq_admin, employee):
    create_room(hq_admin, employee)
    listener = connect_socket(hq_admin)

    call_api(client, employee, "PUT", "/me/status", status="private")

    assert listener.get_payloads("user:changed")[0]["user"]["status"] == "private"
