from tests.support.clients import call_api
from tests.support.factories import create_help_membership, create_post


def test_unconfirmed_posts_are_counted_for_each_group(
    client, manager, employee, store, other_store
):
    create_help_membership(other_store, employee)
    create_post(store, manager, requires_confirm=True)
    create_post(store, manager)

    items = call_api(client, employee, "GET", "/me/group-counts").json["items"]

    counts = {item["groupId"]: item["unconfirmedCount"] for item in items}
    assert counts == {str(store.id): 1, str(other_store.id): 0}
