from tests.support.clients import build_bearer_headers
from tests.support.sign_in import request_code, verify_code


def test_last_output_line_is_an_invite_for_an_hq_admin(app, client, mailer):
    output = app.test_cli_runner().invoke(args=["create-organization", "Fern Bakery"]).output

    code = request_code(client, mailer)
    tokens = verify_code(client, code, inviteCode=output.splitlines()[-1], displayName="Ida").json

    profile = client.get("/me", headers=build_bearer_headers(tokens["accessToken"])).json
    assert (profile["orgName"], profile["role"]) == ("Fern Bakery", "hq_admin")


def test_blank_name_is_refused(app):
    result = app.test_cli_runner().invoke(args=["create-organization", "  "])

    assert result.exit_code == 2
    assert "NAME" in result.output
