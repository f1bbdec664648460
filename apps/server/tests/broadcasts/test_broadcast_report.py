import csv
from datetime import timedelta

import pytest
import time_machine

from kairan.core.clock import get_current_time
from tests.support.broadcasts import confirm_copy, create_broadcast, get_copy
from tests.support.clients import build_auth_headers, call_api, count_statements, get_ids
from tests.support.factories import (
    create_help_membership,
    create_hq_admin,
    create_hq_group,
    create_store,
    update_record,
)
from tests.support.notices import list_notices


@pytest.fixture
def broadcast_id(hq_admin, manager, employee, other_employee):
    return create_broadcast(hq_admin, requires_confirm=True)


@pytest.fixture
def get_json(client, hq_admin):
    return lambda url: call_api(client, hq_admin, "GET", url).json


@pytest.fixture
def send_reminders(client, hq_admin, broadcast_id):
    url = f"/broadcasts/{broadcast_id}/reminders"
    return lambda **fields: call_api(client, hq_admin, "POST", url, **fields).json


def test_report_lists_the_store_furthest_behind_first(
    client, get_json, hq_admin, hq_group, store, manager, employee, other_employee
):
    create_store(hq_group, "Airport")
    broadcast_id = create_broadcast(hq_admin, requires_confirm=True)
    confirm_copy(client, employee, store)

    report = get_json(f"/broadcasts/{broadcast_id}")

    rows = [(row["name"], row["confirmedCount"], row["memberCount"]) for row in report["stores"]]
    assert rows == [("Old Town", 0, 1), ("Harbor Street", 1, 2), ("Airport", 0, 0)]
    assert report["progress"] == {"confirmedCount": 1, "memberCount": 3}


def test_expired_helper_is_not_counted(get_json, broadcast_id, other_store, employee):
    create_help_membership(other_store, employee, expires_at=get_current_time())

    assert get_json(f"/broadcasts/{broadcast_id}")["progress"]["memberCount"] == 3


@pytest.mark.parametrize("store_fixture", ["store", "other_store"])
def test_archived_store_leaves_the_report(request, get_json, broadcast_id, store_fixture):
    archived_store = update_record(request.getfixturevalue(store_fixture), archived=True)

    report = get_json(f"/broadcasts/{broadcast_id}")

    assert get_ids(report["stores"]) == [report["post"]["groupId"]] != [str(archived_store.id)]


def test_reminder_reaches_each_pending_person_once(
    client, send_reminders, store, other_store, manager, employee
):
    create_help_membership(other_store, employee)
    confirm_copy(client, manager, store)

    assert send_reminders() == {"remindedCount": 2}
    assert [notice["type"] for notice in list_notices(client, employee)].count("reminder") == 1


def test_reminder_leads_each_helper_to_their_home_copy(
    client, send_reminders, store, other_store, employee, other_employee
):
    create_help_membership(other_store, employee)
    create_help_membership(store, other_employee)

    send_reminders()

    for helper, home_store in ((employee, store), (other_employee, other_store)):
        reminder = list_notices(client, helper)[0]
        assert reminder["refId"] == get_copy(client, helper, home_store)["id"]


def test_report_counts_who_can_still_be_reminded(get_json, send_reminders, broadcast_id, employee):
    update_record(employee, status="private")

    send_reminders(skipPrivateTime=True)

    reminders = get_json(f"/broadcasts/{broadcast_id}")["reminders"]
    assert (reminders["eligibleCount"], reminders["privateCount"]) == (1, 1)
    assert reminders["nextReminderAt"] is not None


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 0), (60, 3)])
@pytest.mark.usefixtures("frozen_clock")
def test_people_can_be_reminded_again_after_an_hour(
    get_json, send_reminders, broadcast_id, minutes, expected_count
):
    send_reminders()

    with time_machine.travel(get_current_time() + timedelta(minutes=minutes), tick=False):
        reminders = get_json(f"/broadcasts/{broadcast_id}")["reminders"]
        assert reminders["eligibleCount"] == send_reminders()["remindedCount"] == expected_count


def test_export_covers_every_store(client, hq_admin, broadcast_id, store, employee):
    confirm_copy(client, employee, store)
    url = f"/broadcasts/{broadcast_id}/confirmations/export"

    text = call_api(client, hq_admin, "GET", url).data.decode("utf-8-sig")

    assert [(row["Name"], row["Status"]) for row in csv.DictReader(text.splitlines())] == [
        ("Maya Okafor", "Pending"),
        ("Ren Sato", "Confirmed"),
        ("Jonas Lind", "Pending"),
    ]


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/confirmations/export"), ("POST", "/reminders")]
)
def test_only_the_organizations_hq_tracks_a_broadcast(
    client, broadcast_id, manager, method, suffix
):
    for user in (manager, create_hq_admin(create_hq_group())):
        url = f"/broadcasts/{broadcast_id}{suffix}"
        assert call_api(client, user, method, url).status_code == 404


def test_list_has_one_row_for_each_broadcast_newest_first(
    client, get_json, hq_admin, broadcast_id, store, employee
):
    confirm_copy(client, employee, store)
    newer_id = create_broadcast(hq_admin, store_ids=[store.id])

    first_page = get_json("/broadcasts?limit=1")
    [older] = get_json(f"/broadcasts?cursor={first_page['nextCursor']}")["items"]

    assert get_ids(first_page["items"]) == [str(newer_id)]
    assert (older["id"], older["storeCount"]) == (str(broadcast_id), 2)
    assert older["progress"] == {"confirmedCount": 1, "memberCount": 3}


def test_list_omits_a_deleted_broadcast(client, get_json, hq_admin, broadcast_id):
    call_api(client, hq_admin, "DELETE", f"/posts/{broadcast_id}")

    assert get_json("/broadcasts")["items"] == []


def test_list_omits_other_organizations(client, broadcast_id):
    headers = build_auth_headers(create_hq_admin(create_hq_group()))

    assert client.get("/broadcasts", headers=headers).json["items"] == []


@pytest.mark.parametrize("url", ["/broadcasts", "/broadcasts/open-count"])
def test_manager_cannot_list_broadcasts(client, manager, url):
    assert call_api(client, manager, "GET", url).status_code == 403


def test_list_takes_a_fixed_number_of_statements(client, hq_admin, broadcast_id):
    expected_count = count_statements(client, "/broadcasts", hq_admin)

    create_broadcast(hq_admin)

    assert count_statements(client, "/broadcasts", hq_admin) == expected_count


def test_broadcast_is_open_while_someone_is_pending(
    client, get_json, hq_admin, store, other_store, employee, other_employee
):
    create_broadcast(hq_admin, store_ids=[store.id], requires_confirm=True)
    confirm_copy(client, employee, store)
    create_broadcast(hq_admin, requires_confirm=True)
    create_broadcast(hq_admin)

    assert get_json("/broadcasts/open-count") == {"broadcastCount": 1}
