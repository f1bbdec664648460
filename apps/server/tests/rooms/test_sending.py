from unittest.mock import Mock
from uuid import uuid4

import pytest

from kairan.events.server import socketio
from tests.support.clients import call_api, connect_socket, list_values, record_statements
from tests.support.factories import create_employee
from tests.support.files import create_attachment
from tests.support.push import get_pushed_types
from tests.support.rooms import (
    build_message_request,
    create_message,
    create_room,
    list_messages,
    remove_member,
)


def emit_message(socket, room_id, **fields):
    return socket.emit("message:send", build_message_request(room_id, **fields))


def test_members_receive_the_acknowledged_message(room_id, employee, colleague):
    listener = connect_socket(colleague)

    acknowledgement = emit_message(connect_socket(employee), room_id, text=" Hello\n")

    assert acknowledgement["message"]["text"] == "Hello"
    assert listener.get_payloads("message:new") == [acknowledgement["message"]]


def test_resend_after_lost_acknowledgement_delivers_one_message(room_id, employee, colleague):
    socket, listener = connect_socket(employee), connect_socket(colleague)

    first = emit_message(socket, room_id, clientId="a")
    second = emit_message(socket, room_id, clientId="a")

    assert second == first
    assert len(listener.get_payloads("message:new")) == 1


def test_resend_and_refusal_leave_no_gap(room_id, employee, non_member):
    socket = connect_socket(employee)
    emit_message(socket, room_id, clientId="a")
    emit_message(socket, room_id, clientId="a")
    emit_message(connect_socket(non_member), room_id)

    assert emit_message(socket, room_id)["message"]["sequenceNumber"] == 2


def test_text_of_5000_code_points_is_accepted(room_id, employee):
    assert emit_message(connect_socket(employee), room_id, text="🍙" * 5000)["ok"]


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"text": "🍙" * 5001}, "Text can be at most 5,000 characters."),
        ({"text": " \n"}, "Write a message or attach a file."),
        ({"text": "a\x00"}, "Text contains a character that can't be used."),
        ({"replyToId": str(uuid4())}, "You can only reply to a message in this room."),
        ({"attachmentId": str(uuid4())}, "A file is no longer available. Attach it again."),
    ],
)
def test_invalid_message_is_refused(room_id, employee, fields, expected_message):
    acknowledgement = emit_message(connect_socket(employee), room_id, **fields)

    assert acknowledgement["status"] == 422
    assert acknowledgement["error"]["message"] == expected_message


def test_unknown_room_is_refused(employee):
    assert emit_message(connect_socket(employee), str(uuid4()))["status"] == 404


def test_reply_cannot_quote_another_room(room_id, employee, non_member):
    quoted = create_message(create_room(employee, non_member), non_member)

    acknowledgement = emit_message(connect_socket(employee), room_id, replyToId=str(quoted.id))

    assert acknowledgement["error"]["field"] == "replyToId"


def test_attachment_needs_no_text(room_id, employee):
    attachment_id = str(create_attachment(employee, file_name="勤務表.pdf").id)

    acknowledgement = emit_message(
        connect_socket(employee), room_id, text=None, attachmentId=attachment_id
    )

    assert acknowledgement["message"]["attachment"]["fileName"] == "勤務表.pdf"


@pytest.mark.usefixtures("frozen_clock")
def test_301st_message_in_a_minute_is_refused(room_id, employee):
    socket = connect_socket(employee)

    statuses = [emit_message(socket, room_id, text="")["status"] for _ in range(301)]

    assert statuses == [422] * 300 + [429]


def test_removed_member_receives_nothing(client, room_id, employee, colleague):
    socket = connect_socket(colleague)

    remove_member(client, employee, room_id, colleague)
    create_message(room_id, employee)

    assert socket.get_payloads("message:new") == []


def test_removed_member_cannot_send(client, room_id, employee, colleague):
    socket = connect_socket(colleague)

    remove_member(client, employee, room_id, colleague)

    assert emit_message(socket, room_id)["status"] == 404


def test_deactivated_member_is_disconnected(client, room_id, employee, colleague, manager):
    socket = connect_socket(colleague)

    call_api(client, manager, "POST", f"/members/{colleague.id}/deactivate")
    create_message(room_id, employee)

    assert socket.get_payloads("message:new") == []
    assert not socket.is_connected()


def test_failed_publish_still_acknowledges(room_id, employee, monkeypatch):
    socket = connect_socket(employee)
    monkeypatch.setattr(socketio, "emit", Mock(side_effect=ConnectionError))

    assert emit_message(socket, room_id)["ok"]


def test_message_pushes_without_a_notice(client, room_id, employee, colleague, push_sender):
    create_message(room_id, employee)

    assert get_pushed_types(push_sender, colleague) == ["message"]
    assert get_pushed_types(push_sender, employee) == []
    assert list_values(client, colleague, "/notices", "type") == []


def test_muted_room_does_not_push(client, room_id, employee, colleague, push_sender):
    call_api(client, colleague, "PUT", f"/rooms/{room_id}/mute", muted=True)

    create_message(room_id, employee)

    assert get_pushed_types(push_sender, colleague) == []


def test_mention_adds_a_notice_and_one_push(client, room_id, employee, colleague, push_sender):
    create_message(room_id, employee, text="@Lucía Vega hi", mentionedUserIds=[colleague.id])

    (source,) = list_values(client, colleague, "/notices", "source")
    assert (source["roomName"], source["excerpt"]) == ("Weekend crew", "@Lucía Vega hi")
    assert get_pushed_types(push_sender, colleague) == ["mention"]


def test_mention_of_a_non_member_is_ignored(client, room_id, employee, non_member):
    create_message(room_id, employee, mentionedUserIds=[non_member.id])

    assert list_messages(client, employee, room_id)[0]["mentions"] == []
    assert list_values(client, non_member, "/notices", "type") == []


def test_statement_count_does_not_grow_with_the_room(store, employee):
    members = [create_employee(store) for _ in range(30)]
    listeners = [connect_socket(member) for member in members]
    socket = connect_socket(employee)

    def count_send_statements(room_id):
        with record_statements() as statements:
            emit_message(socket, room_id)
        return len(statements)

    small_count = count_send_statements(create_room(employee, members[0]))
    large_count = count_send_statements(create_room(employee, *members))

    assert large_count == small_count
    assert all(listener.get_payloads("message:new") for listener in listeners)
