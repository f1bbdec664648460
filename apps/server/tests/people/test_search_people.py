import pytest

from kairan.core.clock import get_current_time
from kairan.core.pagination import encode_cursor
from kairan.groups.models import MembershipState
from tests.support.clients import call_api, get_ids
from tests.support.factories import (
    create_employee,
    create_help_membership,
    create_hq_group,
    create_store,
    update_record,
)


def search_people(client, user, **parameters):
    return call_api(client, user, "GET", "/people", **parameters)


def find_names(client, user, **parameters):
    people = search_people(client, user, **parameters).json["items"]
    return [person["displayName"] for person in people]


def test_own_store_comes_first_without_the_caller(client, employee, store, other_store):
    create_employee(other_store, "Aiko Hayashi")
    create_employee(store, "Tom Becker")
    create_employee(store, "élise Roy")

    assert find_names(client, employee) == ["élise Roy", "Tom Becker", "Aiko Hayashi"]


@pytest.mark.parametrize(
    ("name", "search_text"),
    [
        ("Lucía Vega", "lucia"),
        ("Lucia Vega", "LUCÍA"),
        ("Lucía Vega", " ｖｅｇａ\u3000ｌｕ "),
        ("Jan Weiß", "weiss"),
        ("Анна", "анна"),
        ("ヤマダ", "ﾔﾏﾀﾞ"),
        ("100% Kim", "%"),
    ],
)
def test_name_matches_as_people_type_it(client, employee, manager, store, name, search_text):
    create_employee(store, name)

    assert find_names(client, employee, searchText=search_text) == [name]


def test_words_match_the_name_and_the_store_together(client, employee, store, other_store):
    create_employee(store, "Jonas Berg")
    create_employee(other_store, "Jonas Lind")
    create_employee(other_store, "Sofia Rossi")

    assert find_names(client, employee, searchText="jonas old town") == ["Jonas Lind"]


def test_renamed_user_is_found_by_the_new_name(client, employee, manager):
    update_record(manager, display_name="Maya Lind")

    assert find_names(client, employee, searchText="lind") == ["Maya Lind"]


def test_deactivated_user_is_omitted(client, employee, manager):
    update_record(manager, deactivated_at=get_current_time())

    assert find_names(client, employee) == []


def test_other_organization_is_omitted(client, employee):
    create_employee(create_store(create_hq_group()))

    assert find_names(client, employee) == []


def test_shared_groups_scope_follows_active_memberships(client, employee, store, other_store):
    create_help_membership(store, create_employee(other_store, "Jonas Lind"))
    applicant = create_employee(other_store, "Sofia Rossi")
    create_help_membership(store, applicant, state=MembershipState.PENDING)

    assert find_names(client, employee, scope="shared_groups") == ["Jonas Lind"]


def test_pages_cover_people_with_the_same_name_once(client, employee, store, other_store):
    people = [create_employee(group, "Kim") for group in (store, other_store, other_store)]

    first_page = search_people(client, employee, limit=2).json
    second_page = search_people(client, employee, limit=2, cursor=first_page["nextCursor"]).json

    found_ids = get_ids(first_page["items"] + second_page["items"])
    assert sorted(found_ids) == sorted(str(person.id) for person in people)


def test_cursor_with_a_nul_character_is_refused(client, employee):
    cursor = encode_cursor(["\x00", employee.id])

    assert search_people(client, employee, cursor=cursor).json["field"] == "cursor"


@pytest.mark.parametrize(("length", "expected_status"), [(60, 200), (61, 422)])
def test_search_text_length_limit(client, employee, length, expected_status):
    assert search_people(client, employee, searchText="a" * length).status_code == expected_status
