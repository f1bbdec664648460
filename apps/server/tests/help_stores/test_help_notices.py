from datetime import timedelta

import pytest
import time_machine

from kairan.core.clock import get_current_time
from kairan.notices.schemas import NoticesReadEvent
from kairan.users.models import Role
from tests.support.clients import call_api, connect_socket, list_values
from tests.support.factories import create_manager, update_record
from tests.support.groups import request_help


@pytest.fixture
def host_manager(other_store):
    return create_manager(other_store)


@pytest.fixture
def request_path(client, employee, host_manager, other_store):
    return f"/help-memberships/{request_help(client, employee, other_store).json['id']}"


def list_statuses(client, user):
    return [source["status"] for source in list_values(client, user, "/notices", "source")]


def test_request_notice_is_pending(client, host_manager, request_path):
    assert list_statuses(client, host_manager) == ["pending"]


@pytest.mark.parametrize(
    ("actions", "expected_status"),
    [(["approve"], "active"), (["decline"], "declined"), (["approve", "end"], "ended")],
)
def test_decision_notice_follows_the_membership(
    client, employee, host_manager, request_path, actions, expected_status
):
    for action in actions:
        call_api(client, host_manager, "POST", f"{request_path}/{action}")

    assert list_statuses(client, employee) == [expected_status]


def test_notice_of_an_expired_membership_is_ended(client, employee, host_manager, request_path):
    call_api(client, host_manager, "POST", f"{request_path}/approve")

    with time_machine.travel(get_current_time() + timedelta(days=8)):
        assert list_statuses(client, employee) == ["ended"]


def test_decision_marks_the_request_read_for_other_approvers(
    client, hq_admin, host_manager, request_path
):
    socket = connect_socket(host_manager)

    call_api(client, hq_admin, "POST", f"{request_path}/approve")

    assert list_values(client, host_manager, "/notices", "read") == [True]
    assert socket.get_payloads(NoticesReadEvent.event_name) == [{}]


def test_demoted_manager_loses_the_source(client, host_manager, request_path):
    update_record(host_manager, role=Role.EMPLOYEE)

    assert list_values(client, host_manager, "/notices", "source") == [None]
