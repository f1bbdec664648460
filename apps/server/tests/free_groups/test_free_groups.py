from uuid import uuid4

import pytest

from kairan.core.clock import get_current_time
from tests.support.clients import call_api, connect_socket
from tests.support.factories import create_employee, create_hq_group, create_store, update_record
from tests.support.groups import create_free_group, list_group_names


@pytest.fixture
def member(other_store):
    return create_employee(other_store, "Jonas Lind")


@pytest.fixture
def group(employee, member):
    return create_free_group(employee, member)


def request_group(client, user, member_ids):
    body = {"type": "free", "name": "Running club", "memberIds": member_ids}
    return call_api(client, user, "POST", "/groups", **body)


def add_member(client, user, group, member):
    return call_api(client, user, "POST", f"/groups/{group.id}/members", memberIds=[member.id])


def remove_member(client, user, group, member):
    return call_api(client, user, "DELETE", f"/groups/{group.id}/members/{member.id}")


def get_details(client, user, group):
    return call_api(client, user, "GET", f"/groups/{group.id}").json


def test_employee_creates_a_group_with_people_from_any_store(client, employee, member):
    request_group(client, employee, [member.id, member.id, employee.id])

    assert list_group_names(client, member) == ["Old Town", "Running club"]


def test_members_must_be_active_users_of_the_organization(client, employee, member):
    update_record(member, deactivated_at=get_current_time())
    user_ids = [member.id, create_employee(create_store(create_hq_group())).id, uuid4()]

    fields = {request_group(client, employee, [user_id]).json["field"] for user_id in user_ids}

    assert fields == {"memberIds"}
    assert list_group_names(client, employee) == ["Harbor Street"]


@pytest.mark.parametrize(("id_count", "expected_status"), [(200, 201), (201, 422)])
def test_member_limit_of_one_request(client, employee, member, id_count, expected_status):
    assert request_group(client, employee, [member.id] * id_count).status_code == expected_status


def test_owner_adds_a_member_who_left(client, employee, member, group):
    remove_member(client, member, group, member)

    add_member(client, employee, group, member)

    assert "Running club" in list_group_names(client, member)


def test_member_cannot_add_people(client, member, manager, group):
    assert add_member(client, member, group, manager).status_code == 403


def test_member_cannot_remove_another(client, employee, member, group):
    assert remove_member(client, member, group, employee).status_code == 403


def test_removed_member_receives_an_event(client, employee, member, group):
    socket = connect_socket(member)

    remove_member(client, employee, group, member)

    assert socket.get_payloads("group:changed") == [{"groupId": str(group.id)}]


def test_removed_member_loses_the_group(client, employee, member, group):
    remove_member(client, employee, group, member)

    assert list_group_names(client, member) == ["Old Town"]


def test_manager_in_the_group_removes_a_member(client, employee, manager, member):
    group = create_free_group(employee, manager, member)

    assert remove_member(client, manager, group, member).status_code == 204


def test_manager_outside_the_group_cannot_see_it(client, manager, member, group):
    assert remove_member(client, manager, group, member).status_code == 404


def test_hq_admin_outside_the_group_removes_a_member(client, hq_admin, member, group):
    assert remove_member(client, hq_admin, group, member).status_code == 204


def test_longest_standing_member_takes_over(client, employee, manager, member, group):
    add_member(client, employee, group, manager)

    remove_member(client, employee, group, employee)

    assert get_details(client, member, group)["ownerId"] == str(member.id)


def test_group_is_archived_when_its_last_member_leaves(client, employee, hq_admin):
    group = create_free_group(employee)

    remove_member(client, employee, group, employee)

    assert get_details(client, hq_admin, group)["archived"] is True


def test_home_store_cannot_be_left(client, employee, store):
    assert remove_member(client, employee, store, employee).status_code == 403


def test_archived_group_refuses_new_members(client, hq_admin, manager, group):
    update_record(group, archived=True)

    assert add_member(client, hq_admin, group, manager).json["code"] == "group_archived"
