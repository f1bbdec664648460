from concurrent.futures import ThreadPoolExecutor

import pytest

from kairan.core.clock import get_current_time
from tests.support.clients import record_statements
from tests.support.factories import create_employee, create_hq_admin, create_hq_group, update_record
from tests.support.integrations import (
    LINK_SETTINGS,
    build_summary,
    build_survey_row,
    get_external_links,
    update_link_settings,
)

PERSONAL_URL = "https://survey.example/personal/7"
ALL_FIELDS = {
    "surveyAnswerUrl": PERSONAL_URL,
    "surveyResultsUrl": PERSONAL_URL,
    "summary": build_summary(),
}


def get_error_codes(response):
    return [item["error"] and item["error"]["code"] for item in response.json["items"]]


def test_owner_reads_the_delivered_summary(client, integration, employee):
    integration.deliver_rows(build_survey_row(employee, summary=build_summary(78.5)))

    assert get_external_links(client, employee)["summary"] == build_summary(78.5)


def test_new_summary_replaces_the_previous_one(client, integration, employee):
    integration.deliver_rows(build_survey_row(employee))
    summary = build_summary(54, "Workload", period="Winter 2027")

    integration.deliver_rows(build_survey_row(employee, summary=summary))

    assert get_external_links(client, employee)["summary"] == summary


@pytest.mark.parametrize("field", ALL_FIELDS)
def test_null_removes_only_its_own_field(client, integration, employee, field):
    integration.deliver_rows({"email": employee.email, **ALL_FIELDS})

    integration.deliver_rows({"email": employee.email, field: None})

    links = get_external_links(client, employee)
    assert {name: links[name] for name in ALL_FIELDS} == ALL_FIELDS | {field: None}


def test_personal_results_url_overrides_the_organization(client, integration, hq_admin, employee):
    update_link_settings(client, hq_admin)

    integration.deliver_rows(build_survey_row(employee, surveyResultsUrl=PERSONAL_URL))

    urls = [get_external_links(client, user)["surveyResultsUrl"] for user in (employee, hq_admin)]
    assert urls == [PERSONAL_URL, LINK_SETTINGS["surveyResultsUrl"]]


def test_invalid_rows_are_reported_by_index_and_field(integration, employee, manager):
    response = integration.deliver_rows(
        build_survey_row(manager, email="nobody@shop.example"),
        build_survey_row(employee),
        build_survey_row(manager, summary=build_summary(101)),
        build_survey_row(manager, surveyAnswerUrl="http://survey.example"),
    )

    errors = {item["index"]: item["error"] for item in response.json["items"]}
    assert {index: error and error["field"] for index, error in errors.items()} == {
        0: "email",
        1: None,
        2: "summary.categories.0.score",
        3: "surveyAnswerUrl",
    }
    assert (response.json["savedCount"], response.json["rejectedCount"]) == (1, 3)


def test_valid_row_is_saved_and_invalid_row_is_not(client, integration, employee, manager):
    integration.deliver_rows(
        build_survey_row(manager, surveyAnswerUrl="http://survey.example"),
        build_survey_row(employee),
    )

    assert get_external_links(client, manager)["summary"] is None
    assert get_external_links(client, employee)["summary"] == build_summary()


def test_second_row_for_an_address_is_rejected(client, integration, employee):
    response = integration.deliver_rows(
        build_survey_row(employee),
        build_survey_row(employee, email=employee.email.upper(), summary=build_summary(1)),
    )

    assert get_error_codes(response) == [None, "duplicate_email"]
    assert get_external_links(client, employee)["summary"] == build_summary()


def test_user_of_another_organization_is_unknown(integration):
    response = integration.deliver_rows(build_survey_row(create_hq_admin(create_hq_group())))

    assert get_error_codes(response) == ["unknown_email"]


def test_deactivated_user_is_unknown(integration, employee):
    update_record(employee, deactivated_at=get_current_time())

    response = integration.deliver_rows(build_survey_row(employee))

    assert get_error_codes(response) == ["unknown_email"]


@pytest.mark.parametrize(("row_count", "expected_status"), [(0, 200), (1000, 200), (1001, 422)])
def test_row_count_limit(integration, employee, row_count, expected_status):
    rows = [build_survey_row(employee)] * row_count

    assert integration.deliver_rows(*rows).status_code == expected_status


def test_concurrent_first_deliveries_all_succeed(integration, store):
    rows = [build_survey_row(create_employee(store)) for _ in range(10)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            lambda batch: integration.deliver_rows(*batch), [rows, rows[::-1]] * 2
        )

    assert [response.json["savedCount"] for response in responses] == [10] * 4


def test_statement_count_is_independent_of_row_count(integration, store):
    first_row, *other_rows = [build_survey_row(create_employee(store)) for _ in range(10)]

    with record_statements() as single_row_statements:
        integration.deliver_rows(first_row)
    with record_statements() as multiple_row_statements:
        integration.deliver_rows(*other_rows)

    assert len(multiple_row_statements) == len(single_row_statements)
