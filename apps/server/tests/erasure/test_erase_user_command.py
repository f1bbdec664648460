from contextvars import Context
from uuid import uuid4

from tests.support.clients import call_api
from tests.support.erasure import get_deletion_state, request_deletion


def run_command(app, user_id):
    return Context().run(app.test_cli_runner().invoke, args=["erase-user", str(user_id)])


def test_deactivated_user_is_erased(app, client, manager, employee):
    call_api(client, manager, "POST", f"/members/{employee.id}/deactivate")

    assert run_command(app, employee.id).exit_code == 0
    assert get_deletion_state(employee) == "done"


def test_erased_user_is_accepted_again(app, client, employee):
    request_deletion(client, employee)

    assert run_command(app, employee.id).exit_code == 0


def test_unknown_id_is_refused(app):
    result = run_command(app, uuid4())

    assert result.exit_code == 2
    assert "no user has the id" in result.output


def test_last_hq_admin_is_refused(app, hq_admin):
    result = run_command(app, hq_admin.id)

    assert result.exit_code == 1
    assert "at least one HQ admin" in result.output
