from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from kairan.companion.schemas import LinksChangedEvent
from kairan.events.service import publish_event
from kairan.users.models import User


@shared_task
def publish_link_change(org_id: UUID) -> None:
    """A task, because addressing every device of a large organization would delay the response."""
    publish_event(LinksChangedEvent(), select(User.id).where(User.org_id == org_id))
