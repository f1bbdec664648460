import pytest

from tests.support.clients import call_api, connect_socket
from tests.support.factories import create_hq_admin, create_hq_group
from tests.support.integrations import LINK_SETTINGS, get_external_links, update_link_settings


def request_link_settings(client, user):
    return call_api(client, user, "GET", "/link-settings")


def test_new_organization_has_no_links_and_no_summary(client, manager):
    assert set(get_external_links(client, manager).values()) == {str(manager.id), None}


def test_hq_admin_reads_the_saved_settings(client, hq_admin):
    update_link_settings(client, hq_admin)

    assert request_link_settings(client, hq_admin).json == LINK_SETTINGS


def test_manager_cannot_change_the_settings(client, manager):
    assert update_link_settings(client, manager).status_code == 403


def test_manager_cannot_read_the_settings(client, manager):
    assert request_link_settings(client, manager).status_code == 403


@pytest.mark.parametrize(
    ("role", "expected_url"),
    [
        ("employee", None),
        ("manager", LINK_SETTINGS["supervisorUrl"]),
        ("hq_admin", LINK_SETTINGS["supervisorUrl"]),
    ],
)
def test_supervisor_site_is_for_managers_and_hq(client, hq_admin, request, role, expected_url):
    update_link_settings(client, hq_admin)

    links = get_external_links(client, request.getfixturevalue(role))

    assert links["supervisorUrl"] == expected_url


def test_settings_do_not_cross_organizations(client, manager):
    update_link_settings(client, create_hq_admin(create_hq_group()))

    assert get_external_links(client, manager)["mysteryShopperUrl"] is None


@pytest.mark.parametrize("blank_url", [None, "", " \u3000"])
def test_blank_url_removes_the_link(client, hq_admin, employee, blank_url):
    update_link_settings(client, hq_admin)

    update_link_settings(client, hq_admin, mysteryShopperUrl=blank_url)

    assert get_external_links(client, employee)["mysteryShopperUrl"] is None


def test_second_save_replaces_the_url(client, hq_admin, employee):
    update_link_settings(client, hq_admin)

    update_link_settings(client, hq_admin, mysteryShopperUrl="https://new.example/")

    assert get_external_links(client, employee)["mysteryShopperUrl"] == "https://new.example/"


@pytest.mark.parametrize(
    ("typed_url", "expected_url"),
    [
        (" HTTPS://Shop.Example/Path?a=B#c\n", "https://shop.example/Path?a=B#c"),
        ("https://shop.example/調査", "https://shop.example/%E8%AA%BF%E6%9F%BB"),
        ("https://shop.example/?token=a%2Bb+c", "https://shop.example/?token=a%2Bb+c"),
    ],
)
def test_url_is_normalized(client, hq_admin, typed_url, expected_url):
    response = update_link_settings(client, hq_admin, supervisorUrl=typed_url)

    assert response.json["supervisorUrl"] == expected_url


@pytest.mark.parametrize(
    "url",
    [
        "http://shop.example",
        "shop.example",
        "https://",
        "https://two words.example",
        "javascript:alert(1)",
        "https://shop.example@other.example",
    ],
)
def test_url_that_is_not_plain_https_is_refused(client, hq_admin, url):
    response = update_link_settings(client, hq_admin, supervisorUrl=url)

    assert (response.status_code, response.json["field"]) == (422, "supervisorUrl")


@pytest.mark.parametrize(("length", "expected_status"), [(2000, 200), (2001, 422)])
def test_url_length_limit(client, hq_admin, length, expected_status):
    url = "https://shop.example/".ljust(length, "a")

    assert update_link_settings(client, hq_admin, supervisorUrl=url).status_code == expected_status


def test_change_is_published_to_the_organization_only(client, hq_admin, employee):
    member_socket = connect_socket(employee)
    foreign_socket = connect_socket(create_hq_admin(create_hq_group()))

    update_link_settings(client, hq_admin)

    assert member_socket.get_payloads("links:changed") == [{}]
    assert foreign_socket.get_payloads("links:changed") == []
