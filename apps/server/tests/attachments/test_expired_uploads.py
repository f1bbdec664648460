from datetime import timedelta

import pytest
from sqlalchemy import select

from kairan.attachments.models import Attachment
from kairan.attachments.storage import get_file_path
from kairan.attachments.tasks import delete_expired_uploads
from kairan.core.clock import get_current_time
from kairan.core.database import db
from tests.support.factories import create_post, update_record
from tests.support.files import build_image, create_attachment


def create_old_photo(owner, age=timedelta(days=30)):
    photo = create_attachment(owner, build_image())
    return update_record(photo, created_at=get_current_time() - age)


def list_attachment_ids():
    return db.session.scalars(select(Attachment.id)).all()


@pytest.mark.parametrize(("offset_minutes", "expected_count"), [(-1, 1), (1, 0)])
@pytest.mark.usefixtures("frozen_clock")
def test_unattached_file_is_deleted_after_7_days(employee, offset_minutes, expected_count):
    create_old_photo(employee, timedelta(days=7, minutes=offset_minutes))

    delete_expired_uploads()

    assert len(list_attachment_ids()) == expected_count


def test_file_and_thumbnail_are_deleted_from_disk(employee):
    path = get_file_path(create_old_photo(employee).storage_key)

    delete_expired_uploads()

    assert list(path.parent.glob(f"{path.name}*")) == []


def test_file_of_a_post_is_kept(store, employee):
    photo = create_old_photo(employee)
    create_post(store, employee, attachmentIds=[photo.id])

    delete_expired_uploads()

    assert list_attachment_ids() == [photo.id]


def test_avatar_is_kept(employee):
    photo = create_old_photo(employee)
    update_record(employee, avatar_key=str(photo.id))

    delete_expired_uploads()

    assert list_attachment_ids() == [photo.id]
