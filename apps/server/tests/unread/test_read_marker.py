from kairan.unread import queries
from tests.support.clients import call_api
from tests.support.factories import create_employee, create_help_membership, create_post
from tests.support.posts import delete_post


def get_unread_count(client, user, group):
    items = call_api(client, user, "GET", "/me/group-counts").json["items"]
    return next(item["unreadCount"] for item in items if item["groupId"] == str(group.id))


def mark_read(client, user, post):
    return call_api(client, user, "POST", f"/posts/{post.id}/read")


def test_posts_after_the_marker_are_unread(client, store, manager, employee):
    _, seen_post, _ = (create_post(store, manager) for _ in range(3))

    mark_read(client, employee, seen_post)

    assert get_unread_count(client, employee, store) == 1


def test_marker_does_not_move_back(client, store, manager, employee):
    older_post, newer_post = (create_post(store, manager) for _ in range(2))
    mark_read(client, employee, newer_post)

    mark_read(client, employee, older_post)

    assert get_unread_count(client, employee, store) == 0


def test_marker_applies_to_one_group(client, store, other_store, manager, employee):
    create_help_membership(other_store, employee)
    create_post(other_store, create_employee(other_store))

    mark_read(client, employee, create_post(store, manager))

    assert get_unread_count(client, employee, other_store) == 1


def test_marker_applies_to_one_member(client, store, manager, employee):
    colleague = create_employee(store)

    mark_read(client, employee, create_post(store, manager))

    assert get_unread_count(client, colleague, store) == 1


def test_own_post_is_not_unread(client, store, employee):
    create_post(store, employee)

    assert get_unread_count(client, employee, store) == 0


def test_deleted_post_is_not_unread(client, store, manager, employee):
    post = create_post(store, manager)

    delete_post(client, manager, post)

    assert get_unread_count(client, employee, store) == 0


def test_posts_from_before_joining_are_not_unread(client, store, manager):
    create_post(store, manager)

    assert get_unread_count(client, create_employee(store), store) == 0


def test_count_stops_at_its_maximum(client, store, manager, employee):
    for _ in range(queries.MAX_UNREAD_COUNT + 1):
        create_post(store, manager)

    assert get_unread_count(client, employee, store) == queries.MAX_UNREAD_COUNT


def test_post_of_another_group_cannot_be_marked(client, other_store, employee):
    post = create_post(other_store, create_employee(other_store))

    assert mark_read(client, employee, post).status_code == 404
