import socket

import pytest

from kairan.core.database import db
from kairan.core.push import Push, PushDeliveryError
from kairan.core.settings import PushSettings
from kairan.push.gateway import create_push_sender
from kairan.push.models import PushDevice
from tests.support.clients import build_auth_headers, record_statements
from tests.support.push import MENTION_PUSH, register_device

CONTENT = {
    "title": "Kairan",
    "message": "Someone mentioned you.",
    "data": {"type": "mention", "refId": str(MENTION_PUSH.ref_id)},
}


@pytest.fixture(autouse=True)
def ios_device(client, employee):
    register_device(client, build_auth_headers(employee), "ios-token")
    return db.session.get_one(PushDevice, "ios-token")


def test_ios_notification_names_the_bundle_as_its_topic(gateway, gateway_sender, employee):
    gateway_sender.send(employee.id, MENTION_PUSH)

    assert gateway.batches == [
        [{"tokens": ["ios-token"], "platform": 1, "topic": "app.kairan.mobile", **CONTENT}]
    ]


def test_android_notification_has_no_topic(client, gateway, gateway_sender, manager):
    register_device(client, build_auth_headers(manager), "android-token", "android")

    gateway_sender.send(manager.id, MENTION_PUSH)

    assert gateway.batches == [[{"tokens": ["android-token"], "platform": 2, **CONTENT}]]


def test_request_carries_the_bearer_token(gateway, gateway_sender, employee):
    gateway_sender.send(employee.id, MENTION_PUSH)

    assert gateway.authorization == "Bearer gateway-token"


def test_user_without_a_device_causes_no_request(gateway, gateway_sender, manager):
    gateway_sender.send(manager.id, MENTION_PUSH)

    assert gateway.batches == []


@pytest.mark.parametrize("status_code", [401, 500])
def test_error_status_raises(gateway, gateway_sender, employee, status_code):
    gateway.status_code = status_code

    with pytest.raises(PushDeliveryError, match=f"status {status_code}"):
        gateway_sender.send(employee.id, MENTION_PUSH)


def test_gateway_that_never_answers_times_out(employee):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        settings = PushSettings(push_gateway_url=url, push_gateway_timeout_seconds=0.1)

        with pytest.raises(PushDeliveryError, match="Timeout"):
            create_push_sender(settings).send(employee.id, MENTION_PUSH)


@pytest.mark.parametrize(("push_count", "expected_sizes"), [(100, [100]), (101, [100, 1])])
def test_request_holds_at_most_100_notifications(
    gateway, gateway_sender, employee, push_count, expected_sizes
):
    gateway_sender.send_batch([Push([employee.id], MENTION_PUSH)] * push_count)

    assert [len(batch) for batch in gateway.batches] == expected_sizes


@pytest.mark.parametrize(("token_count", "expected_sizes"), [(500, [500]), (501, [500, 1])])
def test_notification_holds_at_most_500_tokens(
    gateway, gateway_sender, employee, ios_device, token_count, expected_sizes
):
    db.session.add_all(
        PushDevice(token=str(index), session_id=ios_device.session_id, platform=ios_device.platform)
        for index in range(1, token_count)
    )

    gateway_sender.send(employee.id, MENTION_PUSH)

    assert [len(item["tokens"]) for item in gateway.batches[0]] == expected_sizes


def test_sender_without_a_gateway_address_looks_up_no_device(employee):
    with record_statements() as statements:
        create_push_sender(PushSettings(push_gateway_url=None)).send(employee.id, MENTION_PUSH)

    assert statements == []
