import signal
import socket
import subprocess
import time
from contextlib import contextmanager, suppress

import psutil

TIMEOUT_SECONDS = 120


def wait_until(condition, description, interval_seconds=0.1):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise AssertionError(f"Timed out after {TIMEOUT_SECONDS} s waiting for {description}")
        time.sleep(interval_seconds)
    return result


@contextmanager
def reserve_port():
    """Yield a loopback port that Linux assigns to no other socket while its server is down."""
    with socket.socket() as reservation:
        reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


@contextmanager
def suspend_processes(processes):
    try:
        for process in processes:
            process.suspend()
        yield
    finally:
        for process in processes:
            process.resume()


class Service:
    """A restartable server process. As a context manager, it runs for the length of the block."""

    def __init__(self, command, log_path, stop_signal=signal.SIGTERM, **popen_options):
        self.log_path = log_path
        self._command = command
        self._stop_signal = stop_signal
        self._popen_options = {"cwd": log_path.parent, **popen_options}

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.stop()

    def start(self):
        with self.log_path.open("ab") as log:
            self.process = psutil.Popen(
                self._command,
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=log,
                **self._popen_options,
            )

    def is_running(self):
        return self.process.poll() is None

    def stop(self):
        if not self.is_running():
            return
        self.process.send_signal(self._stop_signal)
        try:
            self.process.wait(timeout=30)
        except psutil.TimeoutExpired:
            self.kill()

    def kill(self):
        """Send SIGKILL to the process and its descendants."""
        # A suspended parent cannot fork between the listing and the signal.
        self.process.suspend()
        for process in [*self.process.children(recursive=True), self.process]:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self.process.wait()

    @contextmanager
    def stop_temporarily(self):
        self.stop()
        try:
            yield
        finally:
            self.start()
