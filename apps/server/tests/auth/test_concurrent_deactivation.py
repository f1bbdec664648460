from kairan.core.clock import get_current_time
from tests.support.clients import build_auth_headers
from tests.support.concurrency import commit_during_request
from tests.support.groups import create_free_group, format_time_from_now
from tests.support.sign_in import request_code, verify_code


def test_sign_in_waits_for_an_uncommitted_deactivation(client, mailer, employee):
    code = request_code(client, mailer, employee.email)
    employee.deactivated_at = get_current_time()

    response = commit_during_request(lambda: verify_code(client, code, employee.email))

    assert response.json.get("code") == "account_deactivated"


def test_invite_waits_for_an_uncommitted_deactivation(client, manager, store):
    body, headers = {"groupId": store.id, "role": "employee"}, build_auth_headers(manager)
    manager.deactivated_at = get_current_time()

    response = commit_during_request(lambda: client.post("/invites", json=body, headers=headers))

    assert response.status_code == 403


def test_help_request_waits_for_an_uncommitted_deactivation(client, employee, other_store):
    body = {"code": other_store.help_code, "expiresAt": format_time_from_now(days=1)}
    headers = build_auth_headers(employee)
    employee.deactivated_at = get_current_time()

    response = commit_during_request(
        lambda: client.post("/help-memberships", json=body, headers=headers)
    )

    assert response.status_code == 403


def test_free_group_admission_waits_for_an_uncommitted_deactivation(client, manager, employee):
    url = f"/groups/{create_free_group(manager).id}/members"
    body, headers = {"memberIds": [employee.id]}, build_auth_headers(manager)
    employee.deactivated_at = get_current_time()

    response = commit_during_request(lambda: client.post(url, json=body, headers=headers))

    assert response.json["message"] == "Someone you chose is no longer on the team."
