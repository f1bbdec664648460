"""The Celery entry point: `celery -A kairan.worker worker --beat`."""

from celery import Celery

from kairan.production import create_production_app

celery: Celery = create_production_app().extensions["celery"]
