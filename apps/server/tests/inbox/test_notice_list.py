from datetime import timedelta
from uuid import uuid4

import pytest

from kairan.core.clock import get_current_time
from kairan.notices.models import Notice, NoticeType
from tests.support.clients import (
    call_api,
    connect_socket,
    count_statements,
    get_ids,
)
from tests.support.comments import create_comment
from tests.support.factories import (
    create_employee,
    create_help_membership,
    create_post,
    save_record,
    update_record,
)
from tests.support.notices import get_notice_page, list_notices
from tests.support.posts import delete_post


@pytest.fixture
def post(store, manager, employee):
    return create_post(store, manager, requiresConfirm=True)


def create_notice(user, **fields):
    defaults = {"user_id": user.id, "type": NoticeType.REMINDER, "ref_id": uuid4()}
    return save_record(Notice(**defaults | fields))


def get_unread_count(client, user):
    return call_api(client, user, "GET", "/notices/unread-count").json["unreadCount"]


def test_notice_names_its_actor_and_post(client, post, employee):
    [notice] = list_notices(client, employee)

    assert notice["actor"]["displayName"] == "Maya Okafor"
    assert notice["source"] == {
        "kind": "post",
        "postId": str(post.id),
        "title": "New allergen sheet",
        "toAllStores": False,
        "deleted": False,
    }


def test_notice_can_have_no_actor(client, employee):
    create_notice(employee)

    assert list_notices(client, employee)[0]["actor"] is None


def test_comment_notice_points_to_the_post_with_an_excerpt(client, post, manager, employee):
    create_comment(post, employee, text="あ" * 121)

    assert list_notices(client, manager)[0]["source"] == {
        "kind": "comment",
        "postId": str(post.id),
        "postTitle": "New allergen sheet",
        "excerpt": "あ" * 120,
        "deleted": False,
    }


def test_removed_post_leaves_no_title(client, post, manager, employee):
    delete_post(client, manager, post)

    source = list_notices(client, employee)[0]["source"]

    assert (source["deleted"], source["title"]) == (True, "")


def test_removed_comment_leaves_no_text(client, post, manager, employee):
    comment = create_comment(post, employee)
    call_api(client, employee, "DELETE", f"/comments/{comment.id}")

    source = list_notices(client, manager)[0]["source"]

    assert (source["deleted"], source["excerpt"]) == (True, "")


def test_removed_post_leaves_no_text_of_its_comments(client, post, manager, employee):
    create_comment(post, employee, text="Secret recipe")
    delete_post(client, manager, post)

    [notice] = list_notices(client, manager)

    assert "Secret recipe" not in str(notice)


def test_former_helper_gets_no_source(client, store, other_store, manager):
    helper = create_employee(other_store)
    membership = create_help_membership(store, helper)
    create_post(store, manager, requiresConfirm=True)
    create_comment(create_post(store, helper), manager)

    update_record(membership, expires_at=get_current_time() - timedelta(seconds=1))

    assert [notice["source"] for notice in list_notices(client, helper)] == [None, None]


def test_list_omits_the_notices_of_others(client, post, manager):
    assert list_notices(client, manager) == []


def test_pages_run_from_newest_to_oldest(client, employee):
    notice_ids = [str(create_notice(employee).id) for _ in range(3)]

    first_page = get_notice_page(client, employee, limit=2)
    last_page = get_notice_page(client, employee, limit=2, cursor=first_page["nextCursor"])

    assert get_ids(first_page["items"] + last_page["items"]) == notice_ids[::-1]
    assert last_page["nextCursor"] is None


def test_unread_filter_omits_read_notices(client, employee):
    create_notice(employee, read=True)
    unread_notice = create_notice(employee)

    assert get_ids(list_notices(client, employee, filter="unread")) == [str(unread_notice.id)]


def test_mentions_filter_omits_other_types(client, employee):
    create_notice(employee)
    mention = create_notice(employee, type=NoticeType.MENTION)

    assert get_ids(list_notices(client, employee, filter="mentions")) == [str(mention.id)]


def test_ref_id_selects_the_notices_of_one_source(client, employee):
    notice = create_notice(employee)
    create_notice(employee)

    assert get_ids(list_notices(client, employee, refId=notice.ref_id)) == [str(notice.id)]


def test_reading_a_notice_reads_the_others_of_its_source(client, employee):
    notice = create_notice(employee)
    create_notice(employee, ref_id=notice.ref_id)
    create_notice(employee)

    call_api(client, employee, "POST", f"/notices/{notice.id}/read")

    assert get_unread_count(client, employee) == 1


def test_notice_of_another_user_cannot_be_marked_read(client, employee, manager):
    notice = create_notice(employee)

    response = call_api(client, manager, "POST", f"/notices/{notice.id}/read")

    assert response.status_code == 404


def test_mark_all_read_affects_only_the_caller(client, employee, manager):
    for user in (employee, employee, manager):
        create_notice(user)

    call_api(client, employee, "POST", "/notices/read-all")

    assert (get_unread_count(client, employee), get_unread_count(client, manager)) == (0, 1)


def test_reading_reaches_the_other_devices_of_the_user(client, employee):
    socket = connect_socket(employee)

    call_api(client, employee, "POST", "/notices/read-all")

    assert socket.get_payloads("notice:read") == [{}]


@pytest.mark.parametrize("url", ["/notices", "/notices/unread-count"])
def test_statement_count_does_not_grow_with_the_list(client, post, store, manager, employee, url):
    create_comment(create_post(store, employee), manager)
    expected_count = count_statements(client, url, employee)
    for _ in range(5):
        create_post(store, manager, requiresConfirm=True)
        create_comment(create_post(store, employee), create_employee(store))

    assert count_statements(client, url, employee) == expected_count
