import json

from celery import Celery

from kairan.erasure.tasks import erase_user
from tests.cluster.support.processes import wait_until


def wait_for_log_entry(service, text):
    def find_lines():
        complete_lines = service.log_path.read_text().split("\n")[:-1]
        return [line for line in complete_lines if text in line]

    return json.loads(wait_until(find_lines, f"{text!r} in {service.log_path.name}")[0])


def test_proxy_and_server_log_the_same_request_id(cluster, device):
    request_id = device.http.get("/me").headers["X-Request-ID"]

    assert wait_for_log_entry(cluster.nginx, request_id)["path"] == "/me"
    assert wait_for_log_entry(cluster.gunicorn, request_id)["route"] == "/me"


def test_logs_hold_no_search_text_or_token(cluster, device):
    response = device.http.get("/people", params={"searchText": "payroll"})
    wait_for_log_entry(cluster.nginx, response.headers["X-Request-ID"])

    logs = "".join(path.read_text() for path in cluster.directory.glob("*.log"))

    assert "payroll" not in logs
    assert device.tokens.access_token not in logs


def test_failed_task_is_logged_without_the_value_that_it_refused(cluster):
    with Celery(broker=cluster.redis_url, set_as_current=False) as producer:
        task = producer.send_task(erase_user.name, ["payroll"])

    entry = wait_for_log_entry(cluster.celery, task.id)

    assert entry["exceptions"][0]["type"] == "sqlalchemy.exc.DataError"
    assert "payroll" not in cluster.celery.log_path.read_text()


def test_stopping_with_an_open_socket_logs_no_error(cluster, device):
    log_offset = len(cluster.gunicorn.log_path.read_text())

    with cluster.gunicorn.stop_temporarily():
        shutdown_log = cluster.gunicorn.log_path.read_text()[log_offset:]
    wait_until(device.connect_socket, "a socket on the restarted server")

    assert "Worker exiting" in shutdown_log
    assert "ERROR" not in shutdown_log
