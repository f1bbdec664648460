from datetime import timedelta

import pytest
import time_machine

from kairan.core.clock import get_current_time
from tests.support.clients import call_api, connect_socket, list_values
from tests.support.factories import (
    create_employee,
    create_help_membership,
    create_manager,
    create_post,
)
from tests.support.groups import format_time_from_now, list_group_names, request_help
from tests.support.posts import get_post


@pytest.fixture
def helper(other_store):
    return create_employee(other_store, "Jonas Lind")


@pytest.fixture
def send_action(client, helper, manager, store):
    """Sends an action on the pending request of `helper` to help at `store`."""
    path = f"/help-memberships/{request_help(client, helper, store).json['id']}"
    return lambda user, action, **body: call_api(client, user, "POST", f"{path}/{action}", **body)


def test_approval_grants_access(client, send_action, helper, manager):
    send_action(manager, "approve")

    assert list_group_names(client, helper) == ["Old Town", "Harbor Street"]


def test_access_ends_at_the_approved_time_without_a_worker(client, send_action, helper, manager):
    send_action(manager, "approve", expiresAt=format_time_from_now(days=2))

    with time_machine.travel(get_current_time() + timedelta(days=2)):
        assert list_group_names(client, helper) == ["Old Town"]


@pytest.mark.parametrize(("extra_minutes", "expected_status"), [(0, 204), (1, 422)])
def test_end_is_at_most_30_days_from_approval(send_action, manager, extra_minutes, expected_status):
    with time_machine.travel(get_current_time() + timedelta(days=3), tick=False):
        expires_at = format_time_from_now(days=30, minutes=extra_minutes)

        assert send_action(manager, "approve", expiresAt=expires_at).status_code == expected_status


@pytest.mark.parametrize("action", ["approve", "decline"])
def test_decision_notifies_the_helper(send_action, helper, manager, action):
    socket = connect_socket(helper)

    send_action(manager, action)

    assert [event["type"] for event in socket.get_payloads("notice:new")] == ["help_decision"]


def test_declined_request_cannot_be_approved(send_action, manager):
    send_action(manager, "decline")

    assert send_action(manager, "approve").json["code"] == "request_closed"


def test_declined_helper_can_ask_again(client, send_action, helper, manager, store):
    send_action(manager, "decline")

    assert request_help(client, helper, store).json["state"] == "pending"


def test_hq_admin_approves_for_any_store(send_action, hq_admin):
    assert send_action(hq_admin, "approve").status_code == 204


def test_helper_cannot_approve_their_own_request(send_action, helper):
    assert send_action(helper, "approve").status_code == 403


def test_employee_of_the_host_store_cannot_see_the_request(send_action, employee):
    assert send_action(employee, "end").status_code == 404


def test_manager_who_is_helping_cannot_approve(send_action, store, other_store):
    visiting_manager = create_manager(other_store)
    create_help_membership(store, visiting_manager)

    assert send_action(visiting_manager, "approve").status_code == 404


def test_helper_withdraws_a_request(client, send_action, helper, manager):
    send_action(helper, "end")

    assert list_values(client, manager, "/help-memberships", "id") == []


def test_ending_removes_access(client, send_action, helper, manager, store):
    send_action(manager, "approve")
    post = create_post(store, helper)

    send_action(manager, "end")

    assert get_post(client, helper, post).status_code == 404


def test_ending_keeps_the_posts_of_the_helper(client, send_action, helper, manager, store):
    send_action(manager, "approve")
    post = create_post(store, helper)

    send_action(manager, "end")

    assert list_values(client, manager, f"/groups/{store.id}/posts", "id") == [str(post.id)]


def test_ending_reaches_the_former_helper(send_action, helper, manager, store):
    send_action(manager, "approve")
    socket = connect_socket(helper)

    send_action(manager, "end")

    assert socket.get_payloads("group:changed") == [{"groupId": str(store.id)}]


def test_requests_are_listed_before_helpers(client, send_action, manager, store, other_store):
    send_action(manager, "approve")
    request_help(client, create_employee(other_store), store)

    assert list_values(client, manager, "/help-memberships", "state") == ["pending", "active"]


def test_manager_of_another_store_lists_nothing(client, send_action, other_store):
    assert list_values(client, create_manager(other_store), "/help-memberships", "id") == []
