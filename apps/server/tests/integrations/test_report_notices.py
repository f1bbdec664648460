from kairan.core.clock import get_current_time
from tests.support.factories import create_help_membership, update_record
from tests.support.integrations import REPORT
from tests.support.notices import list_notices


def get_only_notice(client, user):
    (notice,) = list_notices(client, user)
    return notice


def test_notice_names_the_store_and_links_to_the_report(client, integration, store, employee):
    integration.deliver_report(store)

    assert get_only_notice(client, employee)["source"] == {
        "kind": "report",
        "storeName": store.name,
        "title": REPORT["title"],
        "url": REPORT["url"],
    }


def test_former_helper_no_longer_reads_the_report(client, integration, other_store, employee):
    membership = create_help_membership(other_store, employee)
    integration.deliver_report(other_store)

    update_record(membership, expires_at=get_current_time())

    assert get_only_notice(client, employee)["source"] is None
