from concurrent.futures import ThreadPoolExecutor

from kairan.member_admin.access import lock_administered_member
from kairan.member_admin.queries import get_home_membership
from kairan.member_admin.service import replace_home_membership
from kairan.users.models import Role
from tests.support.clients import build_auth_headers, call_api, connect_socket, list_values
from tests.support.concurrency import commit_during_request
from tests.support.factories import (
    create_hq_admin,
    create_hq_group,
    create_invite,
    create_store,
    update_record,
)
from tests.support.groups import format_time_from_now, list_group_names, request_help


def update_member(client, user, member, **body):
    return call_api(client, user, "PATCH", f"/members/{member.id}", **body)


def test_promoted_employee_manages_their_store(client, hq_admin, employee):
    update_member(client, hq_admin, employee, role="manager")

    assert list_values(client, employee, "/groups", "isManager") == [True]


def test_manager_cannot_change_a_role(client, manager, employee):
    assert update_member(client, manager, employee, role="manager").status_code == 403


def test_new_hq_admin_moves_to_headquarters(client, hq_admin, manager):
    update_member(client, hq_admin, manager, role="hq_admin")

    assert list_group_names(client, manager) == ["Headquarters"]


def test_demoted_hq_admin_needs_a_store(client, hq_admin, hq_group):
    response = update_member(client, hq_admin, create_hq_admin(hq_group), role="manager")

    assert response.json["field"] == "homeStoreId"


def test_last_hq_admin_cannot_be_demoted(client, hq_admin, store):
    response = update_member(client, hq_admin, hq_admin, role="manager", homeStoreId=store.id)

    assert response.json["code"] == "last_hq_admin"


def test_one_of_two_hq_admins_who_step_down_together_remains(app, hq_admin, hq_group, store):
    admins = [hq_admin, create_hq_admin(hq_group)]
    body = {"role": "manager", "homeStoreId": store.id}

    def demote_self(admin, headers):
        response = app.test_client().patch(f"/members/{admin.id}", json=body, headers=headers)
        return response.status_code

    with ThreadPoolExecutor() as executor:
        statuses = executor.map(demote_self, admins, list(map(build_auth_headers, admins)))

    assert sorted(statuses) == [200, 409]


def test_demotion_revokes_the_invites_of_the_member(client, hq_admin, hq_group, store):
    other_admin = create_hq_admin(hq_group)
    create_invite(hq_group, Role.HQ_ADMIN, created_by=other_admin.id)

    update_member(client, hq_admin, other_admin, role="employee", homeStoreId=store.id)

    assert list_values(client, hq_admin, "/invites", "id") == []


def test_unchanged_role_keeps_the_invites_of_the_member(client, hq_admin, manager, store):
    invite = create_invite(store, created_by=manager.id)

    update_member(client, hq_admin, manager, role="manager")

    assert list_values(client, hq_admin, "/invites", "id") == [str(invite.id)]


def test_transfer_replaces_the_home_store(client, hq_admin, employee, other_store):
    update_member(client, hq_admin, employee, homeStoreId=other_store.id)

    assert list_group_names(client, employee) == ["Old Town"]


def test_transferred_member_receives_an_event_for_both_stores(
    client, hq_admin, employee, store, other_store
):
    socket = connect_socket(employee)

    update_member(client, hq_admin, employee, homeStoreId=other_store.id)

    group_ids = {event["groupId"] for event in socket.get_payloads("group:changed")}
    assert group_ids == {str(store.id), str(other_store.id)}


def test_transfer_to_a_help_store_does_not_expire(client, hq_admin, employee, other_store):
    request_help(client, employee, other_store)

    update_member(client, hq_admin, employee, homeStoreId=other_store.id)

    assert list_values(client, employee, "/groups", "membershipExpiresAt") == [None]


def test_help_request_waits_for_an_uncommitted_transfer(client, hq_admin, employee, other_store):
    body = {"code": other_store.help_code, "expiresAt": format_time_from_now(days=1)}
    headers = build_auth_headers(employee)
    member = lock_administered_member(hq_admin, employee.id)
    replace_home_membership(get_home_membership(member), other_store)

    response = commit_during_request(
        lambda: client.post("/help-memberships", json=body, headers=headers)
    )

    assert response.json["message"] == "You're already in Old Town."


def test_transfer_keeps_a_member_deactivated(client, hq_admin, employee, other_store):
    call_api(client, hq_admin, "POST", f"/members/{employee.id}/deactivate")

    update_member(client, hq_admin, employee, homeStoreId=other_store.id)

    assert call_api(client, hq_admin, "GET", f"/groups/{other_store.id}").json["members"] == []


def test_member_is_transferred_out_of_an_archived_store(
    client, hq_admin, employee, store, other_store
):
    update_record(store, archived=True)

    assert update_member(client, hq_admin, employee, homeStoreId=other_store.id).status_code == 200


def test_transfer_to_an_archived_store_is_refused(client, hq_admin, employee, other_store):
    update_record(other_store, archived=True)

    assert update_member(client, hq_admin, employee, homeStoreId=other_store.id).status_code == 422


def test_transfer_to_another_organization_is_refused(client, hq_admin, employee):
    foreign_store = create_store(create_hq_group())

    response = update_member(client, hq_admin, employee, homeStoreId=foreign_store.id)

    assert response.status_code == 404
