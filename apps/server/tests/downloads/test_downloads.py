from datetime import timedelta

import pytest

from kairan.attachments.storage import get_file_path
from kairan.core.clock import get_current_time
from tests.support.factories import (
    create_employee,
    create_help_membership,
    create_hq_admin,
    create_hq_group,
    create_post,
    update_record,
)
from tests.support.files import PDF, build_image, create_attachment, download_file

for_file_and_thumbnail = pytest.mark.parametrize("suffix", ["", "/thumbnail"])


@pytest.fixture
def photo(employee):
    return create_attachment(employee, build_image(), "shelf.jpg")


@for_file_and_thumbnail
def test_download_requires_a_token(client, photo, suffix):
    assert client.get(f"/attachments/{photo.id}{suffix}").status_code == 401


@for_file_and_thumbnail
def test_only_the_owner_reads_an_unattached_file(client, employee, manager, photo, suffix):
    assert download_file(client, employee, photo.id, suffix).status_code == 200
    assert download_file(client, manager, photo.id, suffix).status_code == 404


@for_file_and_thumbnail
def test_only_members_read_the_file_of_a_post(
    client, store, other_store, employee, manager, photo, suffix
):
    create_post(store, employee, attachmentIds=[photo.id])

    assert download_file(client, manager, photo.id, suffix).status_code == 200
    assert download_file(client, create_employee(other_store), photo.id, suffix).status_code == 404


def test_owner_loses_the_file_with_the_post(client, other_store, employee, photo):
    now = get_current_time()
    membership = create_help_membership(other_store, employee, expires_at=now + timedelta(days=1))
    create_post(other_store, employee, attachmentIds=[photo.id])

    update_record(membership, expires_at=now)

    assert download_file(client, employee, photo.id).status_code == 404


def test_only_the_organization_reads_an_avatar(client, employee, hq_admin, photo):
    update_record(employee, avatar_key=str(photo.id))

    assert download_file(client, hq_admin, photo.id).status_code == 200
    assert download_file(client, create_hq_admin(create_hq_group()), photo.id).status_code == 404


def test_document_of_several_chunks_is_served_whole(client, employee):
    content = PDF + bytes(range(256)) * 4000
    attachment = create_attachment(employee, content)

    response = download_file(client, employee, attachment.id)

    assert (response.data, response.content_length) == (content, len(content))


def test_document_has_no_thumbnail(client, employee):
    attachment = create_attachment(employee)

    assert download_file(client, employee, attachment.id, "/thumbnail").status_code == 404


def test_missing_file_gives_a_clear_error(client, employee, photo):
    get_file_path(photo.storage_key).unlink()

    response = download_file(client, employee, photo.id)

    assert (response.status_code, response.json["code"]) == (503, "storage_unavailable")
