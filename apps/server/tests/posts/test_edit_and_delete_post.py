import pytest

from tests.support.factories import create_employee, create_post
from tests.support.posts import delete_post, edit_post, get_post

DUE_AT = "2030-01-01T17:00:00Z"


@pytest.fixture
def post(store, employee):
    return create_post(store, employee, tag_names=["Menu"])


def test_new_body_marks_the_post_as_edited(client, employee, post):
    edited_post = edit_post(client, employee, post, body="Corrected").json

    assert (edited_post["body"], edited_post["version"]) == ("Corrected", 2)
    assert edited_post["editedAt"] is not None


def test_new_tags_do_not_mark_the_post_as_edited(client, employee, post):
    edited_post = edit_post(client, employee, post, body=post.body, tagNames=["Safety"]).json

    assert [tag["name"] for tag in edited_post["tags"]] == ["Safety"]
    assert edited_post["editedAt"] is None


@pytest.mark.parametrize(
    ("fields", "expected_due_at"), [({}, DUE_AT), ({"confirmDueAt": None}, None)]
)
def test_only_an_explicit_null_removes_the_due_time(
    client, manager, store, fields, expected_due_at
):
    post = create_post(store, manager, requires_confirm=True, confirm_due_at=DUE_AT)

    assert edit_post(client, manager, post, **fields).json["confirmDueAt"] == expected_due_at


def test_manager_cannot_edit_another_authors_post(client, manager, post):
    assert edit_post(client, manager, post, body="Changed").status_code == 403


def test_deleted_post_cannot_be_edited(client, employee, post):
    delete_post(client, employee, post)

    assert edit_post(client, employee, post, body="Back again").json["code"] == "post_removed"


def test_deleted_post_keeps_a_row_without_content(client, employee, post):
    delete_post(client, employee, post)

    row = get_post(client, employee, post).json

    assert (row["deleted"], row["title"], row["body"], row["tags"]) == (True, "", "", [])


def test_manager_deletes_another_authors_post(client, manager, post):
    assert delete_post(client, manager, post).status_code == 204


def test_employee_cannot_delete_another_authors_post(client, store, post):
    assert delete_post(client, create_employee(store), post).status_code == 403


def test_post_of_another_store_is_not_found(client, other_store, post):
    assert delete_post(client, create_employee(other_store), post).status_code == 404
