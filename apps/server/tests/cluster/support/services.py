"""The commands that start each part of a deployment inside `directory`."""

import os
import pwd
import shutil
import signal
import subprocess
import sys
from pathlib import Path

from tests.cluster.support.processes import TIMEOUT_SECONDS, Service

SERVER_DIRECTORY = Path(__file__).parents[3]
NGINX_SITE_PATH = SERVER_DIRECTORY.parents[1] / "deploy" / "nginx.conf"
IS_ROOT = os.geteuid() == 0

NGINX_MAIN_CONFIGURATION = """
daemon off;
pid nginx.pid;
error_log stderr;
events {}
http {
    access_log off;
    client_body_temp_path nginx-temp;
    fastcgi_temp_path nginx-temp;
    proxy_temp_path nginx-temp;
    scgi_temp_path nginx-temp;
    uwsgi_temp_path nginx-temp;
    include site.conf;
}
"""


def find_postgresql_program(name):
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


def create_postgresql(directory, port, password):
    # PostgreSQL refuses to run as root.
    user_id = pwd.getpwnam("nobody").pw_uid if IS_ROOT else os.geteuid()
    data_directory = directory / "postgresql"
    data_directory.mkdir()
    password_path = directory / "postgresql-password"
    password_path.touch(mode=0o600)
    password_path.write_text(password)
    for path in (data_directory, password_path):
        shutil.chown(path, user_id)

    initdb = [find_postgresql_program("initdb"), data_directory, "--no-sync", "--no-locale"]
    initdb += ["--encoding=UTF8", "--username=kairan", f"--pwfile={password_path}"]
    subprocess.check_output([*initdb, "--auth=scram-sha-256"], user=user_id, cwd=directory)

    command = [find_postgresql_program("postgres"), "-D", data_directory, f"--port={port}"]
    command += ["--listen_addresses=127.0.0.1", "--unix_socket_directories=", "--fsync=off"]
    # SIGINT is the fast shutdown, which aborts open transactions.
    return Service(command, directory / "postgresql.log", signal.SIGINT, user=user_id)


def create_redis(directory, port, password):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return Service([*command, "--requirepass", password], directory / "redis.log")


def create_gunicorn(directory, port, environment, worker_count):
    command = [sys.executable, "-m", "gunicorn", "kairan.wsgi:app", f"--bind=127.0.0.1:{port}"]
    # The long `--timeout` keeps the master from replacing a worker that a test has suspended.
    command += [f"--workers={worker_count}", f"--timeout={TIMEOUT_SECONDS}", "--graceful-timeout=1"]
    return Service(command, directory / "gunicorn.log", cwd=SERVER_DIRECTORY, env=environment)


def create_celery(directory, environment):
    command = [sys.executable, "-m", "celery", "--quiet", "-A", "kairan.worker", "worker", "--beat"]
    command += [f"--schedule={directory / 'schedule'}", "--concurrency=2"]
    return Service(command, directory / "celery.log", cwd=SERVER_DIRECTORY, env=environment)


def create_nginx(directory, port, gunicorn_port, certificate):
    """Serve the committed configuration, with only its addresses and paths replaced."""
    certificate.cert_chain_pems[0].write_to_path(directory / "fullchain.pem")
    certificate.private_key_pem.write_to_path(directory / "privkey.pem")
    site = NGINX_SITE_PATH.read_text()
    for original, replacement in {
        "listen 443": f"listen 127.0.0.1:{port}",
        "127.0.0.1:8000": f"127.0.0.1:{gunicorn_port}",
        "/etc/kairan": str(directory),
        "/var/log/nginx/kairan.log": str(directory / "nginx.log"),
    }.items():
        assert original in site, f"{NGINX_SITE_PATH} does not contain {original!r}"
        site = site.replace(original, replacement)
    (directory / "site.conf").write_text(site)
    (directory / "nginx.conf").write_text(NGINX_MAIN_CONFIGURATION)

    # Debian installs nginx outside the PATH of users other than root.
    program = shutil.which("nginx") or "/usr/sbin/nginx"
    command = [program, "-p", directory, "-c", "nginx.conf", "-e", "stderr"]
    return Service(command, directory / "nginx.log")
