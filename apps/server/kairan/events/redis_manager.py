import json
import logging
import time
from collections.abc import Iterator

from redis import Redis, RedisError
from socketio import PubSubManager

from kairan.core.redis_circuit import REDIS_TIMEOUT_OPTIONS, redis_circuit

CHANNEL = "kairan-events"
RESUBSCRIBE_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class RedisEventManager(PubSubManager):  # type: ignore[misc]  # python-socketio has no types.
    """Carries events between processes.

    `socketio.RedisManager` waits for two timeouts on every event while Redis hangs, and takes up
    to a minute to resubscribe after an outage.
    """

    name = "redis"

    def __init__(self, redis_url: str) -> None:
        super().__init__(channel=CHANNEL)
        self._redis = Redis.from_url(redis_url, socket_keepalive=True, **REDIS_TIMEOUT_OPTIONS)

    def _publish(self, data: object) -> None:
        redis_circuit.call(lambda: self._redis.publish(self.channel, json.dumps(data)))

    def _listen(self) -> Iterator[bytes]:
        while True:
            try:
                yield from self._receive_messages()
            except RedisError as error:
                logger.warning("Redis subscription failed with %s", type(error).__name__)
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _receive_messages(self) -> Iterator[bytes]:
        with self._redis.pubsub(ignore_subscribe_messages=True) as subscription:
            subscription.subscribe(self.channel)
            # `listen` ignores `socket_timeout`, so an idle subscription stays open.
            for message in subscription.listen():  # type: ignore[no-untyped-call]  # redis-py does not annotate it.
                yield message["data"]
