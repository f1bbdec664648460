from concurrent.futures import ThreadPoolExecutor, wait

from kairan.core.clock import get_current_time
from kairan.core.database import db
from tests.support.sign_in import request_code, verify_code


def test_sign_in_waits_for_an_uncommitted_deactivation(client, mailer, employee):
    code = request_code(client, mailer, employee.email)
    employee.deactivated_at = get_current_time()
    db.session.flush()

    with ThreadPoolExecutor() as executor:
        sign_in = executor.submit(verify_code, client, code, employee.email)
        wait([sign_in], timeout=0.5)
        db.session.commit()

    assert sign_in.result().json.get("code") == "account_deactivated"
