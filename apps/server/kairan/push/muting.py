from collections.abc import Sequence

from sqlalchemy import select

from kairan.core.database import db, is_among
from kairan.core.push import Push, PushSender, collect_user_ids
from kairan.users.models import IS_ON_PRIVATE_TIME, User

# Only group managers can send a reminder.
UNMUTED_TYPE = "reminder"

PRIVATE_USER_IDS = select(User.id).where(is_among(User.id, "user_ids"), IS_ON_PRIVATE_TIME)


class MutingPushSender(PushSender):
    """Wraps `sender` so that users on private time receive only reminders."""

    def __init__(self, sender: PushSender) -> None:
        self._sender = sender

    def send_batch(self, pushes: Sequence[Push]) -> None:
        parameters = {"user_ids": collect_user_ids(pushes)}
        private_ids = set(db.session.scalars(PRIVATE_USER_IDS, parameters))
        unmuted_pushes = []
        for user_ids, notice in pushes:
            muted_ids = set() if notice.type == UNMUTED_TYPE else private_ids
            recipient_ids = [user_id for user_id in user_ids if user_id not in muted_ids]
            unmuted_pushes.append(Push(recipient_ids, notice))
        self._sender.send_batch(unmuted_pushes)
