"""The tasks that Celery beat repeats."""

from datetime import timedelta

from kairan.attachments.tasks import delete_expired_uploads
from kairan.auth.tasks import delete_expired_codes
from kairan.erasure.tasks import resume_open_erasures
from kairan.push.tasks import send_pending_pushes

TASK_INTERVALS = (
    (send_pending_pushes, timedelta(minutes=1)),
    (resume_open_erasures, timedelta(minutes=10)),
    (delete_expired_codes, timedelta(hours=1)),
    (delete_expired_uploads, timedelta(hours=1)),
)


def build_beat_schedule() -> dict[str, dict[str, object]]:
    return {
        task.name: {"task": task.name, "schedule": interval} for task, interval in TASK_INTERVALS
    }
