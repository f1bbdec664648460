"""The Celery entry point: `celery -A kairan.worker worker --beat`."""

from celery import Celery

from kairan.production import create_production_app
from kairan.schedule import build_beat_schedule

celery: Celery = create_production_app().extensions["celery"]
celery.conf.beat_schedule = build_beat_schedule()
