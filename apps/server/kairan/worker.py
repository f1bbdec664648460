"""The Celery entry point: `celery -A kairan.worker worker --beat`."""

from celery import Celery, signals

from kairan.core.logs import request_id
from kairan.production import create_production_app
from kairan.schedule import build_beat_schedule

celery: Celery = create_production_app().extensions["celery"]
celery.conf.beat_schedule = build_beat_schedule()


@signals.setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""


@signals.task_prerun.connect
def assign_request_id(task_id: str, **_: object) -> None:
    request_id.set(task_id)
