from datetime import timedelta

import pytest
import time_machine

from kairan.core.clock import get_current_time
from tests.support.clients import call_api, get_ids, list_values
from tests.support.concurrency import send_concurrently
from tests.support.factories import create_hq_group, create_manager, create_store, update_record
from tests.support.groups import (
    create_free_group,
    format_time_from_now,
    list_group_names,
    request_help,
)
from tests.support.notices import list_notified_ids
from tests.support.sign_in import sign_up


def test_request_waits_without_access(client, employee, other_store):
    request_help(client, employee, other_store)

    assert list_values(client, employee, "/me/help-memberships", "state") == ["pending"]
    assert list_group_names(client, employee) == ["Harbor Street"]


def test_code_is_normalized(client, employee, other_store):
    update_record(other_store, help_code="K7QM4XPD")

    response = request_help(client, employee, other_store, code=" ｋ７qm-4xpd\n")

    assert response.json["groupName"] == "Old Town"


def test_request_notifies_the_host_managers(client, employee, manager, hq_admin, other_store):
    host_manager = create_manager(other_store)

    request_help(client, employee, other_store)

    assert list_notified_ids("help_request") == [host_manager.id]


def test_store_without_a_manager_notifies_headquarters(client, employee, hq_admin, other_store):
    request_help(client, employee, other_store)

    assert list_notified_ids("help_request") == [hq_admin.id]


def test_concurrent_requests_make_one_membership_and_notice(
    client, employee, hq_admin, other_store
):
    body = {"code": other_store.help_code, "expiresAt": format_time_from_now(days=1)}

    memberships = send_concurrently(client, employee, "/help-memberships", **body)

    assert (len(set(get_ids(memberships))), list_notified_ids("help_request")) == (1, [hq_admin.id])


def test_unanswered_request_lapses_at_its_proposed_end(client, employee, other_store):
    request_help(client, employee, other_store)

    with time_machine.travel(get_current_time() + timedelta(days=8)):
        assert list_values(client, employee, "/me/help-memberships", "id") == []


@pytest.mark.parametrize(
    ("duration", "expected_status"),
    [({"days": 30}, 201), ({"days": 30, "minutes": 1}, 422), ({"minutes": -1}, 422)],
)
@pytest.mark.usefixtures("frozen_clock")
def test_proposed_end_limit(client, employee, other_store, duration, expected_status):
    expires_at = format_time_from_now(**duration)

    response = request_help(client, employee, other_store, expiresAt=expires_at)

    assert response.status_code == expected_status


def test_home_store_is_refused(client, employee, store):
    response = request_help(client, employee, store)

    assert response.json["message"] == "You're already in Harbor Street."


def test_only_open_stores_of_the_organization_match(client, employee, hq_admin, hq_group):
    groups = [
        hq_group,
        create_free_group(hq_admin),
        update_record(create_store(hq_group), archived=True),
        create_store(create_hq_group()),
    ]

    error_codes = {request_help(client, employee, group).json["code"] for group in groups}

    assert error_codes == {"help_code_not_found"}


@pytest.mark.parametrize(("wrong_code_count", "expected_status"), [(9, 201), (10, 429)])
@pytest.mark.usefixtures("frozen_clock")
def test_wrong_code_limit(client, employee, other_store, wrong_code_count, expected_status):
    for _ in range(wrong_code_count):
        request_help(client, employee, other_store, code="WRONG")

    assert request_help(client, employee, other_store).status_code == expected_status


def test_help_code_cannot_create_an_account(client, mailer, store):
    response = sign_up(client, mailer, store.help_code)

    assert response.json["code"] == "invite_not_found"


def test_replaced_code_stops_working(client, employee, hq_admin, other_store):
    previous_code = other_store.help_code

    call_api(client, hq_admin, "POST", f"/groups/{other_store.id}/help-code")

    assert request_help(client, employee, other_store, code=previous_code).status_code == 404


def test_employee_cannot_replace_the_code(client, employee, store):
    assert call_api(client, employee, "POST", f"/groups/{store.id}/help-code").status_code == 403


def test_headquarters_has_no_code_to_replace(client, hq_admin, hq_group):
    assert call_api(client, hq_admin, "POST", f"/groups/{hq_group.id}/help-code").status_code == 422
