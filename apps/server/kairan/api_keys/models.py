from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kairan.core.database import CreationTime, Model, PrimaryKey


class ApiKey(Model):
    """Belongs to the organization, not to the admin who created it. Deleting the row revokes it."""

    __tablename__ = "api_keys"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    name: Mapped[str]
    secret_hash: Mapped[bytes] = mapped_column(unique=True)
    secret_suffix: Mapped[str]
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[datetime | None]
