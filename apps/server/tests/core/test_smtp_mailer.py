import socket
import ssl
from email import message_from_bytes

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from kairan.core.mail import MailDeliveryError, SmtpMailer
from kairan.core.settings import SmtpSettings

HOST = "127.0.0.1"


class LocalSmtpServer:
    def __init__(self):
        self.messages = []
        self.controller = None
        with socket.create_server((HOST, 0)) as listener:
            self.port = listener.getsockname()[1]

    def start(self, **options):
        self.controller = Controller(
            self, hostname=HOST, port=self.port, ready_timeout=30, **options
        )
        self.controller.start()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  # Named by aiosmtpd.
        self.messages.append(message_from_bytes(envelope.content))
        return "250 OK"


@pytest.fixture
def smtp_server():
    server = LocalSmtpServer()
    yield server
    if server.controller:
        server.controller.stop()


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield authority


def create_server_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(HOST).configure_cert(context)
    return context


def send_message(smtp_server, recipient="staff@shop.example", **settings):
    mailer = SmtpMailer(
        SmtpSettings(
            smtp_host=HOST, smtp_port=smtp_server.port, mail_from="kairan@shop.example", **settings
        )
    )
    mailer.send(recipient, "Your code", "048217")


def test_message_has_the_given_recipient_subject_and_body(smtp_server):
    smtp_server.start()

    send_message(smtp_server, smtp_security="none")

    (message,) = smtp_server.messages
    assert (message["To"], message["Subject"]) == ("staff@shop.example", "Your code")
    assert message.get_payload().strip() == "048217"


def test_internationalized_domain_needs_no_smtputf8(smtp_server):
    smtp_server.start(enable_SMTPUTF8=False)

    send_message(smtp_server, "staff@bäckerei.example", smtp_security="none")

    assert [message["To"] for message in smtp_server.messages] == ["staff@xn--bckerei-5wa.example"]


def test_mailer_logs_in_after_starttls(smtp_server, trusted_authority):
    smtp_server.start(
        tls_context=create_server_context(trusted_authority),
        require_starttls=True,
        auth_required=True,
        authenticator=lambda *args: AuthResult(success=args[-1] == (b"kairan", b"secret")),
    )

    send_message(smtp_server, smtp_username="kairan", smtp_password="secret")

    assert len(smtp_server.messages) == 1


def test_mailer_supports_implicit_tls(smtp_server, trusted_authority):
    smtp_server.start(ssl_context=create_server_context(trusted_authority))

    send_message(smtp_server, smtp_security="tls")

    assert len(smtp_server.messages) == 1


def test_untrusted_certificate_is_refused(smtp_server):
    smtp_server.start(tls_context=create_server_context(trustme.CA()))

    with pytest.raises(MailDeliveryError):
        send_message(smtp_server)


def test_unreachable_server_raises_a_delivery_error(smtp_server):
    with pytest.raises(MailDeliveryError, match="ConnectionRefusedError"):
        send_message(smtp_server)
