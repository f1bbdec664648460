import pytest

from tests.support.broadcasts import create_broadcast
from tests.support.clients import call_api, list_values
from tests.support.factories import create_help_membership, create_post


@pytest.fixture
def helper(store, other_employee):
    create_help_membership(store, other_employee)
    return other_employee


def test_helper_is_asked_to_confirm_only_the_home_copy(client, hq_admin, other_store, helper):
    create_broadcast(hq_admin, requires_confirm=True)

    assert list_values(client, helper, "/me/unconfirmed-posts", "groupId") == [str(other_store.id)]


def test_copy_in_the_help_store_alone_is_listed(client, hq_admin, store, helper):
    create_broadcast(hq_admin, requires_confirm=True, store_ids=[store.id])

    assert list_values(client, helper, "/me/unconfirmed-posts", "groupId") == [str(store.id)]


def test_help_store_counts_its_copy_as_a_duplicate(
    client, hq_admin, store, other_store, manager, helper
):
    create_broadcast(hq_admin, requires_confirm=True)
    create_post(store, manager, requiresConfirm=True)

    items = call_api(client, helper, "GET", "/me/group-counts").json["items"]

    counts = {item["groupId"]: (item["unconfirmedCount"], item["duplicateCount"]) for item in items}
    assert counts == {str(other_store.id): (1, 0), str(store.id): (2, 1)}
