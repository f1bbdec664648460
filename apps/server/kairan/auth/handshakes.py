"""The queue of socket handshakes.

After a restart every app reconnects at once, and refetches its data when it is accepted. Accepting
them one by one keeps those refetches from exhausting the connection pool.
"""

from collections.abc import Iterator
from contextlib import contextmanager

from gevent.lock import Semaphore

from kairan.core.errors import UnavailableError

# Shorter than the 45 seconds after which Engine.IO closes a socket whose handler is blocked.
QUEUE_TIMEOUT_SECONDS = 40

semaphore = Semaphore(1)


@contextmanager
def acquire_handshake_slot() -> Iterator[None]:
    """Admit one handshake at a time, or refuse it after `QUEUE_TIMEOUT_SECONDS`."""
    if not semaphore.acquire(timeout=QUEUE_TIMEOUT_SECONDS):
        raise UnavailableError
    try:
        yield
    finally:
        semaphore.release()
