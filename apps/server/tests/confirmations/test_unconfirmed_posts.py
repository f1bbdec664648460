from tests.support.clients import build_auth_headers, call_api, get_ids
from tests.support.factories import create_help_membership, create_manager, create_post
from tests.support.posts import delete_post


def list_unconfirmed_ids(client, user):
    return get_ids(call_api(client, user, "GET", "/me/unconfirmed-posts").json["items"])


def test_post_stays_pinned_after_200_newer_posts(client, manager, employee, store):
    post = create_post(store, manager, requires_confirm=True)
    for _ in range(200):
        create_post(store, manager)

    url = f"/groups/{store.id}/posts?needsConfirmation=true"
    pinned_posts = call_api(client, employee, "GET", url).json["items"]

    assert get_ids(pinned_posts) == [str(post.id)]


def test_posts_of_all_groups_are_listed_soonest_due_first(
    client, manager, employee, store, other_store
):
    create_help_membership(other_store, employee)
    undated = create_post(store, manager, requires_confirm=True)
    later = create_post(store, manager, requires_confirm=True, confirm_due_at="2031-01-01T00:00Z")
    sooner = create_post(
        other_store,
        create_manager(other_store),
        requires_confirm=True,
        confirm_due_at="2030-01-01T00:00Z",
    )

    assert list_unconfirmed_ids(client, employee) == [
        str(sooner.id),
        str(later.id),
        str(undated.id),
    ]


def test_next_page_continues_after_a_post_without_a_due_time(client, manager, employee, store):
    _, second_post = (create_post(store, manager, requires_confirm=True) for _ in range(2))
    headers = build_auth_headers(employee)
    cursor = client.get("/me/unconfirmed-posts?limit=1", headers=headers).json["nextCursor"]

    page = client.get(
        "/me/unconfirmed-posts", query_string={"cursor": cursor}, headers=headers
    ).json

    assert get_ids(page["items"]) == [str(second_post.id)]


def test_post_is_not_listed_for_its_author(client, manager, store):
    create_post(store, manager, requires_confirm=True)

    assert list_unconfirmed_ids(client, manager) == []


def test_deleted_post_is_not_listed(client, manager, employee, store):
    post = create_post(store, manager, requires_confirm=True)
    delete_post(client, manager, post)

    assert list_unconfirmed_ids(client, employee) == []
