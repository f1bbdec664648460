"""The field and parameter names on which clients other than the app rely."""

import pytest

from tests.support.clients import call_api, list_values
from tests.support.factories import create_invite, create_manager, create_post
from tests.support.groups import request_help
from tests.support.rooms import create_message, create_room


@pytest.fixture
def room_id(client, store, other_store, manager):
    """Create one record of each type that `manager` can list, and return the id of the room."""
    colleague = create_manager(store)
    create_post(store, colleague, tagNames=["Menu"], requiresConfirm=True)
    create_invite(store)
    request_help(client, manager, other_store)
    return create_message(create_room(manager, colleague), manager).room_id


@pytest.mark.parametrize(
    ("path", "expected_fields"),
    [
        ("/groups", "id orgId type name archived"),
        ("/me/help-memberships", "userId groupId kind state expiresAt"),
        (
            "/groups/{group_id}/posts",
            "id groupId authorId author title body tagIds attachmentIds requiresConfirm "
            "broadcastId createdAt editedAt deleted",
        ),
        ("/groups/{group_id}/tags", "id groupId name color postCount"),
        ("/rooms", "id orgId name memberIds createdBy lastMessageAt"),
        ("/rooms/{room_id}/messages", "id roomId senderId text attachmentId sentAt state"),
        ("/invites", "code orgId groupId role expiresAt usesLeft"),
        ("/notices", "id userId type refId read createdAt"),
    ],
)
def test_listed_record_has_its_fields(client, manager, store, room_id, path, expected_fields):
    page = call_api(client, manager, "GET", path.format(group_id=store.id, room_id=room_id)).json

    assert page.keys() >= {"items", "nextCursor"}
    assert page["items"][0].keys() >= set(expected_fields.split())


@pytest.mark.parametrize(
    ("method", "path", "expected_fields"),
    [
        ("GET", "/me", "id orgId displayName email role homeStoreId status statusUntil avatarKey"),
        ("GET", "/me/external-links", "userId surveyAnswerUrl surveyResultsUrl summary"),
        ("POST", "/me/deletion-request", "userId requestedAt state"),
    ],
)
def test_own_record_has_its_fields(client, employee, method, path, expected_fields):
    assert call_api(client, employee, method, path).json.keys() >= set(expected_fields.split())


@pytest.mark.parametrize(
    "path",
    [
        "/groups/{group_id}/posts?tagId=&searchText=&cursor=",
        "/rooms/{room_id}/messages?since=&cursor=",
    ],
)
def test_empty_query_value_counts_as_omitted(client, manager, store, room_id, path):
    url = path.format(group_id=store.id, room_id=room_id)

    assert len(list_values(client, manager, url, "id")) == 1
