from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select

from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.core.push import Push, PushDeliveryError, PushNotice
from kairan.core.services import get_services
from kairan.push.models import PendingPush
from kairan.push.muting import MutingPushSender

# With one notification for each platform, a batch fills one gateway request.
BATCH_SIZE = 50
MAX_PUSH_AGE = timedelta(hours=24)

# Concurrent workers skip each other's rows, and a rollback returns the rows to the outbox.
NEXT_BATCH = (
    select(PendingPush.id)
    .order_by(PendingPush.created_at)
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
    .cte()
)
DELETE_NEXT_BATCH = (
    delete(PendingPush)
    .where(PendingPush.id == NEXT_BATCH.c.id)
    .returning(*PendingPush.__table__.columns)
    .execution_options(synchronize_session=False)
)


@shared_task(autoretry_for=(PushDeliveryError,), retry_backoff=5, max_retries=3)
def send_pending_pushes() -> None:
    """Drain the outbox. The scheduled run recovers from an outage of the broker or the gateway."""
    sender = MutingPushSender(get_services().push_sender)
    while rows := db.session.execute(DELETE_NEXT_BATCH).all():
        oldest_time = get_current_time() - MAX_PUSH_AGE
        pushes = [
            Push(row.user_ids, PushNotice(row.type, row.ref_id, row.message))
            for row in rows
            if row.created_at >= oldest_time
        ]
        sender.send_batch(pushes)
        db.session.commit()
