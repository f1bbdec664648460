from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from kairan.companion.models import Report
from kairan.core.clock import get_current_time
from kairan.core.database import db
from tests.support.clients import connect_socket
from tests.support.factories import (
    create_employee,
    create_help_membership,
    create_hq_admin,
    create_hq_group,
    create_store,
    update_record,
)
from tests.support.integrations import IntegrationClient
from tests.support.notices import list_notified_ids
from tests.support.storage import find_decrypted_columns, find_raw_columns


def test_report_notifies_the_active_members_of_its_store(integration, store, other_store, employee):
    helper, former_helper = create_employee(other_store), create_employee(other_store)
    create_help_membership(store, helper, expires_at=get_current_time() + timedelta(days=1))
    create_help_membership(store, former_helper, expires_at=get_current_time())

    response = integration.deliver_report(store)

    assert response.json["notifiedCount"] == 2
    assert list_notified_ids("report_delivered") == sorted([employee.id, helper.id])


def test_notice_is_published(integration, store, employee):
    socket = connect_socket(employee)

    integration.deliver_report(store)

    assert [event["type"] for event in socket.get_payloads("notice:new")] == ["report_delivered"]


def test_same_external_id_never_notifies_twice(integration, store, employee):
    first_response = integration.deliver_report(store, externalId=1042)

    second_response = integration.deliver_report(store, externalId=" 1042 ")

    assert second_response.json == first_response.json | {"notifiedCount": 0}
    assert list_notified_ids("report_delivered") == [employee.id]


def test_concurrent_deliveries_notify_once(integration, store, employee):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(integration.deliver_report, [store] * 4)

    assert sorted(response.json["notifiedCount"] for response in responses) == [0, 0, 0, 1]
    assert list_notified_ids("report_delivered") == [employee.id]


def test_resend_corrects_the_title_and_url(integration, store):
    integration.deliver_report(store)

    integration.deliver_report(store, title="Corrected", url="https://shopper.example/new")

    report = db.session.scalars(select(Report)).one()
    assert (report.title, report.url) == ("Corrected", "https://shopper.example/new")


def test_external_id_of_another_store_is_a_conflict(integration, store, other_store):
    integration.deliver_report(store)

    response = integration.deliver_report(other_store)

    assert (response.status_code, response.json["field"]) == (409, "externalId")


def test_organizations_have_separate_external_ids(client, integration, store, employee):
    foreign_hq_group = create_hq_group()
    foreign_integration = IntegrationClient(client, create_hq_admin(foreign_hq_group))
    foreign_integration.deliver_report(create_store(foreign_hq_group))

    integration.deliver_report(store)

    assert list_notified_ids("report_delivered") == [employee.id]


@pytest.mark.parametrize("name", ["Harbor Street", " harbor  STREET ", "Ｈａｒｂｏｒ\u3000Street"])
def test_store_is_found_by_name(integration, store, name):
    assert integration.deliver_report(storeName=name).json["storeId"] == str(store.id)


def test_ambiguous_store_name_is_refused(integration, store, other_store):
    update_record(other_store, name=store.name.upper())

    response = integration.deliver_report(storeName=store.name)

    assert response.json["message"].startswith("Several stores have this name")


@pytest.mark.parametrize(("field", "attribute"), [("storeId", "id"), ("storeName", "name")])
def test_target_must_be_an_active_store_of_the_organization(
    integration, hq_group, other_store, field, attribute
):
    groups = [hq_group, update_record(other_store, archived=True), create_store(create_hq_group())]

    responses = [
        integration.deliver_report(**{field: str(getattr(group, attribute))}) for group in groups
    ]

    assert [response.json["field"] for response in responses] == [field] * 3


def test_exactly_one_store_field_is_required(integration, store):
    assert integration.deliver_report().status_code == 422
    assert integration.deliver_report(store, storeName=store.name).status_code == 422


def test_url_must_be_https(integration, store):
    assert integration.deliver_report(store, url="http://shopper.example").json["field"] == "url"


@pytest.mark.parametrize("field", ["externalId", "title"])
@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (100, 200), (101, 422)])
def test_text_length_limit(integration, store, field, length, expected_status):
    assert integration.deliver_report(store, **{field: "a" * length}).status_code == expected_status


@pytest.mark.parametrize("delivery_count", [1, 2])
def test_title_and_url_are_not_stored_in_plaintext(integration, store, delivery_count):
    for _ in range(delivery_count):
        integration.deliver_report(store, title="marker", url="https://marker.example")

    assert find_decrypted_columns("marker") == {"reports.title", "reports.url"}
    assert find_raw_columns("marker") == set()
