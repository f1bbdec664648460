import pytest

from tests.support.clients import call_api, connect_socket, list_values
from tests.support.files import PDF, create_attachment, download_file
from tests.support.rooms import (
    add_members,
    create_message,
    delete_message,
    get_room,
    list_messages,
    remove_member,
)


@pytest.fixture
def message(room_id, employee):
    return create_message(room_id, employee, attachmentId=create_attachment(employee).id)


def test_member_downloads_the_file(client, message, colleague):
    assert download_file(client, colleague, message.attachment_id).data == PDF


@pytest.mark.parametrize("fixture_name", ["non_member", "manager", "hq_admin"])
def test_non_member_gets_404(client, request, room_id, message, fixture_name):
    user = request.getfixturevalue(fixture_name)

    for suffix in ("", "/messages", "/messages?since=0", "/members", "/files"):
        assert call_api(client, user, "GET", f"/rooms/{room_id}{suffix}").status_code == 404
    assert download_file(client, user, message.attachment_id).status_code == 404
    assert delete_message(client, user, message).status_code == 404
    assert list_values(client, user, "/rooms", "id") == []


def test_later_member_sees_only_later_messages(client, room_id, message, employee, non_member):
    add_members(client, employee, room_id, non_member)

    for query in ("", "since=0"):
        kinds = [entry["kind"] for entry in list_messages(client, non_member, room_id, query)]
        assert kinds == ["members_added"]
    assert get_room(client, non_member, room_id)["unreadCount"] == 0
    assert download_file(client, non_member, message.attachment_id).status_code == 404


def test_later_member_gets_no_earlier_quote(client, room_id, message, employee, non_member):
    add_members(client, employee, room_id, non_member)
    later_socket, earlier_socket = connect_socket(non_member), connect_socket(employee)

    create_message(room_id, employee, replyToId=message.id)

    assert earlier_socket.get_payloads("message:new")[0]["replyTo"]["text"] == message.text
    assert later_socket.get_payloads("message:new")[0]["replyTo"] is None
    assert list_messages(client, non_member, room_id)[0]["replyTo"] is None


def test_notice_loses_its_source_after_removal(client, room_id, employee, colleague):
    create_message(room_id, employee, mentionedUserIds=[colleague.id])

    remove_member(client, employee, room_id, colleague)

    assert list_values(client, colleague, "/notices", "source") == [None]
