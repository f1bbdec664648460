from datetime import timedelta

from celery import shared_task

from kairan.attachments.models import Attachment
from kairan.attachments.service import delete_unattached_attachments
from kairan.core.clock import get_current_time

UNATTACHED_LIFETIME = timedelta(days=7)


@shared_task
def delete_expired_uploads() -> None:
    delete_unattached_attachments(Attachment.created_at < get_current_time() - UNATTACHED_LIFETIME)
