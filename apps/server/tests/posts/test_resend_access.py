"""A repeated `clientId` returns the first record only while its author can read it."""

import pytest

from kairan.groups.models import MembershipState
from tests.support.clients import call_api
from tests.support.comments import build_comment_request, create_comment
from tests.support.factories import (
    build_post_request,
    create_help_membership,
    create_post,
    update_record,
)


@pytest.fixture(autouse=True)
def records_in_former_store(hq_admin, store):
    membership = create_help_membership(store, hq_admin)
    create_comment(create_post(store, hq_admin, clientId="used"), hq_admin, clientId="used")
    update_record(membership, state=MembershipState.ENDED)


@pytest.mark.parametrize("path", ["/posts", "/broadcasts"])
def test_resend_does_not_return_an_unreadable_post(client, hq_admin, hq_group, path):
    body = build_post_request(hq_group, clientId="used")

    assert call_api(client, hq_admin, "POST", path, **body).status_code == 404


def test_resend_does_not_return_an_unreadable_comment(client, hq_admin, hq_group):
    path = f"/posts/{create_post(hq_group, hq_admin).id}/comments"
    body = build_comment_request(clientId="used")

    assert call_api(client, hq_admin, "POST", path, **body).status_code == 404
