from datetime import timedelta

from kairan.core.clock import get_current_time
from kairan.groups.models import MembershipState
from tests.support.clients import call_api, get_ids
from tests.support.factories import create_help_membership, update_record


def list_groups(client, user):
    return call_api(client, user, "GET", "/groups").json["items"]


def request_new_store(client, user):
    return call_api(client, user, "POST", "/groups", type="store", name="Airport")


def test_group_has_its_member_count(client, manager, employee):
    assert [group["memberCount"] for group in list_groups(client, employee)] == [2]


def test_manager_acts_as_an_employee_in_a_help_store(client, manager, other_store):
    create_help_membership(other_store, manager)

    groups = list_groups(client, manager)

    assert [(group["name"], group["isManager"]) for group in groups] == [
        ("Harbor Street", True),
        ("Old Town", False),
    ]


def test_pending_membership_is_not_listed(client, employee, store, other_store):
    create_help_membership(other_store, employee, state=MembershipState.PENDING)

    assert get_ids(list_groups(client, employee)) == [str(store.id)]


def test_expired_membership_is_not_listed(client, employee, store, other_store):
    create_help_membership(
        other_store, employee, expires_at=get_current_time() - timedelta(seconds=1)
    )

    assert get_ids(list_groups(client, employee)) == [str(store.id)]


def test_archived_group_is_not_listed(client, employee, store):
    update_record(store, archived=True)

    assert list_groups(client, employee) == []


def test_hq_admin_creates_a_store(client, hq_admin):
    response = request_new_store(client, hq_admin)

    assert (response.status_code, response.json["name"]) == (201, "Airport")


def test_manager_cannot_create_a_store(client, manager):
    assert request_new_store(client, manager).status_code == 403
