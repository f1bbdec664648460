from tests.support.clients import call_api
from tests.support.factories import create_post
from tests.support.posts import delete_post


def list_tag_rows(client, user, group):
    tags = call_api(client, user, "GET", f"/groups/{group.id}/tags").json["items"]
    return [(tag["name"], tag["postCount"], tag["latestPostTitle"]) for tag in tags]


def test_tags_carry_their_count_and_latest_title_most_used_first(client, store, employee):
    create_post(store, employee, title="Oat milk", tag_names=["Deliveries", "Handover"])
    create_post(store, employee, title="Grinder", tag_names=["Handover"])

    assert list_tag_rows(client, employee, store) == [
        ("Handover", 2, "Grinder"),
        ("Deliveries", 1, "Oat milk"),
    ]


def test_deleted_post_leaves_no_count_or_title(client, store, employee):
    post = create_post(store, employee, tag_names=["Handover"])

    delete_post(client, employee, post)

    assert list_tag_rows(client, employee, store) == [("Handover", 0, None)]
