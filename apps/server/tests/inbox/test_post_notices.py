from tests.support.broadcasts import create_broadcast, get_copy
from tests.support.clients import call_api, connect_socket, list_values
from tests.support.comments import build_comment_request, create_comment
from tests.support.factories import create_help_membership, create_post
from tests.support.posts import delete_post


def mark_post_notices_read(client, user, post_id):
    call_api(client, user, "POST", f"/posts/{post_id}/notices/read")


def test_notices_of_the_post_and_its_comments_are_read(client, store, manager, employee):
    post = create_post(store, manager, mentionedUserIds=[employee.id])
    create_comment(post, manager, mentionedUserIds=[employee.id])

    mark_post_notices_read(client, employee, post.id)

    assert list_values(client, employee, "/notices", "read") == [True, True]


def test_notice_of_another_post_stays_unread(client, store, manager, employee):
    create_post(store, manager, requiresConfirm=True)

    mark_post_notices_read(client, employee, create_post(store, manager).id)

    assert list_values(client, employee, "/notices", "read") == [False]


def test_any_copy_reads_the_notice_of_a_broadcast(client, hq_admin, other_store, employee):
    create_help_membership(other_store, employee)
    create_broadcast(hq_admin)

    mark_post_notices_read(client, employee, get_copy(client, employee, other_store)["id"])

    assert list_values(client, employee, "/notices", "read") == [True]


def test_notice_of_a_deleted_post_is_read(client, store, manager, employee):
    post = create_post(store, manager, requiresConfirm=True)

    delete_post(client, manager, post)

    assert list_values(client, employee, "/notices", "read") == [True]


def test_deleting_a_broadcast_reads_the_comment_notices_of_every_copy(
    client, hq_admin, store, other_store, employee
):
    create_help_membership(other_store, employee)
    create_broadcast(hq_admin)
    urls = [f"/posts/{get_copy(client, employee, group)['id']}" for group in (store, other_store)]
    for url in urls:
        call_api(client, employee, "POST", f"{url}/comments", **build_comment_request())

    call_api(client, hq_admin, "DELETE", urls[0])

    assert list_values(client, hq_admin, "/notices", "read") == [True, True]


def test_deleting_a_post_refreshes_the_unread_count(client, store, manager, employee):
    post = create_post(store, manager, requiresConfirm=True)
    socket = connect_socket(employee)

    delete_post(client, manager, post)

    assert socket.get_payloads("notice:read") == [{}]


def test_broadcast_notice_follows_a_transfer(client, hq_admin, other_store, employee):
    create_broadcast(hq_admin)

    call_api(client, hq_admin, "PATCH", f"/members/{employee.id}", homeStoreId=other_store.id)

    [source] = list_values(client, employee, "/notices", "source")
    assert source["postId"] == get_copy(client, employee, other_store)["id"]
