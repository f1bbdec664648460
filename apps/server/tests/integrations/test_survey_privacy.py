import logging
import re

import pytest

from tests.support.clients import build_auth_headers, connect_socket
from tests.support.factories import create_employee
from tests.support.integrations import build_summary, build_survey_row
from tests.support.storage import find_decrypted_columns, find_raw_columns

MARKER = "confidential"


def build_marked_row(user):
    return build_survey_row(
        user,
        surveyAnswerUrl=f"https://survey.example/answers/{MARKER}",
        surveyResultsUrl=f"https://survey.example/results/{MARKER}",
        summary=build_summary(name=MARKER, period=MARKER),
    )


def find_urls_with_marker(client, viewer, owner, store):
    """Call every GET route as `viewer`, with the id of `store` or `owner` in each parameter."""
    headers = build_auth_headers(viewer)
    query = {"userId": owner.id, "email": owner.email, "groupId": store.id}
    urls = [
        re.sub(r"<.+?>", str(owner.id), rule.rule.replace("<uuid:group_id>", str(store.id)))
        for rule in client.application.url_map.iter_rules()
        if "GET" in rule.methods
    ]
    return [
        url for url in urls if MARKER in client.get(url, query_string=query, headers=headers).text
    ]


def test_owner_reads_scores_and_links_from_one_route(client, integration, store, employee):
    integration.deliver_rows(build_marked_row(employee))

    assert find_urls_with_marker(client, employee, employee, store) == ["/me/external-links"]


@pytest.mark.parametrize("role", ["employee", "manager", "hq_admin"])
def test_no_role_reads_scores_or_links_of_another_user(client, integration, store, request, role):
    owner = create_employee(store, "Tom Becker")
    integration.deliver_rows(build_marked_row(owner))

    assert find_urls_with_marker(client, request.getfixturevalue(role), owner, store) == []


def test_only_the_owner_receives_an_event(integration, employee, manager):
    owner_socket, manager_socket = connect_socket(employee), connect_socket(manager)

    integration.deliver_rows(build_marked_row(employee))

    assert owner_socket.get_payloads("links:changed") == [{}]
    assert manager_socket.get_payloads("links:changed") == []


def test_survey_data_is_not_stored_in_plaintext(integration, employee):
    integration.deliver_rows(build_marked_row(employee))

    assert len(find_decrypted_columns(MARKER)) == 3
    assert find_raw_columns(MARKER) == set()


def test_delivery_logs_no_data_address_or_key(integration, employee, caplog):
    with caplog.at_level(logging.INFO, "sqlalchemy.engine"), caplog.at_level(logging.DEBUG):
        integration.deliver_rows(build_marked_row(employee), {"email": MARKER})

    assert "external_links" in caplog.text
    assert not re.search(f"{MARKER}|{employee.email}|{integration.api_key.secret}", caplog.text)
