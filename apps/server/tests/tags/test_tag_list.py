from tests.support.clients import build_auth_headers
from tests.support.factories import create_post


def list_tag_rows(client, user, group):
    tags = client.get(f"/groups/{group.id}/tags", headers=build_auth_headers(user)).json["items"]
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

    client.delete(f"/posts/{post.id}", headers=build_auth_headers(employee))

    assert list_tag_rows(client, employee, store) == [("Handover", 0, None)]
