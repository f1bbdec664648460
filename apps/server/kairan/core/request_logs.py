"""A request id and a log entry for each request."""

import logging
import re
import secrets
import time
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, Response, request

from kairan.core.logs import request_id

# The format of nginx's `$request_id`. Any other header value could carry content into the logs.
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f]{32}")
START_TIME_KEY = "kairan.start_time"

logger = logging.getLogger(__name__)


def install_request_logging(app: Flask) -> None:
    # Assigning to `wsgi_app` is how Flask's documentation adds middleware.
    app.wsgi_app = assign_request_ids(app.wsgi_app)  # type: ignore[assignment]
    app.after_request(log_response)


def assign_request_ids(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Wrap `wsgi_app`. Unlike a Flask hook, middleware also sees socket connections."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        header = environ.get("HTTP_X_REQUEST_ID", "")
        request_id.set(header if REQUEST_ID_PATTERN.fullmatch(header) else secrets.token_hex(16))
        environ[START_TIME_KEY] = time.perf_counter()
        return wsgi_app(environ, start_response)

    return handle_request


def log_response(response: Response) -> Response:
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - request.environ[START_TIME_KEY]) * 1000, 1),
    }
    logger.info("Request completed", extra={"fields": fields})
    response.headers.set("X-Request-ID", request_id.get())
    return response
