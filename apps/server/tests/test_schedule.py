import pytest

from kairan.attachments.tasks import delete_expired_uploads
from kairan.auth.tasks import delete_expired_codes
from kairan.erasure.tasks import resume_open_erasures
from kairan.push.tasks import send_pending_pushes
from kairan.schedule import build_beat_schedule


@pytest.mark.parametrize(
    "task",
    [delete_expired_codes, delete_expired_uploads, resume_open_erasures, send_pending_pushes],
)
def test_task_is_scheduled(task):
    assert task.name in build_beat_schedule()
