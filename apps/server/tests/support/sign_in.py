EMAIL = "staff@shop.example"


def request_code(client, mailer, email=EMAIL):
    assert client.post("/auth/code", json={"email": email}).status_code == 204
    return mailer.codes_by_recipient[email]


def verify_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/verify", json={"email": email, "code": code, **fields})


def sign_up(client, mailer, invite_code, display_name="Hana Mori", email=EMAIL):
    code = request_code(client, mailer, email)
    return verify_code(client, code, email, inviteCode=invite_code, displayName=display_name)
