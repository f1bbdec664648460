from uuid import uuid4

import pytest

from kairan.notices.models import NoticeType
from kairan.posts.service import delete_post
from tests.support.clients import build_auth_headers, get_ids
from tests.support.comments import create_comment, list_notified_ids
from tests.support.factories import build_post_request, create_employee, create_post


def get_mentions(client, post, user):
    return client.get(f"/posts/{post.id}", headers=build_auth_headers(user)).json["mentions"]


def edit_post(client, post, user, **fields):
    return client.patch(f"/posts/{post.id}", json=fields, headers=build_auth_headers(user))


def test_only_the_second_of_two_members_with_one_name_is_notified(store, manager):
    create_employee(store, "Ren Sato")
    second_member = create_employee(store, "Ren Sato")

    post = create_post(store, manager, body="@Ren Sato", mentionedUserIds=[second_member.id])

    assert list_notified_ids(NoticeType.MENTION, post) == [second_member.id]


def test_post_lists_each_mention_once_in_request_order(client, store, manager):
    member_ids = [str(create_employee(store).id) for _ in range(4)][::-1]

    post = create_post(store, manager, mentionedUserIds=member_ids * 2)

    assert get_ids(get_mentions(client, post, manager)) == member_ids


def test_comment_lists_its_mentions(client, store, manager, employee):
    post = create_post(store, manager)
    create_comment(post, manager, mentionedUserIds=[employee.id])

    response = client.get(f"/posts/{post.id}/comments", headers=build_auth_headers(manager))

    expected_mentions = [{"id": str(employee.id), "displayName": "Ren Sato"}]
    assert response.json["items"][0]["mentions"] == expected_mentions


def test_user_without_read_access_is_not_mentioned(client, store, other_store, manager):
    user_ids = [create_employee(other_store).id, uuid4()]

    post = create_post(store, manager, mentionedUserIds=user_ids)
    comment = create_comment(post, manager, mentionedUserIds=user_ids)

    assert get_mentions(client, post, manager) == []
    assert list_notified_ids(NoticeType.MENTION, post) == []
    assert list_notified_ids(NoticeType.MENTION, comment) == []


def test_edit_notifies_only_the_newly_mentioned(client, store, manager, employee):
    post = create_post(store, manager, mentionedUserIds=[employee.id])
    user_ids = [employee.id, create_employee(store).id]

    edit_post(client, post, manager, mentionedUserIds=user_ids)

    assert list_notified_ids(NoticeType.MENTION, post) == sorted(user_ids)


@pytest.mark.parametrize(("fields", "expected_count"), [({}, 1), ({"mentionedUserIds": []}, 0)])
def test_edit_replaces_mentions_only_if_it_carries_the_field(
    client, store, manager, employee, fields, expected_count
):
    post = create_post(store, manager, mentionedUserIds=[employee.id])

    response = edit_post(client, post, manager, title="Edited", **fields)

    assert len(response.json["mentions"]) == expected_count


def test_deleted_post_has_no_mentions(client, store, manager, employee):
    post = create_post(store, manager, mentionedUserIds=[employee.id])

    delete_post(manager, post)

    assert get_mentions(client, post, employee) == []


@pytest.mark.parametrize(("mention_count", "expected_status"), [(200, 201), (201, 422)])
def test_mention_limit(client, store, manager, mention_count, expected_status):
    request = build_post_request(store, mentionedUserIds=[uuid4() for _ in range(mention_count)])

    response = client.post("/posts", json=request, headers=build_auth_headers(manager))

    assert response.status_code == expected_status
