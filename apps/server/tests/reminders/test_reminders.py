from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from kairan.confirmations.service import create_confirmation
from kairan.core.clock import get_current_time
from kairan.notices.models import NoticeType
from kairan.posts.models import Post
from kairan.reminders.schemas import SendRemindersRequest
from kairan.reminders.service import send_reminders
from kairan.users.models import UserStatus
from tests.support.clients import call_api, connect_socket, count_statements
from tests.support.concurrency import send_concurrently
from tests.support.factories import (
    create_employee,
    create_help_membership,
    create_manager,
    create_post,
    update_record,
)
from tests.support.notices import list_notified_ids

REMINDER_TIME = datetime(2030, 1, 7, 8, 30, tzinfo=UTC)


@pytest.fixture
def post(store, manager):
    return create_post(store, manager, requiresConfirm=True)


def request_reminders(client, post, user, **fields):
    return call_api(client, user, "POST", f"/posts/{post.id}/reminders", **fields)


def list_reminded_ids(post):
    return list_notified_ids(NoticeType.REMINDER, post)


def test_only_pending_members_are_reminded(client, store, other_store, post, manager, employee):
    create_confirmation(create_employee(store), post, None)
    create_help_membership(store, create_employee(other_store), expires_at=get_current_time())

    response = request_reminders(client, post, manager)

    assert response.json == {"remindedCount": 1}
    assert list_reminded_ids(post) == [employee.id]


def test_pending_sender_is_not_reminded(client, store, post):
    assert request_reminders(client, post, create_manager(store)).json == {"remindedCount": 0}


def test_user_id_reminds_one_member(client, store, post, manager, employee):
    create_employee(store)

    request_reminders(client, post, manager, userId=employee.id)

    assert list_reminded_ids(post) == [employee.id]


@pytest.mark.parametrize(("skips_private_time", "expected_count"), [(True, 0), (False, 1)])
def test_private_time_is_skipped_on_request(
    client, post, manager, employee, skips_private_time, expected_count
):
    update_record(employee, status=UserStatus.PRIVATE)

    response = request_reminders(client, post, manager, skipPrivateTime=skips_private_time)

    assert response.json["remindedCount"] == expected_count


def test_private_time_that_ended_is_not_skipped(client, post, manager, employee):
    update_record(employee, status=UserStatus.PRIVATE, status_until=get_current_time())

    request_reminders(client, post, manager, skipPrivateTime=True)

    assert list_reminded_ids(post) == [employee.id]


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(3599, 1), (3600, 2)])
def test_member_is_reminded_at_most_once_an_hour(
    client, post, manager, employee, elapsed_seconds, expected_count
):
    with time_machine.travel(REMINDER_TIME, tick=False) as clock:
        request_reminders(client, post, manager)
        clock.shift(timedelta(seconds=elapsed_seconds))
        request_reminders(client, post, manager)

    assert list_reminded_ids(post) == [employee.id] * expected_count


def test_concurrent_requests_remind_once(client, post, manager, employee):
    results = send_concurrently(client, manager, f"/posts/{post.id}/reminders")

    assert sorted(result["remindedCount"] for result in results) == [0, 0, 0, 1]


def test_confirmation_list_carries_the_reminder_times(client, post, manager, employee):
    with time_machine.travel(REMINDER_TIME, tick=False):
        request_reminders(client, post, manager)

    response = call_api(client, manager, "GET", f"/posts/{post.id}/confirmations")

    [member] = response.json["pendingMembers"]
    assert response.json["lastRemindedAt"] == member["remindedAt"] == "2030-01-07T08:30:00Z"
    assert member["nextReminderAt"] == "2030-01-07T09:30:00Z"


def test_confirmation_list_statement_count_is_independent_of_reminders(
    client, store, post, manager
):
    url = f"/posts/{post.id}/confirmations"
    expected_count = count_statements(client, url, manager)

    for _ in range(10):
        create_employee(store)
    request_reminders(client, post, manager)

    assert count_statements(client, url, manager) == expected_count


def test_reminder_event_reaches_managers_only(client, store, post, manager, employee):
    manager_socket = connect_socket(create_manager(store))
    employee_socket = connect_socket(employee)

    request_reminders(client, post, manager)

    assert manager_socket.get_payloads("reminder:sent") == [{"postId": str(post.id)}]
    assert employee_socket.get_payloads("reminder:sent") == []


def test_only_group_managers_send_reminders(client, store, other_store, post, employee):
    helping_manager = create_manager(other_store)
    create_help_membership(store, helping_manager)

    assert request_reminders(client, post, employee).status_code == 403
    assert request_reminders(client, post, helping_manager).status_code == 403
    assert request_reminders(client, post, create_manager(other_store)).status_code == 404


def test_post_without_confirmation_refuses_reminders(client, store, manager):
    assert request_reminders(client, create_post(store, manager), manager).status_code == 409


def test_member_pending_on_several_posts_gets_one_notice(
    store, other_store, post, employee, hq_admin
):
    other_post = create_post(other_store, create_manager(other_store), requiresConfirm=True)
    helper = create_employee(other_store)
    create_help_membership(store, helper)

    send_reminders(hq_admin, select(Post.id), SendRemindersRequest())

    reminded_ids = list_reminded_ids(post) + list_reminded_ids(other_post)
    assert sorted(reminded_ids) == sorted([employee.id, helper.id])


def test_members_of_an_archived_group_are_not_reminded(store, post, employee, hq_admin):
    update_record(store, archived=True)

    assert send_reminders(hq_admin, [post.id], SendRemindersRequest()) == 0
