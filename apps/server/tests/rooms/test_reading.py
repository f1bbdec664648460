from tests.support.clients import call_api, connect_socket, list_values
from tests.support.rooms import add_members, create_message, delete_message, get_room, mark_read


def get_read_count(client, user, message):
    return call_api(client, user, "GET", f"/messages/{message.id}/read-count")


def test_unread_count_omits_own_messages_and_system_lines(
    client, room_id, employee, colleague, non_member
):
    create_message(room_id, employee)
    create_message(room_id, colleague)
    add_members(client, employee, room_id, non_member)

    assert get_room(client, colleague, room_id)["unreadCount"] == 1


def test_deleted_messages_are_not_unread(client, room_id, employee, colleague):
    for message in [create_message(room_id, employee) for _ in range(3)]:
        delete_message(client, employee, message)

    assert get_room(client, colleague, room_id)["unreadCount"] == 0


def test_marker_never_moves_back(client, room_id, employee, colleague):
    for _ in range(3):
        create_message(room_id, employee)

    mark_read(client, colleague, room_id, 2)
    mark_read(client, colleague, room_id, 1)

    assert get_room(client, colleague, room_id)["unreadCount"] == 1


def test_marker_cannot_pass_the_last_message(client, room_id, employee, colleague):
    mark_read(client, colleague, room_id, 100)

    create_message(room_id, employee)

    assert get_room(client, colleague, room_id)["unreadCount"] == 1


def test_read_event_reaches_the_sender_and_the_readers_devices(
    client, room_id, employee, colleague
):
    create_message(room_id, employee)
    sender_socket, reader_socket = connect_socket(employee), connect_socket(colleague)

    mark_read(client, colleague, room_id, 1)

    assert sender_socket.get_payloads("message:read") == [{"roomId": room_id}]
    assert reader_socket.get_payloads("room:read") == [{"roomId": room_id, "sequenceNumber": 1}]


def test_reading_marks_the_mention_read(client, room_id, employee, colleague):
    create_message(room_id, employee, mentionedUserIds=[colleague.id])

    mark_read(client, colleague, room_id, 1)

    assert list_values(client, colleague, "/notices", "read") == [True]


def test_read_count_omits_the_sender_and_later_members(
    client, room_id, employee, colleague, non_member
):
    message = create_message(room_id, employee)
    add_members(client, employee, room_id, non_member)

    for user in (employee, colleague, non_member):
        mark_read(client, user, room_id, 2)

    assert get_read_count(client, employee, message).json == {"readCount": 1}


def test_only_the_sender_sees_the_read_count(client, room_id, employee, colleague):
    assert get_read_count(client, colleague, create_message(room_id, employee)).status_code == 403
