from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kairan.core.database import Model

REMINDER_INTERVAL = timedelta(hours=1)


class Reminder(Model):
    """The latest reminder that a user received for a post."""

    __tablename__ = "reminders"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    sent_at: Mapped[datetime]
