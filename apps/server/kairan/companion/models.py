from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kairan.core.database import CreationTime, Model, PrimaryKey
from kairan.core.encryption import EncryptedText


class LinkSettings(Model):
    """An organization's addresses of the tools. The row exists from the first save."""

    __tablename__ = "link_settings"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    mystery_shopper_url: Mapped[str | None] = mapped_column(EncryptedText)
    survey_results_url: Mapped[str | None] = mapped_column(EncryptedText)
    supervisor_url: Mapped[str | None] = mapped_column(EncryptedText)


class ExternalLink(Model):
    """A user's personal survey links and scores, which only that user may read."""

    __tablename__ = "external_links"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    survey_answer_url: Mapped[str | None] = mapped_column(EncryptedText)
    survey_results_url: Mapped[str | None] = mapped_column(EncryptedText)
    summary_json: Mapped[str | None] = mapped_column(EncryptedText)


class Report(Model):
    """A mystery-shopper report about a store. The report itself stays at `url`."""

    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("org_id", "external_id"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    external_id: Mapped[str]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"))
    title: Mapped[str] = mapped_column(EncryptedText)
    url: Mapped[str] = mapped_column(EncryptedText)
    created_at: Mapped[CreationTime]
