import pytest

from kairan.core.database import db
from kairan.posts import search
from tests.support.clients import build_auth_headers, call_api, count_statements, get_ids
from tests.support.factories import create_employee, create_post
from tests.support.files import create_attachment
from tests.support.posts import delete_post, edit_post, get_feed


@pytest.fixture
def search_posts(client, store, employee):
    return lambda text, **filters: get_feed(client, employee, store, searchText=text, **filters)


@pytest.mark.parametrize(
    ("search_text", "matching_body", "other_body"),
    [
        ("棚卸", "明日は棚卸です", "棚を卸す"),
        ("posレジ", "ＰＯＳレジ", "レジ"),
        ("ﾚｼﾞ", "ＰＯＳレジ", "レシート"),
        ("100%", "100% arabica", "100 cups"),
        ("a_b", "plan a_b", "plan a-b"),
        ("STRASSE", "Hafenstraße", "Hafen"),
        ("cafe\u0301", "The café", "The cafe"),
        (" milk\u3000oat ", "Oat milk is late", "Soy milk is late"),
    ],
)
def test_only_the_matching_post_is_found(
    search_posts, store, employee, search_text, matching_body, other_body
):
    post = create_post(store, employee, body=matching_body)
    create_post(store, employee, body=other_body)

    assert get_ids(search_posts(search_text).json["items"]) == [str(post.id)]


def test_words_may_match_in_different_fields(search_posts, store, employee):
    post = create_post(store, employee, title="Grinder", body="Running coarse")

    assert get_ids(search_posts("coarse grind").json["items"]) == [str(post.id)]


def test_word_does_not_span_title_and_body(search_posts, store, employee):
    create_post(store, employee, title="Hand", body="over")

    assert search_posts("handover").json["items"] == []


def test_post_is_found_by_its_file_name(search_posts, store, employee):
    attachment = create_attachment(employee, file_name="勤務表.pdf")
    post = create_post(store, employee, attachment_ids=[attachment.id])

    assert get_ids(search_posts("勤務").json["items"]) == [str(post.id)]


def test_removed_file_is_no_longer_found(client, search_posts, store, employee):
    attachment = create_attachment(employee, file_name="勤務表.pdf")
    post = create_post(store, employee, attachment_ids=[attachment.id])
    headers = build_auth_headers(employee)

    client.patch(f"/posts/{post.id}", json={"attachmentIds": []}, headers=headers)

    assert search_posts("勤務").json["items"] == []


def test_file_filter_keeps_only_posts_with_files(search_posts, store, employee):
    post = create_post(store, employee, attachment_ids=[create_attachment(employee).id])
    create_post(store, employee)

    assert get_ids(search_posts("", hasFiles=True).json["items"]) == [str(post.id)]


def test_blank_search_lists_the_feed(search_posts, store, employee):
    post = create_post(store, employee)

    assert get_ids(search_posts("  ").json["items"]) == [str(post.id)]


def test_posts_of_another_group_are_not_searched(search_posts, other_store):
    create_post(other_store, create_employee(other_store), title="Grinder")

    assert search_posts("grinder").json["items"] == []


def test_search_combines_with_the_tag_filter(client, search_posts, store, employee):
    post = create_post(store, employee, title="Grinder", tag_names=["Handover"])
    create_post(store, employee, title="Grinder")
    create_post(store, employee, title="Dishwasher", tag_names=["Handover"])
    tags = call_api(client, employee, "GET", f"/groups/{store.id}/tags").json

    response = search_posts("grinder", tagId=tags["items"][0]["id"])

    assert get_ids(response.json["items"]) == [str(post.id)]


def test_search_combines_with_the_confirmation_filter(search_posts, store, manager):
    post = create_post(store, manager, title="Grinder", requires_confirm=True)
    create_post(store, manager, title="Grinder")

    response = search_posts("grinder", needsConfirmation=True)

    assert get_ids(response.json["items"]) == [str(post.id)]


def test_edit_replaces_the_searched_text(client, search_posts, store, employee):
    post = create_post(store, employee, body="Oat milk")

    edit_post(client, employee, post, body="Soy")

    assert search_posts("oat").json["items"] == []
    assert get_ids(search_posts("soy").json["items"]) == [str(post.id)]


def test_deletion_erases_the_searched_text(client, store, employee):
    post = create_post(store, employee)

    delete_post(client, employee, post)

    db.session.refresh(post, ["search_text"])
    assert post.search_text == ""


def test_pages_continue_across_scan_batches(monkeypatch, search_posts, store, employee):
    monkeypatch.setattr(search, "SCAN_BATCH_SIZE", 2)
    posts = [create_post(store, employee, title=title) for title in ["Milk", "Cups", "Lids"] * 3]

    first_page = search_posts("milk", limit=2).json
    last_page = search_posts("milk", limit=2, cursor=first_page["nextCursor"]).json

    expected_ids = [str(post.id) for post in reversed(posts) if post.title == "Milk"]
    assert get_ids(first_page["items"] + last_page["items"]) == expected_ids
    assert last_page["nextCursor"] is None


def test_scan_stops_when_the_page_is_full(monkeypatch, client, store, employee):
    monkeypatch.setattr(search, "SCAN_BATCH_SIZE", 2)
    for _ in range(6):
        create_post(store, employee, title="Milk")
    feed_url = f"/groups/{store.id}/posts?limit=1"

    statement_count = count_statements(client, f"{feed_url}&searchText=milk", employee)

    assert statement_count == count_statements(client, feed_url, employee)


@pytest.mark.parametrize(("length", "expected_status"), [(100, 200), (101, 422)])
def test_search_text_is_limited_to_100_characters(search_posts, length, expected_status):
    assert search_posts("あ" * length).status_code == expected_status
