from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from sqlalchemy import func, select

from kairan.broadcasts import service
from kairan.core.database import db
from kairan.notices.models import Notice
from kairan.posts import publishing
from kairan.posts.models import Post, Tag
from tests.support.broadcasts import build_broadcast_request, get_copy
from tests.support.clients import build_auth_headers, call_api, connect_socket, record_statements
from tests.support.factories import (
    create_help_membership,
    create_hq_group,
    create_post,
    create_store,
    update_record,
)
from tests.support.files import PDF, create_attachment, download_file
from tests.support.notices import list_notices
from tests.support.posts import list_feed
from tests.support.storage import count_rows


@pytest.fixture
def send_broadcast(client, hq_admin):
    headers = build_auth_headers(hq_admin)
    return lambda **fields: client.post(
        "/broadcasts", json=build_broadcast_request(**fields), headers=headers
    )


def test_each_store_gets_a_copy(
    client, send_broadcast, store, other_store, employee, other_employee
):
    broadcast_id = send_broadcast().json["broadcastId"]

    copies = [get_copy(client, employee, store), get_copy(client, other_employee, other_store)]

    fields = [(copy["broadcastId"], copy["title"], copy["toAllStores"]) for copy in copies]
    assert fields == [(broadcast_id, "Winter drinks", True)] * 2


def test_all_stores_excludes_hq_archived_stores_and_other_organizations(
    send_broadcast, store, other_store
):
    update_record(other_store, archived=True)
    create_store(create_hq_group())

    send_broadcast()

    assert db.session.scalars(select(Post.group_id)).all() == [store.id]


def test_only_chosen_stores_get_a_copy(
    client, send_broadcast, store, other_store, employee, other_employee
):
    send_broadcast(storeIds=[store.id, store.id])

    assert get_copy(client, employee, store)["toAllStores"] is False
    assert list_feed(client, other_employee, other_store) == []


def test_store_of_another_organization_is_refused(send_broadcast, store):
    response = send_broadcast(storeIds=[store.id, create_store(create_hq_group()).id])

    assert (response.status_code, response.json["field"]) == (422, "storeIds")


def test_organization_without_stores_is_told_to_add_one(send_broadcast):
    assert send_broadcast().json["message"] == "There are no stores yet. Add one in Admin first."


@pytest.mark.parametrize(
    ("id_count", "expected_status"), [(0, 422), (1, 201), (1000, 201), (1001, 422)]
)
def test_between_1_and_1000_stores_can_be_chosen(send_broadcast, store, id_count, expected_status):
    assert send_broadcast(storeIds=[store.id] * id_count).status_code == expected_status


@pytest.mark.parametrize("url", ["/broadcasts", "/broadcasts/audience"])
def test_manager_is_refused(client, manager, url):
    response = call_api(client, manager, "POST", url, **build_broadcast_request())

    assert response.status_code == 403


@pytest.mark.parametrize("requires_confirm", [True, False])
def test_member_of_two_stores_gets_one_notice_for_the_home_copy(
    client, send_broadcast, store, other_store, employee, requires_confirm
):
    create_help_membership(other_store, employee)

    send_broadcast(requiresConfirm=requires_confirm)

    notices = [(notice["type"], notice["refId"]) for notice in list_notices(client, employee)]
    assert notices == [("broadcast", get_copy(client, employee, store)["id"])]


def test_only_members_of_the_chosen_stores_get_the_event(
    send_broadcast, store, employee, other_employee
):
    socket, other_socket = connect_socket(employee), connect_socket(other_employee)

    broadcast_id = send_broadcast(storeIds=[store.id]).json["broadcastId"]

    assert socket.get_payloads("broadcast:changed") == [{"broadcastId": broadcast_id}]
    assert other_socket.get_payloads("broadcast:changed") == []


def test_copies_share_their_files(client, send_broadcast, hq_admin, employee, other_employee):
    attachment = create_attachment(hq_admin)

    send_broadcast(attachmentIds=[attachment.id])

    assert download_file(client, employee, attachment.id).data == PDF
    assert download_file(client, other_employee, attachment.id).data == PDF


def test_tags_are_found_or_created_in_each_store(
    client, send_broadcast, store, other_store, employee, other_employee
):
    create_post(store, employee, tag_names=["ＭＥＮＵ"])

    send_broadcast(tagNames=["Menu", "Campaign"])

    copies = [list_feed(client, employee, store)[0], get_copy(client, other_employee, other_store)]
    tag_names = [[tag["name"] for tag in copy["tags"]] for copy in copies]
    assert tag_names == [["ＭＥＮＵ", "Campaign"], ["Menu", "Campaign"]]


def test_mention_leads_each_member_to_their_own_copy(
    client, send_broadcast, store, other_store, employee, other_employee
):
    send_broadcast(mentionedUserIds=[employee.id, other_employee.id])

    for member, group in ((employee, store), (other_employee, other_store)):
        ref_ids = {notice["type"]: notice["refId"] for notice in list_notices(client, member)}
        assert ref_ids["mention"] == get_copy(client, member, group)["id"]


def test_failure_after_the_copies_and_notices_leaves_nothing(
    monkeypatch, send_broadcast, employee, other_employee
):
    def divide_by_zero(*_):
        db.session.execute(select(func.div(1, 0)))

    monkeypatch.setattr(publishing, "set_post_mentions", divide_by_zero)

    response = send_broadcast(tagNames=["Menu"], mentionedUserIds=[employee.id])

    assert response.status_code == 500
    assert [count_rows(model) for model in (Post, Tag, Notice)] == [0, 0, 0]


def test_resend_makes_no_second_set(send_broadcast, hq_group, employee, other_employee):
    first_response = send_broadcast(clientId="resent")
    create_store(hq_group, "Opened since")

    second_response = send_broadcast(clientId="resent")

    assert second_response.json["broadcastId"] == first_response.json["broadcastId"]
    assert (count_rows(Post), count_rows(Notice)) == (2, 2)


def test_resend_succeeds_after_a_chosen_store_is_archived(send_broadcast, store):
    send_broadcast(clientId="resent", storeIds=[store.id])
    update_record(store, archived=True)

    assert send_broadcast(clientId="resent", storeIds=[store.id]).status_code == 201


def test_concurrent_resend_makes_no_second_set(monkeypatch, send_broadcast, store, other_store):
    barrier = Barrier(2, timeout=30)

    def insert_concurrently(*arguments):
        barrier.wait()
        return publishing.insert_post(*arguments)

    monkeypatch.setattr(service, "insert_post", insert_concurrently)

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(send_broadcast, clientId="resent") for _ in range(2)]

    assert [future.result().status_code for future in futures] == [201, 201]
    assert count_rows(Post) == 2


def test_statement_count_does_not_depend_on_the_store_count(send_broadcast, hq_group, employee):
    with record_statements() as statements_for_one_store:
        send_broadcast(tagNames=["Menu"])
    for index in range(5):
        create_store(hq_group, f"Store {index}")

    with record_statements() as statements_for_six_stores:
        send_broadcast(tagNames=["Menu"])

    assert len(statements_for_six_stores) == len(statements_for_one_store)


def test_audience_counts_a_helper_once(client, hq_admin, other_store, employee, other_employee):
    create_help_membership(other_store, employee)

    response = call_api(client, hq_admin, "POST", "/broadcasts/audience")

    assert response.json == {"storeCount": 2, "personCount": 2}
