import pytest

from kairan.erasure import service
from tests.support.clients import build_auth_headers, call_api, connect_socket
from tests.support.comments import build_comment_request
from tests.support.factories import build_post_request, create_employee, create_invite
from tests.support.files import PDF, build_image, upload_file
from tests.support.groups import create_free_group, request_help
from tests.support.integrations import IntegrationClient, build_summary, build_survey_row
from tests.support.push import register_device
from tests.support.rooms import build_message_request, create_room, remove_member
from tests.support.sign_in import request_code


@pytest.fixture
def employee(store):
    return create_employee(store, "Ren Sato", "marker@shop.example")


@pytest.fixture
def broker_outage(monkeypatch):
    """Drop the task that a deletion request enqueues."""
    monkeypatch.setattr(service, "enqueue_task", lambda *_args: None)


@pytest.fixture
def write_user_data(client, mailer, hq_admin, store, other_store, manager, employee):
    """A function that uses every feature as `employee`, with "marker" in all that is theirs."""

    def send_request(user, method, path, **body):
        response = call_api(client, user, method, path, **body)
        assert response.status_code < 300
        return response.json

    def upload_document():
        return upload_file(client, employee, PDF + b"marker", "marker.pdf").json["id"]

    def write_posts(mention):
        own_post = build_post_request(store, attachmentIds=[upload_document()])
        send_request(employee, "POST", "/posts", **own_post)
        post = build_post_request(store, body="Ask @Ren Sato", requiresConfirm=True, **mention)
        path = f"/posts/{send_request(manager, 'POST', '/posts', **post)['id']}"
        send_request(manager, "POST", f"{path}/reminders")
        send_request(employee, "POST", f"{path}/confirm")
        for author, text in ((employee, "marker"), (manager, "Thanks @Ren Sato")):
            comment = build_comment_request(text=text, **mention)
            send_request(author, "POST", f"{path}/comments", **comment)

    def write_messages(mention):
        room_id = create_room(employee, manager)
        for sender, fields in (
            (employee, {"text": "marker", "attachmentId": upload_document()}),
            (manager, {"text": "@Ren Satoさん", **mention}),
        ):
            message = build_message_request(room_id, **fields)
            assert connect_socket(sender).emit("message:send", message)["ok"]
        remove_member(client, manager, create_room(employee, manager, name="marker"), manager)

    def write_account():
        avatar_id = upload_file(client, employee, build_image(), "marker.jpg").json["id"]
        send_request(employee, "PATCH", "/me", displayName="Ren Sato-Vega", avatarKey=avatar_id)
        send_request(employee, "PUT", "/me/status", status="private")
        survey_row = build_survey_row(
            employee,
            summary=build_summary(name="marker"),
            surveyAnswerUrl="https://survey.example/marker",
        )
        IntegrationClient(client, hq_admin).deliver_rows(survey_row)
        register_device(client, build_auth_headers(employee), "device-token")
        request_code(client, mailer, employee.email)
        request_help(client, employee, other_store)
        create_free_group(employee, manager)
        create_invite(store, created_by=employee.id)
        upload_document()

    def write_data():
        mention = {"mentionedUserIds": [str(employee.id)]}
        write_posts(mention)
        write_messages(mention)
        write_account()

    return write_data
