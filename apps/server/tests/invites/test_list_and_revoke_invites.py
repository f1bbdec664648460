from kairan.core.clock import get_current_time
from kairan.users.models import Role
from tests.support.clients import call_api, list_values
from tests.support.factories import create_invite, update_record
from tests.support.sign_in import sign_up


def test_list_has_active_invites_newest_first(client, hq_admin, store, other_store):
    older_invite, newer_invite = create_invite(store), create_invite(store, Role.MANAGER)
    create_invite(store, uses_left=0)
    create_invite(store, expires_at=get_current_time())
    create_invite(update_record(other_store, archived=True))

    codes = list_values(client, hq_admin, "/invites", "code")

    assert codes == [newer_invite.code, older_invite.code]


def test_manager_lists_only_employee_invites_of_their_store(client, manager, store, other_store):
    invite = create_invite(store)
    create_invite(store, Role.MANAGER)
    create_invite(other_store)

    assert list_values(client, manager, "/invites", "code") == [invite.code]


def test_employee_cannot_read_an_invite(client, employee, store):
    response = call_api(client, employee, "GET", f"/invites/{create_invite(store).id}")

    assert response.status_code == 404


def test_used_invite_reads_as_inactive(client, manager, store):
    invite = create_invite(store, uses_left=0)

    assert call_api(client, manager, "GET", f"/invites/{invite.id}").json["isActive"] is False


def test_revoked_invite_cannot_be_redeemed(client, mailer, manager, store):
    invite = create_invite(store)

    call_api(client, manager, "DELETE", f"/invites/{invite.id}")

    assert sign_up(client, mailer, invite.code).status_code == 410


def test_manager_cannot_revoke_a_manager_invite(client, manager, store):
    invite = create_invite(store, Role.MANAGER)

    assert call_api(client, manager, "DELETE", f"/invites/{invite.id}").status_code == 404
