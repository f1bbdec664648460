from kairan.core.clock import get_current_time
from kairan.notices.models import NoticeType
from tests.support.clients import connect_socket
from tests.support.comments import create_comment
from tests.support.factories import create_employee, create_help_membership, update_record
from tests.support.notices import list_notified_ids


def test_comment_notifies_the_post_author_and_earlier_commenters(store, post, manager, employee):
    create_employee(store, "Uninvolved member")
    create_comment(post, employee)
    create_comment(post, employee)

    comment = create_comment(post, create_employee(store))

    assert list_notified_ids(NoticeType.COMMENT, comment) == sorted([manager.id, employee.id])


def test_commenter_is_not_notified(post, manager):
    comment = create_comment(post, manager, mentionedUserIds=[manager.id])

    assert list_notified_ids(NoticeType.COMMENT, comment) == []
    assert list_notified_ids(NoticeType.MENTION, comment) == []


def test_mention_replaces_the_comment_notice(post, manager, employee):
    comment = create_comment(post, employee, mentionedUserIds=[manager.id])

    assert list_notified_ids(NoticeType.MENTION, comment) == [manager.id]
    assert list_notified_ids(NoticeType.COMMENT, comment) == []


def test_commenter_whose_membership_expired_is_not_notified(store, other_store, post, manager):
    helper = create_employee(other_store)
    membership = create_help_membership(store, helper)
    create_comment(post, helper)
    update_record(membership, expires_at=get_current_time())

    comment = create_comment(post, manager)

    assert list_notified_ids(NoticeType.COMMENT, comment) == []


def test_resent_comment_is_delivered_once(post, manager, employee):
    socket = connect_socket(manager)

    create_comment(post, employee, clientId="same")
    create_comment(post, employee, clientId="same")

    assert [payload["type"] for payload in socket.get_payloads("notice:new")] == ["comment"]
