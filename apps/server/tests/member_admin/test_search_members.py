import pytest

from kairan.core.clock import get_current_time
from tests.support.clients import call_api, count_statements, list_values
from tests.support.factories import (
    create_employee,
    create_help_membership,
    create_hq_group,
    create_store,
    update_record,
)


def find_names(client, user, query=""):
    return list_values(client, user, f"/members?{query}", "displayName")


def test_hq_admin_lists_the_whole_organization(client, hq_admin, manager, other_store):
    create_employee(other_store, "Jonas Lind")
    create_employee(create_store(create_hq_group()))

    assert find_names(client, hq_admin) == ["Grace Kim", "Jonas Lind", "Maya Okafor"]


def test_manager_lists_home_members_without_helpers(client, manager, employee, store, other_store):
    create_help_membership(store, create_employee(other_store, "Jonas Lind"))

    assert find_names(client, manager) == ["Maya Okafor", "Ren Sato"]


def test_employee_cannot_list_members(client, employee):
    assert call_api(client, employee, "GET", "/members").status_code == 403


@pytest.mark.parametrize(
    "query",
    ["searchText=lucia", "searchText=old town", "searchText=LV@Shop.example", "role=employee"],
)
def test_member_is_found_by_name_store_address_or_role(
    client, hq_admin, manager, other_store, query
):
    create_employee(other_store, "Lucía Vega", "lv@shop.example")

    assert find_names(client, hq_admin, query) == ["Lucía Vega"]


def test_home_store_filter_omits_other_groups(client, hq_admin, employee, store):
    assert find_names(client, hq_admin, f"homeStoreId={store.id}") == ["Ren Sato"]


def test_deactivated_members_are_listed_apart(client, manager, employee):
    update_record(employee, deactivated_at=get_current_time())

    assert find_names(client, manager) == ["Maya Okafor"]
    assert find_names(client, manager, "state=deactivated") == ["Ren Sato"]


def test_home_manager_sees_the_address(client, manager, store):
    member = create_employee(store, email="ren@shop.example")

    response = call_api(client, manager, "GET", f"/members/{member.id}")

    assert response.json["email"] == "ren@shop.example"


def test_colleague_cannot_see_the_address(client, manager, employee):
    assert call_api(client, employee, "GET", f"/members/{manager.id}").status_code == 403


def test_host_manager_cannot_see_the_address_of_a_helper(client, manager, store, other_store):
    helper = create_employee(other_store)
    create_help_membership(store, helper)

    assert call_api(client, manager, "GET", f"/members/{helper.id}").status_code == 404


def test_statement_count_is_independent_of_the_member_count(client, hq_admin, store):
    expected_count = count_statements(client, "/members", hq_admin)
    for _ in range(5):
        create_employee(store)

    assert count_statements(client, "/members", hq_admin) == expected_count
