import pytest

from tests.support.clients import call_api
from tests.support.factories import create_hq_admin, create_hq_group
from tests.support.storage import find_raw_columns

DELIVERY_ENDPOINTS = [("POST", "/integrations/reports"), ("PUT", "/integrations/survey-results")]


def create_key(client, user, name="Survey tool"):
    return call_api(client, user, "POST", "/api-keys", name=name)


def list_keys(client, user):
    return call_api(client, user, "GET", "/api-keys")


def revoke_key(client, user, api_key):
    return call_api(client, user, "DELETE", f"/api-keys/{api_key.id}")


def test_list_shows_only_the_suffix_of_a_secret(client, hq_admin):
    secret = create_key(client, hq_admin).json["secret"]

    response = list_keys(client, hq_admin)

    assert response.json["items"][0]["secretSuffix"] == secret[-4:]
    assert secret not in response.text


def test_secret_is_not_stored(integration):
    assert find_raw_columns(integration.api_key.secret) == set()


def test_use_of_a_key_is_recorded(client, hq_admin, integration):
    create_key(client, hq_admin)

    integration.deliver_rows()

    unused_key, used_key = list_keys(client, hq_admin).json["items"]
    assert unused_key["lastUsedAt"] is None
    assert used_key["lastUsedAt"] is not None


def test_revoked_key_is_refused(client, hq_admin, integration):
    revoke_key(client, hq_admin, integration.api_key)

    assert integration.deliver_rows().status_code == 401


@pytest.mark.parametrize(("method", "url"), DELIVERY_ENDPOINTS)
@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer kairan_unknown", "Basic YTpi"])
def test_delivery_requires_a_key_before_validation(client, method, url, authorization):
    response = client.open(url, method=method, headers={"Authorization": authorization})

    assert (response.status_code, response.json["code"]) == (401, "invalid_api_key")


@pytest.mark.parametrize(("method", "url"), DELIVERY_ENDPOINTS)
def test_access_token_cannot_deliver(client, hq_admin, method, url):
    assert call_api(client, hq_admin, method, url).status_code == 401


@pytest.mark.parametrize("url", ["/me/external-links", "/link-settings", "/api-keys", "/groups"])
def test_key_cannot_read(client, integration, url):
    assert client.get(url, headers=integration.headers).status_code == 401


def test_manager_cannot_create_a_key(client, manager):
    assert create_key(client, manager).status_code == 403


def test_manager_cannot_list_keys(client, manager):
    assert list_keys(client, manager).status_code == 403


def test_manager_cannot_revoke_a_key(client, manager, integration):
    assert revoke_key(client, manager, integration.api_key).status_code == 404


def test_key_of_another_organization_is_not_listed(client, hq_admin):
    create_key(client, create_hq_admin(create_hq_group()))

    assert list_keys(client, hq_admin).json["items"] == []


def test_key_of_another_organization_cannot_be_revoked(client, integration):
    foreign_admin = create_hq_admin(create_hq_group())

    assert revoke_key(client, foreign_admin, integration.api_key).status_code == 404


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (60, 201), (61, 422)])
def test_name_length_limit(client, hq_admin, length, expected_status):
    assert create_key(client, hq_admin, "a" * length).status_code == expected_status


def test_key_count_limit(client, hq_admin):
    statuses = [create_key(client, hq_admin).status_code for _ in range(21)]

    assert statuses == [201] * 20 + [422]
