import os
import secrets
import ssl
import subprocess
import sys

import httpx
import trustme

from tests.cluster.support import services
from tests.cluster.support.processes import TIMEOUT_SECONDS, reserve_port, wait_until
from tests.support.environment import ENCRYPTION_KEY, SECRET_KEY

WORKER_COUNT = 3


class Cluster:
    """A deployment on loopback, with its own PostgreSQL and Redis. `exit_stack` stops it."""

    def __init__(self, directory, push_gateway_url, exit_stack):
        enter = exit_stack.enter_context
        postgresql_port, redis_port, smtp_port, gunicorn_port, nginx_port = (
            enter(reserve_port()) for _ in range(5)
        )
        password = secrets.token_hex()
        self.directory = directory
        self.url = f"https://127.0.0.1:{nginx_port}"
        self.gunicorn_url = f"http://127.0.0.1:{gunicorn_port}"
        self.postgresql_url = f"postgresql://kairan:{password}@127.0.0.1:{postgresql_port}"
        self.database_url = f"{self.postgresql_url}/postgres"
        self.redis_url = f"redis://:{password}@127.0.0.1:{redis_port}/0"
        self.media_directory = directory / "media"
        self.media_directory.mkdir()
        self.environment = {
            "PATH": os.environ["PATH"],
            "TMPDIR": str(directory),
            "DATABASE_URL": self.database_url,
            "REDIS_URL": self.redis_url,
            "SECRET_KEY": SECRET_KEY,
            "ENCRYPTION_KEY": ENCRYPTION_KEY,
            "MEDIA_DIRECTORY": str(self.media_directory),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_port),
            "MAIL_FROM": "kairan@shop.example",
            "PUSH_GATEWAY_URL": push_gateway_url,
            "TRUSTED_PROXY_COUNT": "1",
            "WRITE_RATE_LIMIT": "100000 per minute",
        }

        authority = trustme.CA()
        certificate = authority.issue_cert("127.0.0.1")
        self.tls_context = ssl.create_default_context()
        authority.configure_trust(self.tls_context)

        self.postgresql = enter(services.create_postgresql(directory, postgresql_port, password))
        self.redis = enter(services.create_redis(directory, redis_port, password))
        self.wait_for_postgresql()
        self._upgrade_database()
        self.celery = enter(services.create_celery(directory, self.environment))
        self.gunicorn = enter(
            services.create_gunicorn(directory, gunicorn_port, self.environment, WORKER_COUNT)
        )
        self.nginx = enter(services.create_nginx(directory, nginx_port, gunicorn_port, certificate))
        with self.create_client() as client:
            wait_until_healthy(client)

    def create_client(self, headers=None):
        return httpx.Client(
            base_url=self.url,
            headers=headers,
            verify=self.tls_context,
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )

    def wait_for_postgresql(self):
        command = [services.find_postgresql_program("pg_isready"), "-q", "-d", self.database_url]
        wait_until(lambda: subprocess.call(command) == 0, "PostgreSQL to accept connections")

    def list_gunicorn_workers(self):
        master = self.gunicorn.process
        wait_until(lambda: len(master.children()) == WORKER_COUNT, "every gunicorn worker")
        return master.children()

    def _upgrade_database(self):
        command = [sys.executable, "-m", "flask", "--app", "kairan.wsgi", "db", "upgrade"]
        subprocess.check_call(command, cwd=services.SERVER_DIRECTORY, env=self.environment)


def wait_until_healthy(client, url="/health"):
    def is_healthy():
        try:
            return client.get(url).is_success
        except httpx.TransportError:
            return False

    wait_until(is_healthy, f"{url} to answer 200")
