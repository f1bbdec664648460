import pytest
from sqlalchemy import select

from kairan.core.database import db
from kairan.posts.models import Comment
from tests.support.clients import (
    call_api,
    connect_socket,
    count_statements,
    get_ids,
)
from tests.support.comments import build_comment_request, create_comment
from tests.support.factories import create_employee, create_manager, create_post
from tests.support.posts import delete_post


def send_comment(client, post, user, **fields):
    request = build_comment_request(**fields)
    return call_api(client, user, "POST", f"/posts/{post.id}/comments", **request)


def list_comments(client, post, user, **query):
    url = f"/posts/{post.id}/comments"
    return call_api(client, user, "GET", url, **query)


def delete_comment(client, comment, user):
    return call_api(client, user, "DELETE", f"/comments/{comment.id}")


def test_comment_is_listed_with_its_author(client, post, manager, employee):
    send_comment(client, post, employee, text="  明日からですか？\n")

    [comment] = list_comments(client, post, manager).json["items"]

    assert comment["text"] == "明日からですか？"
    assert comment["author"]["displayName"] == "Ren Sato"


def test_pages_run_from_newest_to_oldest(client, post, employee):
    oldest, middle, newest = (str(create_comment(post, employee).id) for _ in range(3))

    first_page = list_comments(client, post, employee, limit=2).json
    second_page = list_comments(client, post, employee, cursor=first_page["nextCursor"]).json

    assert get_ids(first_page["items"]) == [newest, middle]
    assert get_ids(second_page["items"]) == [oldest]


def test_repeated_client_id_creates_one_comment(client, post, employee):
    first = send_comment(client, post, employee, clientId="same")
    second = send_comment(client, post, employee, clientId="same")

    assert second.json == first.json
    assert list_comments(client, post, employee).json["items"] == [first.json]


def test_text_of_5000_code_points_is_accepted(client, post, employee):
    assert send_comment(client, post, employee, text="🍙" * 5000).status_code == 201


@pytest.mark.parametrize(
    "comment_text", ["🍙" * 5001, " \u3000\n", "a\x00b"], ids=["too long", "blank", "NUL"]
)
def test_invalid_text_names_the_field(client, post, employee, comment_text):
    response = send_comment(client, post, employee, text=comment_text)

    assert (response.status_code, response.json["field"]) == (422, "text")


def test_feed_counts_the_comments_that_are_not_deleted(client, store, post, employee):
    create_comment(post, employee)
    delete_comment(client, create_comment(post, employee), employee)

    response = call_api(client, employee, "GET", f"/groups/{store.id}/posts")

    assert response.json["items"][0]["commentCount"] == 1


def test_comments_do_not_exist_for_a_non_member(client, post, employee, other_store):
    comment = create_comment(post, employee)
    non_member = create_manager(other_store)

    assert list_comments(client, post, non_member).status_code == 404
    assert send_comment(client, post, non_member).status_code == 404
    assert delete_comment(client, comment, non_member).status_code == 404


@pytest.mark.parametrize("user_fixture", ["employee", "manager"])
def test_commenter_or_manager_deletes_a_comment(client, post, employee, request, user_fixture):
    comment = create_comment(post, employee)

    response = delete_comment(client, comment, request.getfixturevalue(user_fixture))

    assert response.status_code == 204
    assert list_comments(client, post, employee).json["items"] == []


def test_post_author_cannot_delete_the_comment_of_another_member(client, store, employee):
    comment = create_comment(create_post(store, employee), create_employee(store))

    assert delete_comment(client, comment, employee).status_code == 403


def test_resend_does_not_restore_a_deleted_comment(client, post, manager, employee):
    delete_comment(client, create_comment(post, employee, clientId="same"), manager)

    send_comment(client, post, employee, clientId="same")

    assert list_comments(client, post, employee).json["items"] == []


def test_deleting_a_post_erases_its_comments(client, post, manager, employee):
    create_comment(post, employee)

    delete_post(client, manager, post)

    assert list_comments(client, post, employee).json["items"] == []
    assert db.session.scalars(select(Comment.text)).all() == [""]


def test_deleted_post_refuses_a_comment(client, post, manager, employee):
    delete_post(client, manager, post)

    response = send_comment(client, post, employee)

    assert (response.status_code, response.json["message"]) == (410, "This post was removed")


def test_only_members_receive_comment_events(client, post, manager, employee, other_store):
    member_socket = connect_socket(manager)
    non_member_socket = connect_socket(create_employee(other_store))

    delete_comment(client, create_comment(post, employee), employee)

    assert member_socket.get_payloads("comment:changed") == [{"postId": str(post.id)}] * 2
    assert non_member_socket.get_payloads("comment:changed") == []


def test_statement_count_is_independent_of_comment_count(client, store, post, employee):
    url = f"/posts/{post.id}/comments"
    create_comment(post, employee)
    expected_count = count_statements(client, url, employee)

    for _ in range(10):
        create_comment(post, create_employee(store), mentionedUserIds=[employee.id])

    assert count_statements(client, url, employee) == expected_count
