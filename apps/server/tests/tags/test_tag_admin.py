import pytest

from tests.support.clients import call_api, connect_socket
from tests.support.factories import create_manager, create_post, update_record
from tests.support.posts import get_post


@pytest.fixture
def post(store, employee):
    return create_post(store, employee, tagNames=["Menu", "Safety"])


@pytest.fixture
def tag_path(client, employee, post):
    return f"/tags/{get_post_tags(client, employee, post)[0]['id']}"


def get_post_tags(client, user, post):
    return get_post(client, user, post).json["tags"]


def test_new_name_and_color_show_on_posts(client, manager, post, tag_path):
    call_api(client, manager, "PATCH", tag_path, name="Drinks", color="pink")

    tag = get_post_tags(client, manager, post)[0]
    assert (tag["name"], tag["color"]) == ("Drinks", "pink")


def test_name_of_another_tag_is_refused(client, manager, tag_path):
    assert call_api(client, manager, "PATCH", tag_path, name="ＳＡＦＥＴＹ").json["field"] == "name"


@pytest.mark.parametrize(("length", "expected_status"), [(20, 200), (21, 422)])
def test_name_length_limit(client, manager, tag_path, length, expected_status):
    response = call_api(client, manager, "PATCH", tag_path, name="🍙" * length)

    assert response.status_code == expected_status


def test_deleted_tag_leaves_its_posts(client, hq_admin, employee, post, tag_path):
    call_api(client, hq_admin, "DELETE", tag_path)

    assert [tag["name"] for tag in get_post_tags(client, employee, post)] == ["Safety"]


def test_change_reaches_the_members(client, manager, employee, store, tag_path):
    socket = connect_socket(employee)

    call_api(client, manager, "PATCH", tag_path, color="red")

    assert socket.get_payloads("group:changed") == [{"groupId": str(store.id)}]


def test_employee_cannot_delete_a_tag(client, employee, tag_path):
    assert call_api(client, employee, "DELETE", tag_path).status_code == 403


def test_manager_of_another_store_cannot_see_the_tag(client, other_store, tag_path):
    assert call_api(client, create_manager(other_store), "DELETE", tag_path).status_code == 404


def test_archived_group_keeps_its_tags(client, hq_admin, store, tag_path):
    update_record(store, archived=True)

    assert call_api(client, hq_admin, "DELETE", tag_path).json["code"] == "group_archived"


def test_hq_admin_lists_tags_without_post_text(client, hq_admin, store, post):
    tags = call_api(client, hq_admin, "GET", f"/admin/groups/{store.id}/tags").json["items"]

    assert [set(tag) for tag in tags] == [{"id", "name", "color", "postCount"}] * 2
