from datetime import UTC, datetime

import pytest
import time_machine

from kairan.groups.models import MembershipState
from tests.support.clients import call_api, connect_socket
from tests.support.factories import create_employee, create_help_membership

END_TIME = "2027-03-01T18:00:00Z"


@pytest.fixture(autouse=True)
def clock_at_noon():
    with time_machine.travel(datetime(2027, 3, 1, 12, tzinfo=UTC), tick=False):
        yield


def set_status(client, user, status="private", **fields):
    body = {"status": status, **fields}
    return call_api(client, user, "PUT", "/me/status", **body)


def get_changed_statuses(socket):
    return [payload["user"]["status"] for payload in socket.get_payloads("user:changed")]


def test_private_time_has_the_chosen_end(client, employee):
    user = set_status(client, employee, statusUntil="2027-03-01T19:00:00+01:00").json

    assert (user["status"], user["statusUntil"]) == ("private", END_TIME)


def test_private_time_without_an_end_clears_the_earlier_end(client, employee):
    set_status(client, employee, statusUntil=END_TIME)

    user = set_status(client, employee).json

    assert (user["status"], user["statusUntil"]) == ("private", None)


def test_working_ignores_an_end_time(client, employee):
    set_status(client, employee)

    user = set_status(client, employee, "working", statusUntil="2020-01-01T00:00:00Z").json

    assert (user["status"], user["statusUntil"]) == ("working", None)


@pytest.mark.parametrize(
    ("status_until", "expected_status"),
    [("2027-03-01T12:00:01Z", 200), ("2027-03-01T12:00:00Z", 422), ("2027-03-01T18:00:00", 422)],
)
def test_end_time_must_be_in_the_future_and_have_a_zone(
    client, employee, status_until, expected_status
):
    assert set_status(client, employee, statusUntil=status_until).status_code == expected_status


def test_change_reaches_a_colleague(client, employee, manager):
    socket = connect_socket(manager)

    set_status(client, employee)

    assert get_changed_statuses(socket) == ["private"]


def test_event_holds_no_address(client, employee, manager):
    socket = connect_socket(manager)

    set_status(client, employee)

    assert "email" not in socket.get_payloads("user:changed")[0]["user"]


def test_change_does_not_reach_an_unrelated_store(client, employee, other_store):
    socket = connect_socket(create_employee(other_store))

    set_status(client, employee)

    assert get_changed_statuses(socket) == []


def test_change_reaches_a_former_help_store(client, employee, other_store):
    create_help_membership(other_store, employee, state=MembershipState.ENDED)
    socket = connect_socket(create_employee(other_store))

    set_status(client, employee)

    assert get_changed_statuses(socket) == ["private"]


def test_change_of_an_hq_admin_reaches_every_store(client, hq_admin, employee):
    socket = connect_socket(employee)

    set_status(client, hq_admin)

    assert get_changed_statuses(socket) == ["private"]
