import pytest

from kairan.rooms.deleting import erase_user_from_rooms
from tests.support.clients import call_api, connect_socket, list_values
from tests.support.files import create_attachment, download_file
from tests.support.rooms import (
    create_message,
    delete_message,
    get_message_page,
    get_room,
    list_messages,
    remove_member,
)


def get_numbers(page):
    return [message["sequenceNumber"] for message in page["items"]]


def test_history_is_paged_newest_first(client, room_id, employee):
    for _ in range(3):
        create_message(room_id, employee)

    first = get_message_page(client, employee, room_id, "limit=2")
    second = get_message_page(client, employee, room_id, f"limit=2&cursor={first['nextCursor']}")

    assert (get_numbers(first), get_numbers(second)) == ([3, 2], [1])
    assert second["nextCursor"] is None


def test_since_is_paged_oldest_first(client, room_id, employee):
    for _ in range(4):
        create_message(room_id, employee)

    first = get_message_page(client, employee, room_id, "since=1&limit=2")
    second = get_message_page(client, employee, room_id, f"since=1&cursor={first['nextCursor']}")

    assert (get_numbers(first), get_numbers(second)) == ([2, 3], [4])
    assert first["lastSequenceNumber"] == 3


@pytest.mark.parametrize("query", ["since=-1", "since=2147483648", "cursor=x", "limit=101"])
def test_invalid_query_is_refused(client, room_id, employee, query):
    assert get_message_page(client, employee, room_id, query)["code"] == "invalid_field"


def test_reply_quotes_the_start_of_the_message(client, room_id, employee, colleague):
    quoted = create_message(room_id, employee, text="あ" * 300)
    create_message(room_id, colleague, replyToId=quoted.id)

    assert list_messages(client, employee, room_id)[0]["replyTo"]["text"] == "あ" * 200


def test_files_lists_only_messages_with_an_attachment(client, room_id, employee):
    message = create_message(room_id, employee, attachmentId=create_attachment(employee).id)
    create_message(room_id, employee)

    assert list_values(client, employee, f"/rooms/{room_id}/files", "id") == [str(message.id)]


def test_offline_reader_learns_of_a_deletion_once(client, room_id, employee, colleague):
    message = create_message(room_id, employee)

    delete_message(client, employee, message)
    delete_message(client, employee, message)

    (tombstone,) = list_messages(client, colleague, room_id, "since=1")
    assert (tombstone["kind"], tombstone["deletedMessageId"]) == ("tombstone", str(message.id))


def test_deleted_text_is_gone_from_every_response(client, room_id, employee, colleague):
    message = create_message(room_id, employee, text="Mistake", mentionedUserIds=[colleague.id])
    create_message(room_id, colleague, replyToId=message.id)

    delete_message(client, employee, message)

    for path in ("/rooms", "/notices", f"/rooms/{room_id}/messages"):
        response = call_api(client, colleague, "GET", path)
        assert response.json["items"]
        assert "Mistake" not in response.text


def test_deletion_removes_the_file(client, room_id, employee):
    attachment_id = create_attachment(employee).id

    delete_message(client, employee, create_message(room_id, employee, attachmentId=attachment_id))

    assert download_file(client, employee, attachment_id).status_code == 404


def test_only_the_sender_deletes(client, room_id, employee, colleague):
    assert delete_message(client, employee, create_message(room_id, colleague)).status_code == 403


def test_erasure_tombstones_messages_and_ends_the_membership(client, room_id, employee, colleague):
    for _ in range(3):
        create_message(room_id, employee)
    listener = connect_socket(colleague)

    erase_user_from_rooms(employee.id)
    erase_user_from_rooms(employee.id)

    room = get_room(client, colleague, room_id)
    assert (room["unreadCount"], room["lastMessage"]) == (0, None)
    assert room["memberIds"] == [room["createdBy"]] == [str(colleague.id)]
    assert get_numbers(get_message_page(client, colleague, room_id, "since=3")) == [4, 5, 6]
    assert listener.get_payloads("room:updated") == [{"roomId": room_id}]


def test_erasure_reaches_a_room_that_the_user_left(client, room_id, employee, colleague):
    create_message(room_id, colleague)
    remove_member(client, colleague, room_id, colleague)

    erase_user_from_rooms(colleague.id)

    assert list_messages(client, employee, room_id)[-1]["text"] is None
