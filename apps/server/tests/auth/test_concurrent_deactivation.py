from kairan.core.clock import get_current_time
from tests.support.concurrency import commit_during_request
from tests.support.sign_in import request_code, verify_code


def test_sign_in_waits_for_an_uncommitted_deactivation(client, mailer, employee):
    code = request_code(client, mailer, employee.email)
    employee.deactivated_at = get_current_time()

    response = commit_during_request(lambda: verify_code(client, code, employee.email))

    assert response.json.get("code") == "account_deactivated"
