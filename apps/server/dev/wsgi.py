"""The development entry point: `gunicorn dev.wsgi:app`."""

from dev.app import create_dev_app
from dev.settings import get_database_url

app = create_dev_app(get_database_url())
