from pydantic import ValidationError

from kairan.app import create_app
from kairan.core.logs import configure_logging
from kairan.core.mail import SmtpMailer
from kairan.core.request_logs import install_request_logging
from kairan.core.routing import ApiApp
from kairan.core.services import Services
from kairan.core.settings import PushSettings, Settings, SmtpSettings
from kairan.push.gateway import create_push_sender


class ProductionSettings(Settings, SmtpSettings, PushSettings):
    """Every setting, so that one validation reports all that are missing."""


def create_production_app() -> ApiApp:
    """Create the app from the environment, or exit with the names of the invalid settings."""
    try:
        settings = ProductionSettings()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None
    configure_logging()
    services = Services(mailer=SmtpMailer(settings), push_sender=create_push_sender(settings))
    app = create_app(settings, services)
    install_request_logging(app)
    return app
