import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from email_validator import validate_email

from kairan.core.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class Mailer(Protocol):
    def send(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise `MailDeliveryError`."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # smtplib verifies no certificate unless it is given a context.
        self._tls_context = ssl.create_default_context()

    def send(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = encode_domain(recipient)
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.smtp_host)
        message.set_content(body)
        try:
            self._transmit_message(message)
        except OSError as error:
            # The text of an SMTP error can contain the recipient, which must not be logged.
            raise MailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None

    def _transmit_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def encode_domain(address: str) -> str:
    """Return `address` with its domain in ASCII, which a server without SMTPUTF8 requires."""
    return validate_email(address, test_environment=True).ascii_email or address
