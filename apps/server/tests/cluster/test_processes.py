from unittest.mock import patch

from tests.cluster.support.processes import wait_until
from tests.support.clients import build_auth_headers
from tests.support.factories import create_employee

UNAVAILABLE_ERROR = {
    "code": "unavailable",
    "message": "Kairan is briefly unavailable. Try again in a moment.",
    "field": None,
}


def wait_for_refusals(traffic, devices):
    def is_refused(device):
        return any(attempt.status in (503, None) for attempt in device.attempts)

    traffic.wait_until(lambda: all(map(is_refused, devices)), "a failed write on every device")


def test_event_from_celery_reaches_every_worker(traffic, devices, store):
    # Events are best effort, so a stall of the machine can drop a single one.
    def erase_employee_and_check_receipt():
        headers = build_auth_headers(create_employee(store))
        devices[0].http.post("/me/deletion-request", headers=headers).raise_for_status()
        return all(device.socket.get_payloads("user:erased") for device in devices)

    wait_until(erase_employee_and_check_receipt, "the event on every device", interval_seconds=2)

    traffic.assert_recovery()


def test_killed_gunicorn_worker_loses_nothing(cluster, traffic, devices):
    original_sockets = {device.socket for device in devices}

    cluster.list_gunicorn_workers()[0].kill()
    traffic.wait_for_rounds(3)

    assert {device.socket for device in devices} != original_sockets
    traffic.assert_recovery()


def test_gunicorn_restart_answers_503_and_loses_nothing(cluster, traffic, devices):
    with cluster.gunicorn.stop_temporarily():
        wait_for_refusals(traffic, devices)
        response = devices[0].http.get("/me")

    assert (response.status_code, response.json()) == (503, UNAVAILABLE_ERROR)
    traffic.assert_recovery()


def test_celery_killed_during_a_push_loses_nothing(cluster, traffic, gateway):
    def kill_celery_and_drop_request(*_):
        if cluster.celery.is_running():
            cluster.celery.kill()
        return False

    with patch.object(gateway, "verify_request", kill_celery_and_drop_request):
        traffic.wait_until(lambda: not cluster.celery.process.is_running(), "Celery to be killed")
    traffic.wait_for_rounds(3)
    cluster.celery.start()

    traffic.assert_recovery()


def test_postgresql_restart_answers_503_and_loses_nothing(cluster, device, traffic, devices):
    with cluster.postgresql.stop_temporarily():
        wait_for_refusals(traffic, devices)
        response = device.http.get("/me")

    assert (response.status_code, response.json()) == (503, UNAVAILABLE_ERROR)
    traffic.assert_recovery()


def test_message_is_refused_with_503_while_postgresql_is_down(cluster, device):
    with cluster.postgresql.stop_temporarily():
        acknowledgement = device.socket.send_message({})
    cluster.wait_for_postgresql()

    assert acknowledgement == {"ok": False, "status": 503, "error": UNAVAILABLE_ERROR}


def test_first_request_after_a_postgresql_restart_succeeds(cluster, device):
    cluster.postgresql.stop()
    cluster.postgresql.start()
    cluster.wait_for_postgresql()

    assert device.http.get("/me").status_code == 200
