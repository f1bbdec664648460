import pytest

from kairan.attachments.storage import get_file_path
from tests.support.clients import build_auth_headers, count_statements, get_ids
from tests.support.factories import create_post
from tests.support.files import create_attachment, download_file
from tests.support.posts import delete_post, edit_post, submit_post


def create_attachment_ids(owner, count):
    return [str(create_attachment(owner).id) for _ in range(count)]


def test_post_lists_its_files_in_the_order_sent(client, store, employee):
    attachment_ids = create_attachment_ids(employee, 3)[::-1]

    post = submit_post(client, employee, store, attachmentIds=attachment_ids).json

    assert post["attachmentIds"] == get_ids(post["attachments"]) == attachment_ids


def test_repeated_id_is_attached_once(client, store, employee):
    attachment_ids = create_attachment_ids(employee, 1)

    post = submit_post(client, employee, store, attachmentIds=attachment_ids * 2).json

    assert post["attachmentIds"] == attachment_ids


@pytest.mark.parametrize(("count", "expected_status"), [(10, 201), (11, 422)])
def test_post_carries_at_most_10_files(client, store, employee, count, expected_status):
    response = submit_post(
        client, employee, store, attachmentIds=create_attachment_ids(employee, count)
    )

    assert response.status_code == expected_status


def test_file_of_another_user_cannot_be_attached(client, store, employee, manager):
    response = submit_post(client, employee, store, attachmentIds=create_attachment_ids(manager, 1))

    assert (response.status_code, response.json["field"]) == (422, "attachmentIds")


def test_replacing_a_file_marks_the_post_as_edited(client, store, employee):
    old_id, new_id = create_attachment_ids(employee, 2)
    post = create_post(store, employee, attachmentIds=[old_id])

    edited_post = edit_post(client, employee, post, attachmentIds=[new_id]).json

    assert (edited_post["attachmentIds"], edited_post["version"]) == ([new_id], 2)


def test_edit_of_the_text_keeps_the_files(client, store, employee):
    attachment_ids = create_attachment_ids(employee, 2)
    post = create_post(store, employee, attachmentIds=attachment_ids)

    edited_post = edit_post(client, employee, post, title="New title").json

    assert edited_post["attachmentIds"] == attachment_ids


def test_file_removed_by_an_edit_is_deleted(client, store, employee):
    attachment = create_attachment(employee)
    post = create_post(store, employee, attachmentIds=[attachment.id])

    edit_post(client, employee, post, attachmentIds=[])

    assert not get_file_path(attachment.storage_key).exists()


def test_removing_one_file_keeps_the_other(client, store, employee, manager):
    removed_id, kept_id = create_attachment_ids(employee, 2)
    post = create_post(store, employee, attachmentIds=[removed_id, kept_id])

    edit_post(client, employee, post, attachmentIds=[kept_id])

    assert download_file(client, manager, kept_id).status_code == 200


def test_files_of_a_deleted_post_are_gone(client, store, employee):
    attachment = create_attachment(employee)
    post = create_post(store, employee, attachmentIds=[attachment.id])
    headers = build_auth_headers(employee)

    client.delete(f"/posts/{post.id}", headers=headers)

    assert client.get(f"/posts/{post.id}", headers=headers).json["attachments"] == []
    assert download_file(client, employee, attachment.id).status_code == 404


def test_shared_file_outlives_one_of_its_posts(client, store, employee, manager):
    attachment = create_attachment(employee)
    post, _ = (create_post(store, employee, attachmentIds=[attachment.id]) for _ in range(2))

    delete_post(client, employee, post)

    assert download_file(client, manager, attachment.id).status_code == 200


def test_feed_statement_count_does_not_grow_with_files(client, store, employee):
    url = f"/groups/{store.id}/posts"
    create_post(store, employee, attachmentIds=create_attachment_ids(employee, 1))
    expected_count = count_statements(client, url, employee)

    for _ in range(3):
        create_post(store, employee, attachmentIds=create_attachment_ids(employee, 3))

    assert count_statements(client, url, employee) == expected_count
