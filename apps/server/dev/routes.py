"""Routes for the browser preview and the end-to-end tests. They answer only on loopback."""

import subprocess
import sys
from ipaddress import ip_address
from uuid import UUID

from flask import Blueprint, abort, request

from dev.demo.people import DEMO_ACCOUNTS
from dev.mailer import ConsoleMailer
from dev.push_sender import FakePushSender
from kairan.core.routing import mark_public
from kairan.organizations import service as organization_service


def create_dev_blueprint(mailer: ConsoleMailer, push_sender: FakePushSender) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")

    @blueprint.before_request
    def require_loopback() -> None:
        if not ip_address(str(request.remote_addr)).is_loopback:
            abort(404)

    @blueprint.get("/accounts")
    @mark_public
    def list_demo_accounts() -> list[dict[str, str]]:
        return [account._asdict() for account in DEMO_ACCOUNTS]

    @blueprint.get("/sign-in-code")
    @mark_public
    def get_sign_in_code() -> dict[str, str]:
        return {"code": mailer.codes_by_recipient.get(request.args["email"]) or abort(404)}

    @blueprint.get("/users/<uuid:user_id>/pushes")
    @mark_public
    def list_pushes(user_id: UUID) -> list[dict[str, object]]:
        return [notice._asdict() for notice in push_sender.notices_by_user_id[user_id]]

    @blueprint.post("/organizations")
    @mark_public
    def create_organization() -> dict[str, str]:
        invite = organization_service.create_organization(request.get_json()["name"])
        return {"inviteCode": invite.code}

    @blueprint.post("/commands/create-organization")
    @mark_public
    def run_create_organization_command() -> dict[str, str]:
        """Run the operator's command on this server's database, whose address a test lacks."""
        command = [sys.executable, "-m", "flask", "--app", "dev.wsgi", "create-organization"]
        name = request.get_json()["name"]
        return {"output": subprocess.check_output([*command, "--", name], text=True)}

    return blueprint
