from functools import partial

import pytest
from redis import Redis

from tests.cluster.support.cluster import WORKER_COUNT
from tests.cluster.support.processes import suspend_processes, wait_until
from tests.support.groups import format_time_from_now

MAX_WRITE_SECONDS = 3
# Long enough for each circuit breaker to try Redis again during the outage.
OUTAGE_ROUND_COUNT = 20


@pytest.fixture(params=["stopped", "hung"])
def interrupt_redis(request, cluster):
    if request.param == "stopped":
        return cluster.redis.stop_temporarily
    return partial(suspend_processes, [cluster.redis.process])


@pytest.fixture
def redis(cluster):
    with Redis.from_url(cluster.redis_url) as client:
        yield client


def send_wrong_help_code(device):
    body = {"code": "WRONG", "expiresAt": format_time_from_now(days=1)}
    return device.http.post("/help-memberships", json=body)


def test_idle_subscription_outlasts_the_publish_timeout(devices, redis):
    def count_idle_subscriptions():
        clients = redis.client_list("pubsub")
        return sum(client["sub"] == "1" and int(client["idle"]) >= 3 for client in clients)

    assert wait_until(lambda: count_idle_subscriptions() == WORKER_COUNT, "idle subscriptions")


def test_limiter_counts_in_redis(device, redis):
    def send_code_and_list_counters():
        send_wrong_help_code(device)
        return redis.keys(f"*{device.user_id}*")

    assert wait_until(send_code_and_list_counters, "a counter in Redis", interval_seconds=1)


def test_writes_succeed_within_3_seconds_without_redis(traffic, devices, interrupt_redis):
    def measure_slowest_write():
        for device in devices:
            device.attempts.clear()
        with interrupt_redis():
            traffic.wait_for_rounds(OUTAGE_ROUND_COUNT)
        attempts = [attempt for device in devices for attempt in device.attempts]
        assert {attempt.status for attempt in attempts} == {200, 201}
        return max(attempt.duration_seconds for attempt in attempts)

    # Accumulated timeouts would slow every outage, whereas a stall of the machine slows one.
    assert any(measure_slowest_write() < MAX_WRITE_SECONDS for _ in range(3))
    traffic.assert_recovery()


def test_celery_survives_losing_redis_while_it_holds_tasks(cluster, traffic):
    with suspend_processes(cluster.celery.process.children()):
        traffic.wait_for_rounds(3)
        with cluster.redis.stop_temporarily():
            traffic.wait_for_rounds(3)

    traffic.assert_recovery()


def test_sign_out_revokes_the_session_without_redis(device, interrupt_redis):
    body = {"refreshToken": device.tokens.refresh_token}

    with interrupt_redis():
        sign_out_response = device.http.post("/auth/sign-out", json=body)
        profile_response = device.http.get("/me")

    assert (sign_out_response.status_code, profile_response.status_code) == (204, 401)


def test_limiter_counts_in_each_worker_without_redis(device, interrupt_redis):
    with interrupt_redis():
        responses = [send_wrong_help_code(device) for _ in range(10 * WORKER_COUNT + 1)]

    assert [response.status_code for response in responses[:10]] == [404] * 10
    assert {response.status_code for response in responses} == {404, 429}
