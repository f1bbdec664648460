from flask_cors import CORS

from dev.mailer import ConsoleMailer
from dev.push_sender import FakePushSender
from dev.routes import create_dev_blueprint
from dev.settings import build_dev_settings
from kairan.app import create_app
from kairan.core.routing import ApiApp
from kairan.core.services import Services

PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"


def create_dev_app(database_url: str) -> ApiApp:
    mailer, push_sender = ConsoleMailer(), FakePushSender()
    app = create_app(build_dev_settings(database_url), Services(mailer, push_sender))
    app.register_blueprint(create_dev_blueprint(mailer, push_sender))
    CORS(app, origins=[PREVIEW_ORIGIN_PATTERN], max_age=3600)
    return app
