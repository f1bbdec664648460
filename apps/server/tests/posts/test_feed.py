import pytest

from tests.support.clients import count_statements, get_ids
from tests.support.factories import create_manager, create_post
from tests.support.posts import get_feed


def test_pages_list_each_post_once_newest_first(client, employee, store):
    post_ids = [str(create_post(store, employee).id) for _ in range(4)]

    first_page = get_feed(client, employee, store, limit=2).json
    last_page = get_feed(client, employee, store, limit=2, cursor=first_page["nextCursor"]).json

    assert get_ids(first_page["items"] + last_page["items"]) == post_ids[::-1]
    assert last_page["nextCursor"] is None


def test_tag_filter_lists_only_posts_with_that_tag(client, employee, store):
    create_post(store, employee, tag_names=["Menu"])
    safety_post = create_post(store, employee, tag_names=["Safety"])
    (tag_id,) = get_feed(client, employee, store).json["items"][0]["tagIds"]

    posts = get_feed(client, employee, store, tagId=tag_id).json["items"]

    assert get_ids(posts) == [str(safety_post.id)]


def test_hq_admin_cannot_read_a_store_feed(client, hq_admin, store):
    assert get_feed(client, hq_admin, store).status_code == 404


@pytest.mark.parametrize(("limit", "expected_status"), [(100, 200), (101, 422)])
def test_page_size_is_limited_to_100(client, employee, store, limit, expected_status):
    assert get_feed(client, employee, store, limit=limit).status_code == expected_status


def test_malformed_cursor_is_refused(client, employee, store):
    assert get_feed(client, employee, store, cursor="棚卸").json["field"] == "cursor"


def test_statement_count_does_not_grow_with_page_size(client, manager, store):
    for index in range(20):
        create_post(store, create_manager(store), requires_confirm=True, tag_names=[f"Tag {index}"])
    url = f"/groups/{store.id}/posts"

    small_page_count = count_statements(client, f"{url}?limit=1", manager)
    large_page_count = count_statements(client, f"{url}?limit=20", manager)

    assert large_page_count == small_page_count
