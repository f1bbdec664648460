from flask import request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

limiter = Limiter(
    key_func=get_remote_address,
    # A socket event has no endpoint, and Flask-Limiter skips a request without an identifier.
    request_identifier=lambda: request.endpoint or "socket",
    in_memory_fallback_enabled=True,
    storage_options={"socket_timeout": 1, "socket_connect_timeout": 1},
)
