from dataclasses import dataclass

from flask import current_app

from kairan.core.mail import Mailer
from kairan.core.push import PushSender


@dataclass(frozen=True)
class Services:
    """The external systems that an entry point passes to `create_app`."""

    mailer: Mailer
    push_sender: PushSender


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
