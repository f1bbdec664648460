"""Existing records, with which generated requests get past authentication and 404."""

import pytest

from tests.support.broadcasts import create_broadcast
from tests.support.clients import build_auth_headers, create_tokens, list_values
from tests.support.comments import create_comment
from tests.support.factories import create_help_membership, create_invite, create_post
from tests.support.files import build_image, create_attachment
from tests.support.groups import create_free_group, format_time_from_now, request_help
from tests.support.integrations import IntegrationClient
from tests.support.notices import list_notices
from tests.support.rooms import create_message, create_room


@pytest.fixture
def caller(hq_admin, store):
    """An HQ admin who also belongs to `store`, and may therefore call every route."""
    create_help_membership(store, hq_admin)
    return hq_admin


@pytest.fixture
def integration(client, caller):
    return IntegrationClient(client, caller)


@pytest.fixture
def headers(operation, caller, integration):
    is_integration = operation.path.startswith("/integrations/")
    return integration.headers if is_integration else build_auth_headers(caller)


@pytest.fixture
def path_parameters(operation, client, caller, employee, store, other_store, integration):
    post = create_post(store, caller, requiresConfirm=True, tagNames=["menu"])
    needs_free_group = operation.path.startswith("/groups/{group_id}/members")
    id_factories = {
        "api_key_id": lambda: integration.api_key.id,
        "attachment_id": lambda: create_attachment(caller, build_image()).id,
        "broadcast_id": lambda: create_broadcast(caller, requiresConfirm=True),
        "comment_id": lambda: create_comment(post, caller).id,
        "group_id": lambda: (create_free_group(caller, employee) if needs_free_group else store).id,
        "invite_id": lambda: create_invite(store).id,
        "membership_id": lambda: request_help(client, employee, other_store).json["id"],
        "message_id": lambda: create_message(create_room(caller, employee), caller).id,
        "notice_id": lambda: create_notice(client, post, caller, employee)["id"],
        "post_id": lambda: post.id,
        "room_id": lambda: create_message(create_room(caller, employee), employee).room_id,
        "tag_id": lambda: list_values(client, caller, f"/groups/{store.id}/tags", "id")[0],
        "user_id": lambda: employee.id,
    }
    return {item.name: str(id_factories[item.name]()) for item in operation.path_parameters}


@pytest.fixture
def known_fields(caller, employee, store, other_store):
    """Values for the body fields that a random value would never satisfy."""
    image_id = str(create_attachment(caller, build_image(size=(8, 8))).id)
    url_names = ["url", "mysteryShopperUrl", "surveyResultsUrl", "supervisorUrl"]
    time_names = ["expiresAt", "statusUntil", "confirmDueAt"]
    return {
        **dict.fromkeys(url_names, "https://tools.example/"),
        **dict.fromkeys(time_names, format_time_from_now(days=1)),
        **dict.fromkeys(["groupId", "storeId"], str(store.id)),
        "attachmentIds": [image_id],
        "avatarKey": image_id,
        "code": other_store.help_code,
        "email": employee.email,
        "homeStoreId": str(other_store.id),
        "memberIds": [str(employee.id)],
        "mentionedUserIds": [str(employee.id)],
        "refreshToken": create_tokens(caller).refresh_token,
        "storeIds": [str(store.id)],
        "userId": str(employee.id),
    }


def create_notice(client, post, author, commenter):
    create_comment(post, commenter)
    return list_notices(client, author)[0]
