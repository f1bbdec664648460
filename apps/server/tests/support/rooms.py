from uuid import uuid4

from kairan.rooms import sending, service
from kairan.rooms.schemas import CreateRoomRequest, SendMessageRequest
from tests.support.clients import call_api


def create_room(creator, *members, name=None):
    """Return the room's id."""
    request = CreateRoomRequest(member_ids=[member.id for member in members], name=name)
    return str(service.open_room(creator, request))


def build_message_request(room_id, **fields):
    return {"clientId": str(uuid4()), "roomId": room_id, "text": "Can you swap Friday?", **fields}


def create_message(room_id, sender, **fields):
    request = SendMessageRequest.model_validate(build_message_request(room_id, **fields))
    return sending.send_message(sender, request)


def add_members(client, user, room_id, *members):
    member_ids = [str(member.id) for member in members]
    return call_api(client, user, "POST", f"/rooms/{room_id}/members", memberIds=member_ids)


def remove_member(client, user, room_id, member):
    return call_api(client, user, "DELETE", f"/rooms/{room_id}/members/{member.id}")


def mark_read(client, user, room_id, sequence_number):
    path = f"/rooms/{room_id}/read-marker"
    return call_api(client, user, "PUT", path, sequenceNumber=sequence_number)


def delete_message(client, user, message):
    return call_api(client, user, "DELETE", f"/messages/{message.id}")


def get_room(client, user, room_id):
    return call_api(client, user, "GET", f"/rooms/{room_id}").json


def get_message_page(client, user, room_id, query=""):
    return call_api(client, user, "GET", f"/rooms/{room_id}/messages?{query}").json


def list_messages(client, user, room_id, query=""):
    return get_message_page(client, user, room_id, query)["items"]
