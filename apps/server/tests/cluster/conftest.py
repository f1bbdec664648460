import signal
from contextlib import ExitStack, closing
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from dev.mailer import ConsoleMailer
from dev.push_sender import FakePushSender
from kairan.app import create_app
from kairan.core.database import db
from kairan.core.services import Services
from kairan.core.settings import Settings
from tests.cluster.support.cluster import WORKER_COUNT, Cluster
from tests.cluster.support.device import Device
from tests.cluster.support.processes import suspend_processes, wait_until
from tests.cluster.support.traffic import Traffic
from tests.support.environment import ENCRYPTION_KEY, SECRET_KEY
from tests.support.factories import create_manager
from tests.support.gateway import start_gateway
from tests.support.rooms import create_room

LOG_TAIL_LINE_COUNT = 15


def print_log_tails(directory):
    """pytest shows this output only for a failure."""
    for path in sorted(directory.glob("*.log")):
        lines = [line for line in path.read_text().splitlines() if '"INFO"' not in line]
        print(f"--- {path.name}", *lines[-LOG_TAIL_LINE_COUNT:], sep="\n")


@pytest.fixture(scope="session")
def gateway():
    with start_gateway() as server:
        yield server


@pytest.fixture(scope="session")
def cluster(gateway):
    # SIGTERM would otherwise end pytest without the teardown that stops the servers.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with ExitStack() as exit_stack:
        # Under root, PostgreSQL and nginx run as `nobody`, who cannot enter pytest's `tmp_path`.
        directory = Path(exit_stack.enter_context(TemporaryDirectory("-kairan", dir="/tmp")))
        directory.chmod(0o711)
        try:
            yield Cluster(directory, gateway.url, exit_stack)
        except Exception:
            print_log_tails(directory)
            raise


@pytest.fixture(scope="session")
def app(cluster):
    """An app on the cluster's database, through which the factories write."""
    settings = Settings(
        database_url=cluster.database_url,
        redis_url=None,
        secret_key=SECRET_KEY,
        encryption_key=ENCRYPTION_KEY,
        media_directory=cluster.media_directory,
    )
    return create_app(settings, Services(ConsoleMailer(), FakePushSender()))


@pytest.fixture(autouse=True)
def app_context(app, cluster):
    """Each test has its own organization, so the tables are not emptied."""
    with app.app_context():
        yield
    print_log_tails(cluster.directory)


@pytest.fixture
def device(cluster, manager):
    with closing(Device(cluster, manager)) as device:
        wait_until(device.connect_socket, "a socket connection")
        yield device


@pytest.fixture
def members(store):
    return [create_manager(store) for _ in range(WORKER_COUNT)]


@pytest.fixture
def room_id(members):
    return create_room(*members)


@pytest.fixture
def devices(cluster, members, room_id):
    """One device for each gunicorn worker, with its socket on that worker."""
    with ExitStack() as exit_stack:
        devices = [exit_stack.enter_context(closing(Device(cluster, user))) for user in members]
        workers = cluster.list_gunicorn_workers()
        for device, worker in zip(devices, workers, strict=True):
            with suspend_processes(set(workers) - {worker}):
                wait_until(device.connect_socket, f"a socket on worker {worker.pid}")
        yield devices


@pytest.fixture
def traffic(devices, store, room_id, gateway):
    # An open transaction would not survive a restart of PostgreSQL.
    db.session.commit()
    traffic = Traffic(devices, store, room_id, gateway)
    try:
        traffic.wait_for_rounds(3)
        yield traffic
    finally:
        traffic.stop()
