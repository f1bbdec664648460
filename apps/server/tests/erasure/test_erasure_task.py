from unittest.mock import patch

import pytest

from kairan.attachments import storage
from kairan.attachments.errors import StorageUnavailableError
from kairan.attachments.service import lock_own_attachments
from kairan.erasure import tasks
from kairan.erasure.tasks import erase_user, resume_open_erasures
from tests.support.clients import build_auth_headers, call_api
from tests.support.erasure import get_deletion_state, request_deletion
from tests.support.files import create_attachment
from tests.support.storage import find_decrypted_columns


def test_request_starts_the_erasure(client, employee):
    request_deletion(client, employee)

    assert get_deletion_state(employee) == "done"


@pytest.mark.parametrize(
    "failing_step",
    [
        "erase_user_from_rooms",
        "redact_mentions",
        "detach_post_files",
        "erase_account",
        "delete_unattached_attachments",
    ],
)
def test_schedule_completes_an_interrupted_erasure(write_user_data, client, employee, failing_step):
    write_user_data()
    with patch.object(tasks, failing_step, side_effect=ConnectionError):
        request_deletion(client, employee)
    assert get_deletion_state(employee) == "open"

    resume_open_erasures()

    assert get_deletion_state(employee) == "done"
    assert find_decrypted_columns("marker") | find_decrypted_columns("Ren Sato") == set()


def test_rerun_changes_nothing_for_colleagues(write_user_data, client, store, manager, employee):
    def fetch_responses():
        paths = ("/rooms", "/notices", f"/groups/{store.id}/posts")
        return [call_api(client, manager, "GET", path).json["items"] for path in paths]

    write_user_data()
    request_deletion(client, employee)
    expected_responses = fetch_responses()

    erase_user(employee.id)

    assert fetch_responses() == expected_responses


@pytest.mark.usefixtures("broker_outage")
def test_failing_erasure_delays_no_other(client, employee, manager):
    create_attachment(employee)
    request_deletion(client, employee)
    request_deletion(client, manager)

    with patch.object(storage, "delete_files", side_effect=StorageUnavailableError):
        resume_open_erasures()

    assert (get_deletion_state(employee), get_deletion_state(manager)) == ("open", "done")


def test_locked_file_keeps_the_request_open(client, employee):
    headers = build_auth_headers(employee)
    lock_own_attachments(employee, [create_attachment(employee).id])

    client.post("/me/deletion-request", headers=headers)

    assert get_deletion_state(employee) == "open"
