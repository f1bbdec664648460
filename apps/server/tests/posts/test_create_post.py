from unittest.mock import Mock

import pytest
from sqlalchemy import event, select

from kairan.core.database import db
from kairan.events.server import socketio
from kairan.notices.models import Notice
from kairan.posts.models import Tag
from kairan.users.models import Role
from tests.support.clients import build_auth_headers, call_api, connect_socket, get_ids
from tests.support.concurrency import commit_during_request, send_concurrently
from tests.support.factories import (
    build_post_request,
    create_employee,
    create_help_membership,
    create_post,
    update_record,
)
from tests.support.groups import create_free_group
from tests.support.posts import list_feed, submit_post


def test_response_has_the_trimmed_text_and_the_author(client, employee, store):
    post = submit_post(client, employee, store, title="  Low on lids\n").json

    assert (post["title"], post["author"]["displayName"]) == ("Low on lids", "Ren Sato")


def test_concurrent_requests_with_one_client_id_create_one_post(client, employee, store):
    posts = send_concurrently(client, employee, "/posts", **build_post_request(store))

    assert len(set(get_ids(posts))) == 1


def test_client_id_is_scoped_to_its_author(client, employee, manager, store):
    first_post = submit_post(client, employee, store, clientId="1").json
    second_post = submit_post(client, manager, store, clientId="1").json

    assert first_post["id"] != second_post["id"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "🍙" * 100),
        ("body", "あ" * 5000),
        ("tagNames", ["🍙" * 20]),
        ("tagNames", list("abcde")),
    ],
    ids=["title", "body", "tag name", "tag count"],
)
def test_value_at_its_limit_is_accepted(client, employee, store, field, value):
    assert submit_post(client, employee, store, **{field: value}).status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("title", " \u3000 ", "Title can't be empty."),
        ("title", "x" * 101, "Title can be at most 100 characters."),
        ("body", "a\x00b", "Body contains a character that can't be used."),
        ("body", "x" * 5001, "Body can be at most 5,000 characters."),
        ("tagNames", ["🍙" * 21], "Tag names can be at most 20 characters."),
        ("tagNames", list("abcdef"), "Tag names: choose at most 5."),
        ("confirmDueAt", "2027-01-09T17:00:00", "Confirm due at needs a time zone."),
    ],
    ids=["blank title", "long title", "NUL", "long body", "long tag", "six tags", "naive time"],
)
def test_invalid_value_is_refused_by_field(client, employee, store, field, value, expected_message):
    response = submit_post(client, employee, store, **{field: value})

    assert response.status_code == 422
    assert (response.json["field"], response.json["message"]) == (field, expected_message)


def test_non_member_cannot_post(client, employee, other_store):
    assert submit_post(client, employee, other_store).status_code == 404


def test_employee_cannot_require_confirmation(client, employee, store):
    assert submit_post(client, employee, store, requiresConfirm=True).status_code == 403


def test_manager_cannot_require_confirmation_in_a_help_store(client, manager, other_store):
    create_help_membership(other_store, manager)

    assert submit_post(client, manager, other_store, requiresConfirm=True).status_code == 403


def test_required_confirmation_notifies_every_other_member(client, manager, employee, store):
    submit_post(client, manager, store, requiresConfirm=True)

    notices = db.session.execute(select(Notice.user_id, Notice.type)).all()
    assert notices == [(employee.id, "confirm_request")]


def test_tags_keep_their_order(client, employee, store):
    post = submit_post(client, employee, store, tagNames=["Safety", "Menu"]).json

    assert [tag["name"] for tag in post["tags"]] == ["Safety", "Menu"]


def test_tag_names_that_differ_in_width_or_case_are_one_tag(client, employee, store):
    create_post(store, employee, tag_names=["POS", "pos"])
    create_post(store, employee, tag_names=["ＰＯＳ"])

    tags = call_api(client, employee, "GET", f"/groups/{store.id}/tags").json["items"]

    assert [(tag["name"], tag["postCount"]) for tag in tags] == [("POS", 2)]


def test_members_receive_the_post_event(client, manager, employee, store):
    socket = connect_socket(employee)

    post = submit_post(client, manager, store).json

    assert socket.get_payloads("post:changed") == [{"postId": post["id"], "groupId": str(store.id)}]


def test_other_stores_receive_no_post_event(client, manager, store, other_store):
    socket = connect_socket(create_employee(other_store))

    submit_post(client, manager, store)

    assert socket.get_payloads("post:changed") == []


def test_failed_publish_does_not_fail_the_write(client, employee, store, monkeypatch):
    monkeypatch.setattr(socketio, "emit", Mock(side_effect=ConnectionError))

    assert submit_post(client, employee, store).status_code == 201


def test_manager_requires_confirmation_in_a_free_group(client, manager, employee):
    group = create_free_group(employee, manager)

    assert submit_post(client, manager, group, requiresConfirm=True).status_code == 201


def test_refused_confirmation_request_leaves_no_post(client, employee, store):
    submit_post(client, employee, store, requiresConfirm=True)

    assert list_feed(client, employee, store) == []


def test_archived_group_refuses_a_post(client, employee, store):
    update_record(store, archived=True)

    assert submit_post(client, employee, store).status_code == 404


def test_resend_succeeds_after_a_demotion(client, manager, store):
    post = create_post(store, manager, clientId="resent", requiresConfirm=True)
    update_record(manager, role=Role.EMPLOYEE)

    response = submit_post(client, manager, store, clientId="resent", requiresConfirm=True)

    assert response.json.get("id") == str(post.id)


def test_post_is_published_while_its_tag_is_deleted(client, employee, store):
    create_post(store, employee, tagNames=["Menu"])
    body, headers = build_post_request(store, tagNames=["Menu"]), build_auth_headers(employee)
    # As in `DELETE /tags/{id}`: the request finds the locked tag, which is then deleted.
    tag = db.session.scalars(select(Tag).with_for_update()).one()
    event.listen(db.session(), "before_commit", lambda session: session.delete(tag), once=True)

    response = commit_during_request(lambda: client.post("/posts", json=body, headers=headers))

    assert response.status_code == 201
