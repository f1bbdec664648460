from datetime import timedelta

from kairan.confirmations.service import create_confirmation
from kairan.core.clock import get_current_time
from tests.support.clients import call_api, count_statements, get_ids
from tests.support.factories import (
    create_employee,
    create_help_membership,
    create_manager,
    create_post,
)
from tests.support.posts import delete_post


def list_follow_up_ids(client, user):
    response = call_api(client, user, "GET", "/me/follow-up-posts")
    return get_ids(response.json["items"])


def test_overdue_posts_come_first(client, store, manager, employee):
    now = get_current_time()
    undated, upcoming, overdue = (
        str(create_post(store, manager, requiresConfirm=True, confirmDueAt=due_at).id)
        for due_at in (None, now + timedelta(days=1), now - timedelta(days=1))
    )

    assert list_follow_up_ids(client, manager) == [overdue, upcoming, undated]


def test_last_confirmation_removes_the_post(client, store, manager, employee):
    confirmed_post = create_post(store, manager, requiresConfirm=True)
    pending_post = create_post(store, manager, requiresConfirm=True)

    create_confirmation(employee, confirmed_post, None)

    assert list_follow_up_ids(client, manager) == [str(pending_post.id)]


def test_expired_helper_does_not_count_as_pending(client, store, other_store, manager):
    create_help_membership(store, create_employee(other_store), expires_at=get_current_time())
    create_post(store, manager, requiresConfirm=True)

    assert list_follow_up_ids(client, manager) == []


def test_post_that_awaits_only_the_caller_is_omitted(client, store, manager):
    create_post(store, create_manager(store), requiresConfirm=True)

    assert list_follow_up_ids(client, manager) == []


def test_list_covers_managed_groups_only(client, store, other_store, manager, employee):
    helping_manager = create_manager(other_store)
    create_help_membership(store, helping_manager)
    create_post(store, manager, requiresConfirm=True)

    assert list_follow_up_ids(client, helping_manager) == []
    assert list_follow_up_ids(client, employee) == []


def test_count_omits_ordinary_and_deleted_posts(client, store, manager, employee):
    create_post(store, manager, requiresConfirm=True)
    create_post(store, manager)
    delete_post(client, manager, create_post(store, manager, requiresConfirm=True))

    response = call_api(client, manager, "GET", "/me/follow-up-count")

    assert response.json == {"postCount": 1}


def test_statement_count_is_independent_of_post_count(client, store, manager, employee):
    create_post(store, manager, requiresConfirm=True)
    expected_count = count_statements(client, "/me/follow-up-posts", manager)

    for _ in range(10):
        create_post(store, manager, requiresConfirm=True)

    assert count_statements(client, "/me/follow-up-posts", manager) == expected_count
