"""The circuit breaker that events, tasks and rate limits share."""

import logging
import time
from collections.abc import Callable
from typing import TypeVar

from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 1, "socket_connect_timeout": 1}
OPEN_SECONDS = 3

ResultT = TypeVar("ResultT")

logger = logging.getLogger(__name__)


class RedisCircuit:
    """Skips Redis for `OPEN_SECONDS` after a failure, so a request waits for one timeout only."""

    def __init__(self) -> None:
        self._open_until = 0.0

    def call(self, operation: Callable[[], ResultT]) -> ResultT | None:
        """Return the result of `operation`, or None if it failed or was skipped."""
        if time.monotonic() < self._open_until:
            return None
        try:
            return operation()
        except (RedisError, BrokerError) as error:
            self._open_until = time.monotonic() + OPEN_SECONDS
            logger.warning("Redis operation failed with %s", type(error).__name__)
            return None


redis_circuit = RedisCircuit()
