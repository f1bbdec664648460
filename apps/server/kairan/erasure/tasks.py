from uuid import UUID

from celery import shared_task
from sqlalchemy import exists, select, update

from kairan.attachments.models import Attachment
from kairan.attachments.service import delete_unattached_attachments
from kairan.core.database import db
from kairan.core.tasks import enqueue_task
from kairan.erasure.account import erase_account
from kairan.erasure.mentions import redact_mentions
from kairan.erasure.posts import detach_post_files
from kairan.erasure.schemas import UserErasedEvent
from kairan.events.service import publish_event
from kairan.profile.queries import get_user_summary, select_viewer_ids
from kairan.rooms.deleting import erase_user_from_rooms
from kairan.users.models import DeletionRequest, DeletionState, User


@shared_task
def erase_user(user_id: UUID) -> None:
    """Each step commits and is idempotent, so a rerun completes an interrupted run."""
    user = db.session.get_one(User, user_id)
    viewer_ids = db.session.scalars(select(select_viewer_ids(user).subquery())).all()

    erase_user_from_rooms(user_id)
    redact_mentions(user)
    detach_post_files(user)
    # The steps above need the names and the home membership that this one removes.
    erase_account(user)
    publish_event(UserErasedEvent(user=get_user_summary(user)), viewer_ids)

    delete_unattached_attachments(Attachment.owner_id == user_id)
    complete_request(user_id)


def complete_request(user_id: UUID) -> None:
    # A file that another transaction had locked was skipped, and keeps the request open.
    has_files = exists().where(Attachment.owner_id == user_id)
    db.session.execute(
        update(DeletionRequest)
        .where(DeletionRequest.user_id == user_id, ~has_files)
        .values(state=DeletionState.DONE)
    )
    db.session.commit()


@shared_task
def resume_open_erasures() -> None:
    """Enqueue one task for each open request, so that a failing one delays no other."""
    user_ids = select(DeletionRequest.user_id).filter_by(state=DeletionState.OPEN)
    for user_id in db.session.scalars(user_ids).all():
        enqueue_task(erase_user, user_id)
