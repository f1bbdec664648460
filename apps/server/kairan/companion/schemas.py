from uuid import UUID

from pydantic import Field, field_validator

from kairan.companion.urls import OptionalHttpsUrl
from kairan.core.schemas import RequiredText, Schema
from kairan.core.text import fold_text
from kairan.events.schemas import Event


class UpdateLinkSettingsRequest(Schema):
    mystery_shopper_url: OptionalHttpsUrl
    survey_results_url: OptionalHttpsUrl
    supervisor_url: OptionalHttpsUrl


class LinkSettingsResponse(Schema):
    mystery_shopper_url: str | None
    survey_results_url: str | None
    supervisor_url: str | None


class SurveyCategory(Schema):
    name: RequiredText = Field(max_length=100)
    score: float = Field(ge=0, le=100, allow_inf_nan=False)

    @field_validator("score", mode="before")
    @classmethod
    def reject_boolean(cls, score: object) -> object:
        # Lax mode, which accepts "78.5", would also read `true` as 1.
        if isinstance(score, bool):
            raise ValueError("Score must be a number.")
        return score


class SurveySummary(Schema):
    period: RequiredText = Field(max_length=60)
    categories: list[SurveyCategory] = Field(min_length=1, max_length=50)

    @field_validator("categories")
    @classmethod
    def reject_duplicate_names(cls, categories: list[SurveyCategory]) -> list[SurveyCategory]:
        if len({fold_text(category.name) for category in categories}) < len(categories):
            raise ValueError("Two categories have the same name.")
        return categories


class ExternalLinksResponse(LinkSettingsResponse):
    """The links that the caller may open, and the caller's own survey summary."""

    user_id: UUID
    survey_answer_url: str | None
    summary: SurveySummary | None


class LinksChangedEvent(Event):
    """The recipient's links or survey summary changed."""

    event_name = "links:changed"
