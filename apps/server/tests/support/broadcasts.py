from uuid import uuid4

from kairan.broadcasts import service as broadcast_service
from kairan.broadcasts.schemas import CreateBroadcastRequest
from tests.support.clients import call_api
from tests.support.posts import list_feed


def build_broadcast_request(**fields):
    return {"clientId": str(uuid4()), "title": "Winter drinks", "body": "From Friday.", **fields}


def create_broadcast(author, **fields):
    """Publish a broadcast and return its id."""
    request = CreateBroadcastRequest.model_validate(build_broadcast_request(**fields))
    return broadcast_service.create_broadcast(author, request)


def get_copy(client, member, store):
    """Return the only post of `store`, as `member` sees it."""
    [copy] = list_feed(client, member, store)
    return copy


def confirm_copy(client, member, store):
    url = f"/posts/{get_copy(client, member, store)['id']}/confirm"
    assert call_api(client, member, "POST", url).status_code == 200
