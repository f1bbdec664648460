"""Limits that span features, and the `Retry-After` header."""

import json
from datetime import timedelta

import pytest

from tests.support.clients import build_auth_headers, connect_socket
from tests.support.comments import build_comment_request
from tests.support.factories import build_post_request, create_post
from tests.support.sign_in import EMAIL, verify_code

MEGABYTE = 1024 * 1024

pytestmark = pytest.mark.usefixtures("frozen_clock")


def send_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(MEGABYTE, 204), (MEGABYTE + 1, 413)])
def test_json_body_is_limited_to_1_megabyte(client, size_bytes, expected_status):
    body = json.dumps({"email": EMAIL}).ljust(size_bytes)

    response = client.post("/auth/code", data=body, content_type="application/json")

    assert response.status_code == expected_status


def test_codes_are_limited_to_300_an_hour_for_an_ip_address(client):
    responses = [send_code(client, f"staff{index}@shop.example") for index in range(301)]

    assert [response.status_code for response in responses] == [204] * 300 + [429]
    assert "300 in 60 minutes" in responses[-1].json["message"]


def test_messages_posts_and_comments_share_300_a_minute(client, store, employee):
    headers, socket = build_auth_headers(employee), connect_socket(employee)
    writes = [
        ("/posts", build_post_request(store)),
        (f"/posts/{create_post(store, employee).id}/comments", build_comment_request()),
    ]
    for _ in range(298):
        socket.emit("message:send", {})

    responses = [client.post(path, json=body, headers=headers) for path, body in writes * 2]

    assert [response.status_code for response in responses] == [201, 201, 429, 429]


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-2, 429), (0, 204)])
def test_retry_after_names_the_end_of_a_rate_limit(
    client, time_machine, offset_seconds, expected_status
):
    responses = [send_code(client) for _ in range(6)]
    retry_after_seconds = int(responses[-1].headers["Retry-After"])

    time_machine.shift(timedelta(seconds=retry_after_seconds + offset_seconds))

    assert send_code(client).status_code == expected_status


def test_retry_after_names_the_end_of_a_sign_in_lock(client):
    responses = [verify_code(client, "not-the-code") for _ in range(6)]

    assert responses[-1].headers["Retry-After"] == "900"
