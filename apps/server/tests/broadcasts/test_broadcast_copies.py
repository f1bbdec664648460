import pytest

from tests.support.broadcasts import confirm_copy, create_broadcast, get_copy
from tests.support.clients import build_auth_headers, call_api, connect_socket, get_ids
from tests.support.factories import (
    create_help_membership,
    create_hq_admin,
    create_hq_group,
    create_manager,
    create_post,
    update_record,
)
from tests.support.files import create_attachment, download_file
from tests.support.notices import list_notices
from tests.support.posts import get_post, list_feed

COMMENT = {"clientId": "comment-1", "text": "Are the cups here?"}
TRACKING_CALLS = [
    ("GET", ""),
    ("GET", "/confirmations"),
    ("GET", "/confirmations/export"),
    ("POST", "/reminders"),
]


@pytest.fixture
def attachment(hq_admin):
    return create_attachment(hq_admin)


@pytest.fixture
def copy_url(client, hq_admin, attachment, store, employee, other_employee):
    """The address of the copy in `store`, of a broadcast that also reached `other_store`."""
    create_broadcast(
        hq_admin, requires_confirm=True, tag_names=["Menu"], attachment_ids=[attachment.id]
    )
    return f"/posts/{get_copy(client, employee, store)['id']}"


def test_one_confirmation_covers_both_stores(client, copy_url, store, other_store, employee):
    create_help_membership(other_store, employee)

    confirm_copy(client, employee, other_store)

    assert get_copy(client, employee, store)["confirmedAt"] is not None
    assert [notice["read"] for notice in list_notices(client, employee)] == [True]


def test_later_helper_is_not_asked_again(client, copy_url, store, other_store, employee):
    confirm_copy(client, employee, store)

    create_help_membership(other_store, employee)

    assert list_feed(client, employee, other_store, needsConfirmation=True) == []


def test_transferred_member_counts_as_confirmed(
    client, copy_url, hq_admin, store, other_store, other_employee
):
    confirm_copy(client, other_employee, other_store)
    headers = build_auth_headers(hq_admin)

    client.patch(f"/members/{other_employee.id}", json={"homeStoreId": store.id}, headers=headers)

    confirmations = client.get(f"{copy_url}/confirmations", headers=headers).json
    assert get_ids(confirmations["confirmedMembers"]) == [str(other_employee.id)]


def test_confirmation_is_announced_to_hq_and_each_stores_manager(
    client, copy_url, hq_admin, store, other_store, employee
):
    create_help_membership(other_store, employee)
    hq_socket, manager_socket = map(connect_socket, (hq_admin, create_manager(other_store)))

    confirm_copy(client, employee, store)

    [event] = manager_socket.get_payloads("confirmation:new")
    assert event["postId"] == get_copy(client, employee, other_store)["id"]
    assert event in hq_socket.get_payloads("confirmation:new")


@pytest.mark.parametrize("user_fixture", ["hq_admin", "manager"])
@pytest.mark.parametrize(("method", "suffix"), TRACKING_CALLS)
def test_hq_and_the_manager_track_a_copy(request, client, copy_url, user_fixture, method, suffix):
    headers = build_auth_headers(request.getfixturevalue(user_fixture))

    assert client.open(copy_url + suffix, method=method, headers=headers).status_code == 200


def test_hq_is_not_a_recipient_of_a_stores_copy(client, copy_url, hq_admin):
    assert call_api(client, hq_admin, "GET", copy_url).json["isRecipient"] is False


def test_manager_of_another_store_cannot_read_a_copy(client, copy_url, other_store):
    headers = build_auth_headers(create_manager(other_store))

    assert client.get(copy_url, headers=headers).status_code == 404


def test_hq_of_another_organization_cannot_read_a_copy(client, copy_url):
    headers = build_auth_headers(create_hq_admin(create_hq_group()))

    assert client.get(copy_url, headers=headers).status_code == 404


def test_hq_cannot_read_a_stores_own_post(client, hq_admin, store, employee):
    post = create_post(store, employee)

    assert get_post(client, hq_admin, post).status_code == 404


def test_hq_cannot_comment_in_an_archived_store(client, copy_url, hq_admin, store):
    update_record(store, archived=True)
    headers = build_auth_headers(hq_admin)

    assert client.post(f"{copy_url}/comments", json=COMMENT, headers=headers).status_code == 404


def test_comment_notices_pass_between_hq_and_a_member(client, copy_url, hq_admin, employee):
    for user in (employee, hq_admin):
        call_api(client, user, "POST", f"{copy_url}/comments", **COMMENT)

    for user in (employee, hq_admin):
        assert list_notices(client, user)[0]["source"]["excerpt"] == COMMENT["text"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_manager_cannot_change_a_copy(client, copy_url, manager, method):
    response = call_api(client, manager, method, copy_url)

    assert response.status_code == 403


def test_edit_applies_to_every_copy(client, copy_url, hq_admin, other_store, other_employee):
    changes = {"title": "Spring", "tagNames": ["Campaign"], "confirmDueAt": "2030-01-01T00:00:00Z"}

    call_api(client, hq_admin, "PATCH", copy_url, **changes)

    [copy] = list_feed(client, other_employee, other_store, searchText="spring")
    assert (copy["title"], copy["version"]) == ("Spring", 2)
    assert copy["confirmDueAt"] == changes["confirmDueAt"]
    assert [tag["name"] for tag in copy["tags"]] == ["Campaign"]


def test_another_admin_adds_a_file_beside_the_authors(
    client, copy_url, hq_group, attachment, other_store, other_employee
):
    other_admin = create_hq_admin(hq_group, "Daniel Moreau")
    attachment_ids = [str(create_attachment(other_admin).id), str(attachment.id)]
    headers = build_auth_headers(other_admin)

    client.patch(copy_url, json={"attachmentIds": attachment_ids}, headers=headers)

    assert get_copy(client, other_employee, other_store)["attachmentIds"] == attachment_ids


def test_edit_does_not_spread_a_stores_renamed_tag(
    client, copy_url, hq_admin, store, manager, other_store, other_employee
):
    [tag_id] = get_copy(client, manager, store)["tagIds"]
    call_api(client, manager, "PATCH", f"/tags/{tag_id}", name="Food")

    call_api(client, hq_admin, "PATCH", copy_url, tagNames=["Food"])

    assert get_copy(client, other_employee, other_store)["tags"][0]["name"] == "Menu"


def test_deletion_applies_to_every_copy(
    client, copy_url, hq_admin, attachment, other_store, other_employee
):
    comments_url = f"/posts/{get_copy(client, other_employee, other_store)['id']}/comments"
    call_api(client, other_employee, "POST", comments_url, **COMMENT)

    call_api(client, hq_admin, "DELETE", copy_url)

    copy = get_copy(client, other_employee, other_store)
    assert (copy["deleted"], copy["title"], copy["tags"], copy["commentCount"]) == (True, "", [], 0)
    assert download_file(client, hq_admin, attachment.id).status_code == 404
