"""The request bodies that tests/access/expected_statuses.txt names."""

from io import BytesIO

from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from kairan.auth.codes import send_code
from kairan.core.services import get_services
from tests.support.broadcasts import build_broadcast_request
from tests.support.clients import create_tokens
from tests.support.comments import build_comment_request
from tests.support.factories import build_post_request, create_employee, create_store
from tests.support.files import PDF
from tests.support.groups import format_time_from_now
from tests.support.integrations import LINK_SETTINGS, REPORT, build_survey_row


def create_body_options(scenario):
    """Return the test client's arguments for each body name. All bodies are valid."""
    boundary, form = encode_multipart({"file": FileStorage(BytesIO(PDF), "menu.pdf")})
    return {
        "upload": {"data": form, "content_type": f"multipart/form-data; boundary={boundary}"},
        **{name: {"json": body} for name, body in create_json_bodies(scenario).items()},
    }


def create_json_bodies(scenario):
    store = scenario.store
    colleague = create_employee(store)
    send_code(colleague.email)
    code = get_services().mailer.codes_by_recipient[colleague.email]
    help_code = create_store(scenario.hq_group, "Airport").help_code
    return {
        "archived": {"archived": True},
        "broadcast": build_broadcast_request(storeIds=[store.id]),
        "comment": build_comment_request(),
        "confirmable_post": build_post_request(store, requiresConfirm=True),
        "device": {"platform": "ios", "token": "token-1"},
        "employee_invite": {"groupId": store.id, "role": "employee"},
        "empty": {},
        "free_group": {"type": "free", "name": "Choir", "memberIds": [colleague.id]},
        "help_request": {"code": help_code, "expiresAt": format_time_from_now(days=7)},
        "link_settings": LINK_SETTINGS,
        "manager_invite": {"groupId": store.id, "role": "manager"},
        "members": {"memberIds": [colleague.id]},
        "muted": {"muted": True},
        "name": {"name": "New name"},
        "post": build_post_request(store),
        "read_marker": {"sequenceNumber": 1},
        "refresh_token": {"refreshToken": create_tokens(colleague).refresh_token},
        "report": {**REPORT, "storeId": store.id},
        "role": {"role": "manager"},
        "sign_in": {"email": colleague.email, "code": code},
        "status": {"status": "private"},
        "store": {"type": "store", "name": "Riverside"},
        "survey": {"items": [build_survey_row(scenario.owner)]},
    }
