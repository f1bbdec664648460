from datetime import UTC, datetime, timedelta
from unittest.mock import DEFAULT, patch
from uuid import uuid4

import pytest
import time_machine
from kombu.exceptions import OperationalError

from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.core.push import PushDeliveryError, PushNotice
from kairan.notices.models import NoticeType
from kairan.notices.service import add_notices, deliver_notices
from kairan.push.models import PendingPush
from kairan.push.tasks import BATCH_SIZE, send_pending_pushes
from kairan.users.models import UserStatus
from tests.support.clients import call_api, record_statements
from tests.support.factories import create_employee, create_post, update_record
from tests.support.push import MENTION_PUSH, get_pushed_types
from tests.support.rooms import create_message, create_room

END_TIME = datetime(2027, 3, 1, 18, 0, tzinfo=UTC)


def notify_user(user, notice_type=NoticeType.MENTION):
    batch = add_notices(notice_type, uuid4(), None, [user.id])
    db.session.commit()
    deliver_notices(batch)


def create_pending_pushes(user, push_count):
    for _ in range(push_count):
        db.session.add(PendingPush(user_ids=[user.id], **MENTION_PUSH._asdict()))
    db.session.commit()


def test_push_holds_a_generic_line_and_identifiers(push_sender, store, manager, employee):
    post = create_post(store, manager, requiresConfirm=True)

    assert push_sender.notices_by_user_id[employee.id] == [
        PushNotice("confirm_request", post.id, "A new post needs your confirmation.")
    ]


@pytest.mark.parametrize("notice_type", NoticeType)
def test_private_time_mutes_all_but_reminders(push_sender, employee, notice_type):
    update_record(employee, status=UserStatus.PRIVATE)

    notify_user(employee, notice_type)

    expected_types = ["reminder"] if notice_type is NoticeType.REMINDER else []
    assert get_pushed_types(push_sender, employee) == expected_types


def test_private_time_mutes_no_colleague(push_sender, store, manager, employee):
    update_record(create_employee(store), status=UserStatus.PRIVATE)

    create_post(store, manager, requiresConfirm=True)

    assert get_pushed_types(push_sender, employee) == ["confirm_request"]


@pytest.mark.parametrize(
    ("minutes_after_end", "expected_status", "expected_types"),
    [(-1, "private", []), (1, "working", ["mention"])],
)
def test_private_time_ends_without_a_background_job(
    client, push_sender, employee, minutes_after_end, expected_status, expected_types
):
    update_record(employee, status=UserStatus.PRIVATE, status_until=END_TIME)

    with time_machine.travel(END_TIME + timedelta(minutes=minutes_after_end), tick=False):
        notify_user(employee)
        status = call_api(client, employee, "GET", "/me").json["status"]

    assert (status, get_pushed_types(push_sender, employee)) == (expected_status, expected_types)


def test_delivered_push_is_not_sent_again(push_sender, employee):
    notify_user(employee)

    send_pending_pushes.delay()

    assert get_pushed_types(push_sender, employee) == ["mention"]


def test_failed_delivery_is_retried(push_sender, employee):
    outcomes = [PushDeliveryError(), PushDeliveryError(), DEFAULT]

    with patch.object(
        push_sender, "send_batch", wraps=push_sender.send_batch, side_effect=outcomes
    ):
        notify_user(employee)

    assert get_pushed_types(push_sender, employee) == ["mention"]


def test_push_that_exhausts_its_retries_is_sent_by_the_next_run(push_sender, employee):
    with patch.object(push_sender, "send_batch", side_effect=PushDeliveryError):
        notify_user(employee)

    send_pending_pushes.delay()

    assert get_pushed_types(push_sender, employee) == ["mention"]


def test_notice_saved_during_a_broker_outage_is_pushed_by_the_next_run(push_sender, employee):
    with patch("celery.Task.apply_async", side_effect=OperationalError):
        notify_user(employee)
    assert get_pushed_types(push_sender, employee) == []

    send_pending_pushes.delay()

    assert get_pushed_types(push_sender, employee) == ["mention"]


@pytest.mark.parametrize(("age_in_minutes", "expected_types"), [(1439, ["mention"]), (1441, [])])
@pytest.mark.usefixtures("frozen_clock")
def test_push_expires_after_a_day(push_sender, employee, age_in_minutes, expected_types):
    create_pending_pushes(employee, 1)

    with time_machine.travel(get_current_time() + timedelta(minutes=age_in_minutes), tick=False):
        send_pending_pushes.delay()

    assert get_pushed_types(push_sender, employee) == expected_types


def test_outbox_is_drained_with_two_statements_for_each_batch(push_sender, employee):
    create_pending_pushes(employee, 3 * BATCH_SIZE)

    with record_statements() as statements:
        send_pending_pushes.delay()

    assert len(get_pushed_types(push_sender, employee)) == 3 * BATCH_SIZE
    assert len(statements) == 3 * 2 + 1


def test_ordinary_post_does_not_push(push_sender, store, manager, employee):
    create_post(store, manager)

    assert get_pushed_types(push_sender, employee) == []


def test_private_time_mutes_messages(push_sender, manager, employee):
    update_record(employee, status=UserStatus.PRIVATE)

    create_message(create_room(manager, employee), manager)

    assert get_pushed_types(push_sender, employee) == []
