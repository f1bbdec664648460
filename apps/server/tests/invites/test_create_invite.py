import re
from datetime import datetime, timedelta

import pytest

from kairan.core.clock import get_current_time
from tests.support.clients import call_api
from tests.support.factories import create_hq_group, create_invite, create_store, update_record


def request_invite(client, user, group, role="employee", **fields):
    body = {"groupId": str(group.id), "role": role, **fields}
    return call_api(client, user, "POST", "/invites", **body)


def test_invite_defaults_to_one_use_and_seven_days(client, manager, store):
    invite = request_invite(client, manager, store).json

    lifetime = datetime.fromisoformat(invite["expiresAt"]) - get_current_time()
    assert invite["usesLeft"] == 1
    assert lifetime / timedelta(days=1) == pytest.approx(7, abs=0.01)


def test_employee_cannot_invite(client, employee, store):
    assert request_invite(client, employee, store).status_code == 403


def test_manager_cannot_invite_a_manager(client, manager, store):
    assert request_invite(client, manager, store, "manager").status_code == 403


def test_manager_cannot_invite_to_another_store(client, manager, other_store):
    assert request_invite(client, manager, other_store).status_code == 404


def test_hq_admin_invites_a_manager_to_any_store(client, hq_admin, store):
    assert request_invite(client, hq_admin, store, "manager").status_code == 201


def test_hq_admin_cannot_invite_to_another_organization(client, hq_admin):
    foreign_store = create_store(create_hq_group())

    assert request_invite(client, hq_admin, foreign_store).status_code == 404


def test_admin_invite_cannot_target_a_store(client, hq_admin, store):
    assert request_invite(client, hq_admin, store, "hq_admin").json["field"] == "groupId"


def test_employee_invite_cannot_target_headquarters(client, hq_admin, hq_group):
    assert request_invite(client, hq_admin, hq_group).json["field"] == "groupId"


def test_invite_cannot_target_an_archived_store(client, hq_admin, store):
    update_record(store, archived=True)

    assert request_invite(client, hq_admin, store).json["field"] == "groupId"


def test_expiry_in_the_past_is_refused(client, manager, store):
    response = request_invite(client, manager, store, expiresAt="2020-01-01T00:00:00Z")

    assert response.json["field"] == "expiresAt"


def test_code_has_8_characters_without_look_alikes(store):
    codes = [create_invite(store).code for _ in range(20)]

    assert [code for code in codes if not re.fullmatch("[^0O1IL]{8}", code)] == []
