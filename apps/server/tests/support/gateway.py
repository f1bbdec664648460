import json
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.batches.append(body["notifications"])
        self.server.authorization = self.headers["Authorization"]
        self.send_response_only(self.server.status_code)
        self.end_headers()


class LocalGateway(HTTPServer):
    """Records the notifications of each request and answers with `status_code`."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), GatewayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/api/push"
        self.status_code = 200
        self.batches = []

    def get_tokens(self):
        return [token for batch in self.batches for item in batch for token in item["tokens"]]


@contextmanager
def start_gateway():
    with LocalGateway() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()
