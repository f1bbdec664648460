from flask import request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits.storage import MemoryStorage, RedisStorage
from redis import ConnectionPool

from kairan.core.redis_circuit import REDIS_TIMEOUT_OPTIONS, redis_circuit

SCHEME_PREFIX = "fallback+"

limiter = Limiter(
    key_func=get_remote_address,
    # A socket event has no endpoint, and Flask-Limiter skips a request without an identifier.
    request_identifier=lambda: request.endpoint or "socket",
)


class FallbackStorage(MemoryStorage):
    """Fixed-window counters in Redis, or in memory while Redis fails.

    Flask-Limiter's own fallback waits for two timeouts, and fails every concurrent request but one.
    """

    STORAGE_SCHEME = [f"{SCHEME_PREFIX}redis", f"{SCHEME_PREFIX}rediss"]  # noqa: RUF012  # The base class declares no `ClassVar`.

    def __init__(self, uri: str) -> None:
        super().__init__()
        redis_url = uri.removeprefix(SCHEME_PREFIX)
        pool = ConnectionPool.from_url(redis_url, **REDIS_TIMEOUT_OPTIONS)
        self._redis = RedisStorage(redis_url, connection_pool=pool)

    def incr(self, key: str, expiry: float, amount: int = 1) -> int:
        count = redis_circuit.call(lambda: self._redis.incr(key, int(expiry), amount))
        return super().incr(key, expiry, amount) if count is None else count

    def get(self, key: str) -> int:
        count = redis_circuit.call(lambda: self._redis.get(key))
        return super().get(key) if count is None else count

    def get_expiry(self, key: str) -> float:
        return redis_circuit.call(lambda: self._redis.get_expiry(key)) or super().get_expiry(key)


def build_storage_uri(redis_url: str | None) -> str:
    return f"{SCHEME_PREFIX}{redis_url}" if redis_url else "memory://"
