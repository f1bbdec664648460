import subprocess
import sys

import pytest

from tests.support.environment import ENCRYPTION_KEY, SECRET_KEY


@pytest.fixture
def environment(app, tmp_path):
    return {
        "DATABASE_URL": app.extensions["settings"].database_url,
        # Listing the routes opens no connection.
        "REDIS_URL": "redis://redis.invalid/0",
        "SECRET_KEY": SECRET_KEY,
        "ENCRYPTION_KEY": ENCRYPTION_KEY,
        "MEDIA_DIRECTORY": str(tmp_path),
        "SMTP_HOST": "smtp.invalid",
        "SMTP_PORT": "2525",
        "MAIL_FROM": "kairan@shop.example",
    }


def list_production_routes(environment):
    command = [sys.executable, "-m", "flask", "--app", "kairan.wsgi", "routes"]
    return subprocess.run(command, env=environment, capture_output=True, text=True)


def test_production_app_has_no_dev_route(environment):
    routes = list_production_routes(environment).stdout

    assert "/auth/code" in routes
    assert "/dev/" not in routes


def test_production_app_names_each_invalid_setting(environment):
    del environment["SECRET_KEY"]
    environment["ENCRYPTION_KEY"] = "c2hvcnQ="
    environment["CODE_RATE_LIMIT_PER_ADDRESS"] = "5 per 15 min"

    result = list_production_routes(environment)

    assert result.returncode == 1
    assert "SECRET_KEY: Field required" in result.stderr
    assert "must decode to 32 bytes, got 5" in result.stderr
    assert "CODE_RATE_LIMIT_PER_ADDRESS: " in result.stderr
