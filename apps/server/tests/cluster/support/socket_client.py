import json

import websocket

from tests.cluster.support.processes import TIMEOUT_SECONDS

# Packet prefixes of Engine.IO 4 and Socket.IO 5.
PING, PONG = "2", "3"
CONNECT, DISCONNECT, EVENT, ACKNOWLEDGEMENT, CONNECT_ERROR = "40", "41", "42", "43", "44"
# A client awaits one acknowledgement at a time, so it can reuse the id.
ACKNOWLEDGEMENT_ID = "1"

SOCKET_ERRORS = (OSError, websocket.WebSocketException)


class SocketClient:
    """A blocking Socket.IO connection. Unlike `socketio.Client`, it can send malformed frames."""

    def __init__(self, cluster, connect_timeout=TIMEOUT_SECONDS):
        self.events = []
        self.websocket = websocket.create_connection(
            f"{cluster.url.replace('https', 'wss')}/socket.io/?EIO=4&transport=websocket",
            sslopt={"context": cluster.tls_context},
            http_no_proxy=["*"],
            timeout=connect_timeout,
        )
        self.websocket.settimeout(TIMEOUT_SECONDS)

    def authenticate(self, token):
        self.websocket.send(CONNECT + json.dumps({"token": token}))
        self._receive_packet(CONNECT)

    def send_message(self, payload):
        """Emit `message:send` and return its acknowledgement."""
        self.websocket.send(EVENT + ACKNOWLEDGEMENT_ID + json.dumps(["message:send", payload]))
        return self._receive_packet(ACKNOWLEDGEMENT + ACKNOWLEDGEMENT_ID)[0]

    def get_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    def close(self):
        self.websocket.shutdown()

    def _receive_packet(self, prefix):
        """Return the data of the next packet with `prefix`, and record the events before it."""
        while not (frame := self.websocket.recv()).startswith(prefix):
            if frame == PING:
                self.websocket.send(PONG)
            elif frame.startswith(EVENT):
                self.events.append(json.loads(frame.removeprefix(EVENT)))
            elif not frame or frame.startswith((DISCONNECT, CONNECT_ERROR)):
                raise ConnectionError(f"The server ended the connection with frame {frame!r}")
        return json.loads(frame.removeprefix(prefix))
