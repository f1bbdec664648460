import codecs
import csv
import io
from datetime import UTC, datetime

import pytest
import time_machine

from kairan.confirmations.export import build_export_response
from kairan.confirmations.service import create_confirmation
from tests.support.clients import call_api
from tests.support.factories import create_employee, create_manager, create_post, update_record


@pytest.fixture
def post(store, manager):
    return create_post(store, manager, requiresConfirm=True, confirmDueAt="2030-01-07T08:00:00Z")


def request_export(client, post, user, **query):
    url = f"/posts/{post.id}/confirmations/export"
    return call_api(client, user, "GET", url, **query)


def parse_rows_by_name(response):
    rows = csv.DictReader(io.StringIO(response.data.decode("utf-8-sig"), newline=""))
    return {row["Name"]: row for row in rows}


def test_export_has_the_status_of_each_member(client, post, manager, employee):
    rows = parse_rows_by_name(request_export(client, post, manager))

    statuses = {name: row["Status"] for name, row in rows.items()}
    assert statuses == {"Maya Okafor": "Confirmed", "Ren Sato": "Pending"}


def test_row_has_marks_and_times_in_the_requested_zone(client, post, manager, employee):
    update_record(post, version=2)
    with time_machine.travel(datetime(2030, 1, 7, 23, 30, tzinfo=UTC), tick=False) as clock:
        call_api(client, manager, "POST", f"/posts/{post.id}/reminders")
        clock.shift(60)
        create_confirmation(employee, post, 1)

    rows = parse_rows_by_name(request_export(client, post, manager, timeZone="Asia/Tokyo"))

    assert rows["Ren Sato"] == {
        "Group": "Harbor Street",
        "Name": "Ren Sato",
        "Home store": "Harbor Street",
        "Status": "Confirmed",
        "Confirmed at (Asia/Tokyo)": "2030-01-08 08:31:00",
        "Late": "Yes",
        "Before the edit": "Yes",
        "Last reminder (Asia/Tokyo)": "2030-01-08 08:30:00",
    }


def test_file_is_utf8_with_a_byte_order_mark(client, post, manager):
    response = request_export(client, post, manager)

    assert response.content_type == "text/csv; charset=utf-8"
    assert response.data.startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize("name", ["佐藤 蓮", 'Sato, "Ren"', "Ren\nSato", "Anne-Marie"])
def test_name_is_exported_unchanged(client, store, post, manager, name):
    create_employee(store, name)

    assert name in parse_rows_by_name(request_export(client, post, manager))


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)", "＝1+1", "\t=1+1"])
def test_name_that_is_a_formula_is_exported_as_text(client, store, post, manager, name):
    create_employee(store, name)

    assert f"'{name}" in parse_rows_by_name(request_export(client, post, manager))


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "Asia"])
def test_unknown_time_zone_names_the_field(client, post, manager, time_zone):
    response = request_export(client, post, manager, timeZone=time_zone)

    assert (response.status_code, response.json["field"]) == (422, "timeZone")


def test_former_time_zone_name_is_accepted(client, post, manager):
    assert request_export(client, post, manager, timeZone="Asia/Calcutta").status_code == 200


def test_only_group_managers_export(client, post, employee, other_store):
    assert request_export(client, post, employee).status_code == 403
    assert request_export(client, post, create_manager(other_store)).status_code == 404


def test_export_of_several_posts_is_sorted_by_group(post, other_store):
    other_post = create_post(other_store, create_manager(other_store, "Ana"), requiresConfirm=True)

    rows = parse_rows_by_name(build_export_response([other_post.id, post.id], "UTC"))

    assert [row["Group"] for row in rows.values()] == ["Harbor Street", "Old Town"]
