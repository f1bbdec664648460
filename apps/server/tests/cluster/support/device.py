import time
from contextlib import ExitStack
from typing import NamedTuple

import httpx

from tests.cluster.support.processes import wait_until
from tests.cluster.support.socket_client import SOCKET_ERRORS, SocketClient
from tests.support.clients import build_bearer_headers, create_tokens
from tests.support.push import register_device

# nginx can pass an upgrade to an idle connection of a suspended worker, which never answers.
CONNECT_TIMEOUT_SECONDS = 3


class Attempt(NamedTuple):
    """One transmission of a write. `status` is None if the connection failed."""

    status: int | None
    body: dict | None
    duration_seconds: float


class Device:
    """A client that follows the app's protocol: resend by `clientId`, synchronize by `since`."""

    def __init__(self, cluster, user):
        self.user_id = str(user.id)
        self.tokens = create_tokens(user)
        self.http = cluster.create_client(build_bearer_headers(self.tokens.access_token))
        self.socket = None
        self.attempts = []
        self._cluster = cluster
        self._messages_by_sequence_number = {}
        register_device(self.http, headers=None, token=self.user_id).raise_for_status()

    def connect_socket(self):
        """Return whether the handshake succeeded."""
        try:
            with ExitStack() as cleanup:
                socket = SocketClient(self._cluster, CONNECT_TIMEOUT_SECONDS)
                cleanup.callback(socket.close)
                socket.authenticate(self.tokens.access_token)
                cleanup.pop_all()
        except SOCKET_ERRORS:
            return False
        self.socket = socket
        return True

    def close(self):
        self.http.close()
        if self.socket:
            self.socket.close()

    def post_json(self, path, body):
        def transmit():
            try:
                response = self.http.post(path, json=body)
            except httpx.TransportError:
                return None, None
            return response.status_code, response.json()

        return self._send_until_acknowledged(transmit)

    def send_message(self, payload):
        def transmit():
            try:
                acknowledgement = self.socket.send_message(payload)
            except SOCKET_ERRORS:
                self._store_messages(self.socket.get_payloads("message:new"))
                self.socket.close()
                self.connect_socket()
                return None, None
            if acknowledgement["ok"]:
                return 200, acknowledgement["message"]
            return acknowledgement["status"], acknowledgement["error"]

        return self._send_until_acknowledged(transmit)

    def synchronize_messages(self, room_id):
        """Fetch what follows the last contiguous message, and return the room in order."""
        self._store_messages(self.socket.get_payloads("message:new"))
        since = 0
        while since + 1 in self._messages_by_sequence_number:
            since += 1
        self._store_messages(self.list_items(f"/rooms/{room_id}/messages", since=since))
        return [message for _, message in sorted(self._messages_by_sequence_number.items())]

    def list_items(self, path, **query):
        """Return the items of every page."""
        page = self.http.get(path, params={"limit": 100, **query}).raise_for_status().json()
        if not page["nextCursor"]:
            return page["items"]
        return page["items"] + self.list_items(path, **{**query, "cursor": page["nextCursor"]})

    def _store_messages(self, messages):
        self._messages_by_sequence_number |= {item["sequenceNumber"]: item for item in messages}

    def _send_until_acknowledged(self, transmit):
        def attempt_write():
            start_time = time.monotonic()
            status, body = transmit()
            self.attempts.append(Attempt(status, body, time.monotonic() - start_time))
            assert status in (200, 201, 503, None), f"Write answered {status}: {body}"
            return body if status in (200, 201) else None

        return wait_until(attempt_write, "the acknowledgement of a write")
