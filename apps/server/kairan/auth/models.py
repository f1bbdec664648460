from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kairan.core.database import Model


class SignInChallenge(Model):
    """The current sign-in code and the failure count of one e-mail address."""

    __tablename__ = "sign_in_challenges"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes | None]
    code_expires_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
