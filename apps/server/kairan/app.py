from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_openapi3.models.info import Info
from werkzeug.middleware.proxy_fix import ProxyFix

from kairan.admin import routes as admin_routes
from kairan.api_keys import routes as api_key_routes
from kairan.attachments import routes as attachment_routes
from kairan.auth import routes as auth_routes
from kairan.auth.authentication import authenticate_request
from kairan.broadcasts import routes as broadcast_routes
from kairan.comments import routes as comment_routes
from kairan.companion import routes as companion_routes
from kairan.confirmations import routes as confirmation_routes
from kairan.core.database import db
from kairan.core.encryption import TextCipher
from kairan.core.engines import create_engines
from kairan.core.error_handlers import handle_exception
from kairan.core.errors import ErrorResponse
from kairan.core.rate_limits import build_storage_uri, limiter
from kairan.core.routing import ApiApp
from kairan.core.services import Services
from kairan.core.settings import Settings
from kairan.core.tasks import create_celery
from kairan.core.transactions import install_transaction_hooks
from kairan.core.validation import raise_invalid_field
from kairan.downloads import routes as download_routes
from kairan.erasure import routes as erasure_routes
from kairan.erasure.commands import erase_user
from kairan.events.redis_manager import RedisEventManager
from kairan.events.server import disable_websocket_compression, socketio
from kairan.free_groups import routes as free_group_routes
from kairan.group_admin import routes as group_admin_routes
from kairan.groups import routes as group_routes
from kairan.health import routes as health_routes
from kairan.help_stores import routes as help_store_routes
from kairan.inbox import routes as inbox_routes
from kairan.integrations import routes as integration_routes
from kairan.invites import routes as invite_routes
from kairan.member_admin import routes as member_admin_routes
from kairan.organizations.commands import create_organization
from kairan.people import routes as people_routes
from kairan.posts import routes as post_routes
from kairan.profile import routes as profile_routes
from kairan.push import routes as push_routes
from kairan.reminders import routes as reminder_routes
from kairan.rooms import routes as room_routes
from kairan.tags import routes as tag_routes
from kairan.unread import routes as unread_routes

MAX_JSON_BODY_BYTES = 1024 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

BLUEPRINTS = (
    admin_routes.blueprint,
    api_key_routes.blueprint,
    attachment_routes.blueprint,
    auth_routes.blueprint,
    broadcast_routes.blueprint,
    comment_routes.blueprint,
    companion_routes.blueprint,
    confirmation_routes.blueprint,
    download_routes.blueprint,
    erasure_routes.blueprint,
    free_group_routes.blueprint,
    group_admin_routes.blueprint,
    group_routes.blueprint,
    health_routes.blueprint,
    help_store_routes.blueprint,
    inbox_routes.blueprint,
    integration_routes.blueprint,
    invite_routes.blueprint,
    member_admin_routes.blueprint,
    people_routes.blueprint,
    post_routes.blueprint,
    profile_routes.blueprint,
    push_routes.blueprint,
    reminder_routes.blueprint,
    room_routes.blueprint,
    tag_routes.blueprint,
    unread_routes.blueprint,
)


def create_app(settings: Settings, services: Services) -> ApiApp:
    app = ApiApp(
        "kairan",
        info=Info(title="Kairan", version="1.0.0"),
        security_schemes={
            "accessToken": {"type": "http", "scheme": "bearer"},
            "apiKey": {"type": "http", "scheme": "bearer"},
        },
        validation_error_model=ErrorResponse,
        validation_error_callback=raise_invalid_field,
        doc_ui=False,
        static_folder=None,
    )
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        RATELIMIT_STORAGE_URI=build_storage_uri(settings.redis_url),
    )
    initialize_extensions(app, settings, services)
    install_middleware(app, settings)

    app.before_request(authenticate_request)
    app.register_error_handler(Exception, handle_exception)
    app.cli.add_command(create_organization)
    app.cli.add_command(erase_user)
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
    return app


def initialize_extensions(app: Flask, settings: Settings, services: Services) -> None:
    app.extensions["settings"] = settings
    app.extensions["services"] = services
    app.extensions["text_cipher"] = TextCipher(settings.encryption_key.get_secret_value())
    app.extensions["celery"] = create_celery(app, settings.redis_url)
    create_engines(app, settings.database_url)
    install_transaction_hooks(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    limiter.init_app(app)
    event_manager = RedisEventManager(settings.redis_url) if settings.redis_url else None
    socketio.init_app(app, client_manager=event_manager)


def install_middleware(app: Flask, settings: Settings) -> None:
    proxy_count = settings.trusted_proxy_count
    wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)
    # Assigning to `wsgi_app` is how Flask's documentation adds middleware.
    app.wsgi_app = disable_websocket_compression(wsgi_app)  # type: ignore[assignment]
