from uuid import uuid4

import pytest

from kairan.notices.models import NoticeType
from tests.support.clients import call_api, get_ids
from tests.support.comments import create_comment
from tests.support.factories import build_post_request, create_employee, create_post
from tests.support.notices import list_notified_ids
from tests.support.posts import delete_post, edit_post, get_post


def get_mentions(client, post, user):
    return get_post(client, user, post).json["mentions"]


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

    response = call_api(client, manager, "GET", f"/posts/{post.id}/comments")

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

    edit_post(client, manager, post, mentionedUserIds=user_ids)

    assert list_notified_ids(NoticeType.MENTION, post) == sorted(user_ids)


@pytest.mark.parametrize(("fields", "expected_count"), [({}, 1), ({"mentionedUserIds": []}, 0)])
def test_edit_replaces_mentions_only_if_it_carries_the_field(
    client, store, manager, employee, fields, expected_count
):
    post = create_post(store, manager, mentionedUserIds=[employee.id])

    response = edit_post(client, manager, post, title="Edited", **fields)

    assert len(response.json["mentions"]) == expected_count


def test_edit_keeps_the_mention_of_a_member_who_left(client, store, manager, employee):
    post = create_post(store, manager, mentionedUserIds=[employee.id])
    call_api(client, manager, "POST", f"/members/{employee.id}/deactivate")

    response = edit_post(client, manager, post, title="Edited", mentionedUserIds=[employee.id])

    assert get_ids(response.json["mentions"]) == [str(employee.id)]


def test_deleted_post_has_no_mentions(client, store, manager, employee):
    post = create_post(store, manager, mentionedUserIds=[employee.id])

    delete_post(client, manager, post)

    assert get_mentions(client, post, employee) == []


@pytest.mark.parametrize(("mention_count", "expected_status"), [(200, 201), (201, 422)])
def test_post_mentions_at_most_200_people(client, store, manager, mention_count, expected_status):
    request = build_post_request(store, mentionedUserIds=[uuid4() for _ in range(mention_count)])

    response = call_api(client, manager, "POST", "/posts", **request)

    assert response.status_code == expected_status
