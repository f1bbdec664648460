"""Logs of one JSON object a line, without users' content."""

import json
import logging
import logging.config
import re
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

QUERY_STRING = re.compile(r"\?\S+")

# Identifies the HTTP request, socket connection or Celery task that is being served.
request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


class JsonFormatter(logging.Formatter):
    """Formats a record, together with the `fields` dictionary of its `extra` argument."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "processId": record.process,
            "requestId": request_id.get(),
            # gunicorn names the URL of a failed request, whose query string can hold search text.
            "message": QUERY_STRING.sub("", record.getMessage()),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exceptions"] = describe_exception_chain(record.exc_info[1])
        return json.dumps(entry)


def describe_exception_chain(error: BaseException | None) -> list[dict[str, object]]:
    """List `error` and its causes without their text, which can quote a row or an input."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return [describe_exception(item) for item in chain]


def describe_exception(error: BaseException) -> dict[str, object]:
    frames = traceback.extract_tb(error.__traceback__)
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    }


def redact_task_error(record: logging.LogRecord) -> bool:
    """Remove the exception text that Celery puts into the message about a failed task."""
    if isinstance(record.args, dict):
        record.args = {**record.args, "exc": "[redacted]"}
    return True


def configure_logging() -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            # At INFO, libraries log URLs, IP addresses and socket payloads.
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "kairan": {"level": "INFO"},
                "alembic.runtime.migration": {"level": "INFO"},
                "celery.app.trace": {"level": "INFO", "filters": [redact_task_error]},
                # These three would otherwise write plain text through handlers of their own.
                "gunicorn.error": {"propagate": True},
                "engineio.server": {"level": "ERROR"},
                "socketio.server": {"level": "ERROR"},
            },
        }
    )
    logging.captureWarnings(True)
