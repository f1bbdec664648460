from datetime import timedelta

from kairan.core.clock import get_current_time
from tests.support.clients import call_api, count_statements, get_ids
from tests.support.factories import create_employee, create_help_membership, create_manager


def request_members(client, group, user):
    return call_api(client, user, "GET", f"/groups/{group.id}/members")


def test_members_are_sorted_managers_first_then_by_name(client, store, manager, employee):
    create_employee(store, "aiko Mori")

    members = request_members(client, store, employee).json["items"]

    assert [member["displayName"] for member in members] == ["Maya Okafor", "aiko Mori", "Ren Sato"]


def test_helping_manager_is_listed_as_a_helper(client, store, other_store):
    helper = create_manager(other_store)
    create_help_membership(store, helper)

    [member] = request_members(client, store, helper).json["items"]

    assert (member["isManager"], member["membershipKind"], member["homeStoreName"]) == (
        False,
        "help",
        "Old Town",
    )


def test_expired_helper_is_not_listed(client, store, other_store, employee):
    expires_at = get_current_time() - timedelta(seconds=1)
    create_help_membership(store, create_employee(other_store), expires_at=expires_at)

    assert get_ids(request_members(client, store, employee).json["items"]) == [str(employee.id)]


def test_non_member_cannot_list_members(client, other_store, employee):
    assert request_members(client, other_store, employee).status_code == 404


def test_statement_count_does_not_grow_with_the_group(client, store, employee):
    url = f"/groups/{store.id}/members"
    expected_count = count_statements(client, url, employee)
    for _ in range(5):
        create_employee(store)

    assert count_statements(client, url, employee) == expected_count
