from contextlib import closing, suppress

import pytest
from websocket import ABNF

from tests.cluster.support.socket_client import SOCKET_ERRORS, SocketClient

FRAMES = {
    "empty": "",
    "unknown packet type": "x",
    "truncated JSON": '421["message:send",{',
    "event without a name": "421[]",
    "event name that is an object": "421[{},{}]",
    "deep nesting": "421" + "[" * 100_000,
    "over 1 MB": "42" + "1" * 2_000_000,
    "binary": b"\xff\x00",
}


@pytest.mark.parametrize("frame", FRAMES.values(), ids=FRAMES)
def test_malformed_frame_is_ignored_or_ends_only_its_own_connection(cluster, device, frame):
    opcode = ABNF.OPCODE_BINARY if isinstance(frame, bytes) else ABNF.OPCODE_TEXT
    with closing(SocketClient(cluster)) as socket:
        socket.authenticate(device.tokens.access_token)

        with suppress(*SOCKET_ERRORS):
            socket.websocket.send(frame, opcode)
            # Returns or raises once the server has processed `frame`.
            socket.send_message({})

    assert device.socket.send_message({})["status"] == 422
