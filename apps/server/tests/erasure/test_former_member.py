"""What colleagues see after an erasure."""

import pytest

from tests.support.broadcasts import create_broadcast, get_copy
from tests.support.clients import call_api, connect_socket, list_values
from tests.support.comments import create_comment
from tests.support.erasure import request_deletion
from tests.support.factories import create_employee, create_hq_admin, create_post
from tests.support.files import create_attachment
from tests.support.groups import create_free_group
from tests.support.notices import list_notices
from tests.support.posts import list_feed
from tests.support.rooms import create_message, create_room, get_room


def test_post_stays_under_former_member(client, store, manager, employee):
    create_post(store, manager, requiresConfirm=True)

    request_deletion(client, manager)

    [post] = list_feed(client, employee, store, needsConfirmation=True)
    assert post["title"] == "New allergen sheet"
    assert (post["author"]["displayName"], post["author"]["role"]) == ("Former member", "employee")


def test_profile_is_empty(client, manager, employee):
    call_api(client, employee, "PUT", "/me/status", status="private")

    request_deletion(client, employee)

    profile = call_api(client, manager, "GET", f"/users/{employee.id}").json
    assert (profile["homeStoreName"], profile["status"]) == (None, "working")
    assert not profile["isActive"]


def test_comment_disappears_with_its_notice(client, store, manager, employee):
    post = create_post(store, manager)
    create_comment(post, employee)
    create_comment(post, manager, text="Yes, it does.")

    request_deletion(client, employee)

    assert list_values(client, manager, f"/posts/{post.id}/comments", "text") == ["Yes, it does."]
    assert list_notices(client, manager) == []


def test_every_copy_of_a_broadcast_loses_only_the_erased_file(
    client, hq_group, hq_admin, store, other_store
):
    editor = create_hq_admin(hq_group)
    erased_id = str(create_attachment(hq_admin, file_name="prices.pdf").id)
    kept_id = str(create_attachment(editor, file_name="recipes.pdf").id)
    broadcast_id = create_broadcast(hq_admin, attachmentIds=[erased_id])
    call_api(client, editor, "PATCH", f"/posts/{broadcast_id}", attachmentIds=[erased_id, kept_id])

    request_deletion(client, hq_admin)

    for group in (store, other_store):
        reader = create_employee(group)
        assert get_copy(client, reader, group)["attachmentIds"] == [kept_id]
        assert list_feed(client, reader, group, searchText="prices") == []
        assert len(list_feed(client, reader, group, searchText="recipes")) == 1


@pytest.mark.parametrize(
    ("name", "body", "expected_body"),
    [
        ("Ren", "@Ren, @Ren!", "@Former member, @Former member!"),
        ("Ren", "@Ren and @Ren Sato", "@Former member and @Ren Sato"),
        ("Ren", "@Ren and @Renata", "@Former member and @Renata"),
        ("Sato", "@Sato, mail info@Sato.example", "@Former member, mail info@Sato.example"),
        ("佐藤 蓮", "明日は@佐藤 蓮さん", "明日は@Former memberさん"),
        ("R. (bar)", "@R. (bar) closes", "@Former member closes"),
    ],
)
def test_mention_is_redacted_without_an_edit(client, store, employee, name, body, expected_body):
    user = create_employee(store, name)
    create_post(store, employee, body=body, mentionedUserIds=[user.id, employee.id])

    request_deletion(client, user)

    [post] = list_feed(client, employee, store)
    assert (post["body"], post["editedAt"]) == (expected_body, None)


def test_unread_messages_are_no_longer_counted(client, manager, employee):
    room_id = create_room(employee, manager)
    for _ in range(3):
        create_message(room_id, employee)
    assert get_room(client, manager, room_id)["unreadCount"] == 3

    request_deletion(client, employee)

    assert get_room(client, manager, room_id)["unreadCount"] == 0


def test_room_passes_to_a_remaining_member(client, manager, employee):
    room_id = create_room(employee, manager, name="Weekend crew")

    request_deletion(client, employee)

    room = get_room(client, manager, room_id)
    assert (room["name"], room["createdBy"]) == ("Weekend crew", str(manager.id))


def test_free_group_passes_to_a_remaining_member(client, manager, employee):
    group = create_free_group(employee, manager)

    request_deletion(client, employee)

    details = call_api(client, manager, "GET", f"/groups/{group.id}").json
    assert details["ownerId"] == str(manager.id)


def test_room_passes_to_a_deactivated_last_member(client, hq_admin, manager, employee):
    room_id = create_room(employee, manager)
    call_api(client, hq_admin, "POST", f"/members/{manager.id}/deactivate")

    request_deletion(client, employee)

    call_api(client, hq_admin, "POST", f"/members/{manager.id}/reactivate")
    assert get_room(client, manager, room_id)["createdBy"] == str(manager.id)


def test_only_colleagues_receive_the_event(client, other_store, manager, employee):
    colleague, non_member = connect_socket(manager), connect_socket(create_employee(other_store))

    request_deletion(client, employee)

    [event] = colleague.get_payloads("user:erased")
    assert event["user"]["displayName"] == "Former member"
    assert non_member.get_payloads("user:erased") == []
