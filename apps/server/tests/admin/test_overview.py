import pytest

from tests.support.clients import call_api
from tests.support.factories import create_employee, create_invite, create_store
from tests.support.groups import create_free_group, request_help

COUNT_FIELDS = ("memberCount", "inviteCount", "helpRequestCount", "storeCount", "freeGroupCount")


def get_overview(client, user):
    return call_api(client, user, "GET", "/admin/overview").json


@pytest.mark.parametrize(
    ("role", "expected_counts"), [("hq_admin", [4, 2, 1, 2, 1]), ("manager", [2, 1, 0, 1, 0])]
)
def test_counts_cover_what_the_role_administers(
    request, client, hq_admin, manager, employee, store, other_store, role, expected_counts
):
    create_free_group(create_employee(other_store))
    create_invite(store)
    create_invite(other_store)
    request_help(client, employee, other_store)

    overview = get_overview(client, request.getfixturevalue(role))

    assert [overview[field] for field in COUNT_FIELDS] == expected_counts


def test_unstaffed_store_has_neither_members_nor_invites(
    client, hq_admin, hq_group, employee, other_store
):
    create_invite(other_store)
    create_store(hq_group, "Airport")

    assert get_overview(client, hq_admin)["unstaffedStore"]["name"] == "Airport"


def test_employee_has_no_overview(client, employee):
    assert get_overview(client, employee)["code"] == "forbidden"
