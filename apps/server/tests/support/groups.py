from datetime import timedelta

from kairan.core.clock import get_current_time
from kairan.free_groups import service as free_group_service
from tests.support.clients import build_auth_headers


def call_api(client, user, method, path, **body):
    return client.open(path, method=method, json=body or None, headers=build_auth_headers(user))


def list_values(client, user, path, field):
    """Return `field` of each item that a GET of `path` lists."""
    return [item[field] for item in call_api(client, user, "GET", path).json["items"]]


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
