import pytest

from tests.support.clients import call_api, connect_socket, list_values
from tests.support.factories import create_hq_group, create_post, create_store, update_record
from tests.support.groups import create_free_group, list_group_names


def update_group(client, user, group, **body):
    return call_api(client, user, "PATCH", f"/groups/{group.id}", **body)


def test_store_cannot_be_created_with_members(client, hq_admin, employee):
    body = {"type": "store", "name": "Airport", "memberIds": [employee.id]}

    assert call_api(client, hq_admin, "POST", "/groups", **body).json["field"] == "memberIds"


def test_manager_renames_their_store(client, manager, store):
    update_group(client, manager, store, name=" Harbor ")

    assert list_group_names(client, manager) == ["Harbor"]


@pytest.mark.parametrize(("length", "expected_status"), [(60, 200), (61, 422)])
def test_name_length_limit(client, manager, store, length, expected_status):
    assert update_group(client, manager, store, name="🍙" * length).status_code == expected_status


def test_employee_cannot_rename_their_store(client, employee, store):
    assert update_group(client, employee, store, name="Harbor").status_code == 403


@pytest.mark.parametrize("body", [{"name": "Runners"}, {"archived": True}])
def test_owner_changes_their_free_group(client, employee, body):
    response = update_group(client, employee, create_free_group(employee), **body)

    assert response.json.items() >= body.items()


def test_manager_cannot_archive_their_store(client, manager, store):
    assert update_group(client, manager, store, archived=True).status_code == 403


def test_headquarters_cannot_be_archived(client, hq_admin, hq_group):
    assert update_group(client, hq_admin, hq_group, archived=True).status_code == 403


def test_archived_store_leaves_the_switcher_of_an_open_app(client, hq_admin, employee, store):
    socket = connect_socket(employee)

    update_group(client, hq_admin, store, archived=True)

    assert socket.get_payloads("group:changed") == [{"groupId": str(store.id)}]
    assert list_group_names(client, employee) == []


def test_archived_store_refuses_a_new_name(client, hq_admin, store):
    update_record(store, archived=True)

    assert update_group(client, hq_admin, store, name="Harbor").json["code"] == "group_archived"


def test_restored_store_has_its_members_and_posts(client, hq_admin, employee, store):
    post = create_post(store, employee)
    update_group(client, hq_admin, store, archived=True)

    update_group(client, hq_admin, store, archived=False)

    assert list_values(client, employee, f"/groups/{store.id}/posts", "id") == [str(post.id)]


def test_only_administrators_see_the_help_code(client, hq_admin, manager, employee, store):
    help_codes = [
        call_api(client, user, "GET", f"/groups/{store.id}").json["helpCode"]
        for user in (hq_admin, manager, employee)
    ]

    assert help_codes == [store.help_code, store.help_code, None]


def test_hq_admin_lists_own_stores_with_archived_ones_last(client, hq_admin, store, other_store):
    create_store(create_hq_group())
    update_record(store, archived=True)

    names = list_values(client, hq_admin, "/admin/groups?type=store", "name")

    assert names == ["Old Town", "Harbor Street"]


@pytest.mark.parametrize("query", ["searchText=town", "archived=true"])
def test_group_is_found_by_name_or_archived_state(client, hq_admin, store, other_store, query):
    update_record(other_store, archived=True)

    assert list_values(client, hq_admin, f"/admin/groups?{query}", "name") == ["Old Town"]


def test_store_without_a_manager_is_marked(client, hq_admin, manager, other_store):
    assert list_values(client, hq_admin, "/admin/groups?type=store", "hasManager") == [True, False]


def test_manager_lists_only_the_groups_they_manage(client, manager, employee, other_store):
    create_free_group(employee)

    assert list_values(client, manager, "/admin/groups", "name") == ["Harbor Street"]
