import pytest

from kairan.core.clock import get_current_time
from tests.support.clients import call_api, connect_socket
from tests.support.factories import create_employee, create_hq_admin, create_hq_group, update_record
from tests.support.files import build_image, create_attachment, download_file


@pytest.fixture
def photo_id(employee):
    return str(create_attachment(employee, build_image(), "me.jpg").id)


def update_profile(client, user, **fields):
    return call_api(client, user, "PATCH", "/me", **fields)


def request_profile(client, viewer, user):
    return call_api(client, viewer, "GET", f"/users/{user.id}")


def test_new_name_reaches_a_colleague_trimmed(client, employee, manager):
    socket = connect_socket(manager)

    update_profile(client, employee, displayName=" 佐藤 蓮\u3000")

    assert socket.get_payloads("user:changed")[0]["user"]["displayName"] == "佐藤 蓮"


@pytest.mark.parametrize(
    ("name", "expected_status"),
    [("🍙" * 40, 200), ("🍙" * 41, 422), ("  ", 422)],
    ids=["longest", "too long", "blank"],
)
def test_name_has_1_to_40_characters(client, employee, name, expected_status):
    assert update_profile(client, employee, displayName=name).status_code == expected_status


def test_colleague_can_download_the_photo(client, employee, manager, photo_id):
    update_profile(client, employee, avatarKey=photo_id)

    assert download_file(client, manager, photo_id).status_code == 200


def test_name_change_keeps_the_photo(client, employee, manager, photo_id):
    update_profile(client, employee, avatarKey=photo_id)

    update_profile(client, employee, displayName="Ren")

    assert download_file(client, manager, photo_id).status_code == 200


def test_removed_photo_is_deleted(client, employee, photo_id):
    update_profile(client, employee, avatarKey=photo_id)

    response = update_profile(client, employee, avatarKey=None)

    assert response.json["avatarKey"] is None
    assert download_file(client, employee, photo_id).status_code == 404


def test_document_cannot_be_a_photo(client, employee):
    response = update_profile(client, employee, avatarKey=str(create_attachment(employee).id))

    assert (response.status_code, response.json["field"]) == (422, "avatarKey")


def test_upload_of_another_user_cannot_be_a_photo(client, manager, photo_id):
    assert update_profile(client, manager, avatarKey=photo_id).status_code == 422


def test_colleague_profile_has_the_home_store_and_no_address(client, employee, other_store):
    profile = request_profile(client, create_employee(other_store), employee).json

    assert profile["homeStoreName"] == "Harbor Street"
    assert "email" not in profile


def test_deactivated_colleague_is_not_active(client, employee, manager):
    update_record(employee, deactivated_at=get_current_time())

    assert request_profile(client, manager, employee).json["isActive"] is False


def test_profile_is_hidden_from_another_organization(client, employee):
    non_member = create_hq_admin(create_hq_group())

    assert request_profile(client, non_member, employee).status_code == 404
