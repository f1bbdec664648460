from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError as BrokerError
from redis import TimeoutError as RedisTimeoutError

from kairan.core import redis_circuit


@pytest.mark.parametrize("error", [RedisTimeoutError, BrokerError])
@pytest.mark.parametrize(("elapsed_seconds", "expected_result"), [(2.9, None), (3, "PONG")])
def test_failure_skips_redis_for_3_seconds(monkeypatch, error, elapsed_seconds, expected_result):
    clock = Mock(return_value=0)
    monkeypatch.setattr(redis_circuit, "time", Mock(monotonic=clock))
    circuit = redis_circuit.RedisCircuit()
    circuit.call(Mock(side_effect=error))

    clock.return_value = elapsed_seconds

    assert circuit.call(lambda: "PONG") == expected_result
