"""The production entry point: `gunicorn kairan.wsgi:app`."""

from kairan.production import create_production_app

app = create_production_app()
