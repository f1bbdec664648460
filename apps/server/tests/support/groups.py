from datetime import timedelta

from kairan.core.clock import get_current_time
from kairan.free_groups import service as free_group_service
from tests.support.clients import call_api, list_values


def list_group_names(client, user):
    return list_values(client, user, "/groups", "name")


def create_free_group(owner, *members):
    return free_group_service.create_free_group(
        owner, "Running club", [member.id for member in members]
    )


def format_time_from_now(**duration):
    return (get_current_time() + timedelta(**duration)).isoformat()


def request_help(client, user, store, **fields):
    body = {"code": store.help_code, "expiresAt": format_time_from_now(days=7), **fields}
    return call_api(client, user, "POST", "/help-memberships", **body)
