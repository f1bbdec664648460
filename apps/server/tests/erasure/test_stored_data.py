import logging

from kairan.core.database import db
from kairan.erasure.tasks import erase_user
from tests.support.clients import call_api
from tests.support.erasure import request_deletion
from tests.support.factories import build_post_request, create_post
from tests.support.files import create_attachment
from tests.support.storage import find_decrypted_columns, find_raw_columns, list_media_files


def test_content_is_encrypted_in_the_database(write_user_data, store, employee):
    write_user_data()
    create_post(store, employee, title="marker", body="marker")

    assert find_raw_columns("marker") == set()
    assert find_decrypted_columns("marker") == {
        "attachments.file_name",
        "comments.text",
        "external_links.summary_json",
        "external_links.survey_answer_url",
        "messages.text",
        "posts.body",
        "posts.search_text",
        "posts.title",
        "rooms.name",
        "users.email",
    }


def test_display_name_is_plaintext_only_in_the_user_row(write_user_data):
    write_user_data()

    assert find_raw_columns("Ren Sato") == {
        "users.display_name",
        "users.previous_names",
        "users.search_name",
    }


def test_content_is_encrypted_in_the_media_directory(write_user_data):
    previous_files = list_media_files()

    write_user_data()

    new_files = list_media_files() - previous_files
    assert len(new_files) == 5
    assert not [path for path in new_files if b"marker" in path.name.encode() + path.read_bytes()]


def test_logs_hold_no_content(write_user_data, client, store, employee, caplog):
    caplog.set_level(logging.DEBUG)

    write_user_data()
    call_api(client, employee, "POST", "/posts", **build_post_request(store, body="marker"))
    request_deletion(client, employee)

    assert erase_user.name in caplog.text
    assert not [text for text in ("marker", "Ren Sato", "device-token") if text in caplog.text]


def test_erasure_leaves_no_personal_data_in_any_table(write_user_data, client, employee):
    write_user_data()
    values = ("marker", "Ren Sato", "device-token", employee.email_hash)
    assert all(find_decrypted_columns(value) for value in values)

    request_deletion(client, employee)

    assert [column for value in values for column in find_decrypted_columns(value)] == []


def test_only_anonymous_rows_refer_to_an_erased_user(write_user_data, client, employee):
    write_user_data()

    request_deletion(client, employee)

    assert find_decrypted_columns(employee.id) == {
        "comments.author_id",
        "comments.mentioned_user_ids",
        "deletion_requests.user_id",
        "messages.mentioned_user_ids",
        "messages.sender_id",
        "posts.author_id",
        "posts.mentioned_user_ids",
        "rooms.created_by",
        "users.id",
    }


def test_user_data_covers_every_foreign_key_to_users(write_user_data, employee):
    """Fails for a new table until `write_user_data` fills it, so that the tests above cover it."""
    write_user_data()

    referring_columns = {
        str(foreign_key.parent)
        for table in db.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "users.id"
    }
    assert referring_columns - find_decrypted_columns(employee.id) == {"deletion_requests.user_id"}


def test_erasure_deletes_only_the_files_of_the_user(write_user_data, client, employee, manager):
    create_attachment(manager)
    previous_files = list_media_files()
    write_user_data()

    request_deletion(client, employee)

    assert list_media_files() == previous_files
