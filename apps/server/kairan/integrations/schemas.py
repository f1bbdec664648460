from typing import Self
from uuid import UUID

from pydantic import ConfigDict, Field, SkipValidation, model_validator

from kairan.companion.schemas import SurveySummary
from kairan.companion.urls import HttpsUrl, OptionalHttpsUrl
from kairan.core.errors import ErrorResponse
from kairan.core.schemas import EmailAddress, RequiredText, Schema
from kairan.groups.schemas import GroupName


class DeliverReportRequest(Schema):
    """Names its store by exactly one of `storeId` and `storeName`."""

    # Tools often number their reports and stores.
    model_config = ConfigDict(coerce_numbers_to_str=True)

    external_id: RequiredText = Field(max_length=100, description="The tool's id of the report.")
    store_id: UUID | None = None
    store_name: GroupName | None = None
    title: RequiredText = Field(max_length=100)
    url: HttpsUrl

    @model_validator(mode="after")
    def require_one_store_field(self) -> Self:
        if (self.store_id is None) == (self.store_name is None):
            raise ValueError("Send exactly one of storeId and storeName.")
        return self


class DeliverReportResponse(Schema):
    id: UUID
    store_id: UUID
    notified_count: int


class SurveyRow(Schema):
    """One user's results. An omitted field keeps its stored value, and null removes it."""

    # A misspelled field would otherwise count as omitted, and its value would be lost silently.
    model_config = ConfigDict(extra="forbid")

    email: EmailAddress
    survey_answer_url: OptionalHttpsUrl = None
    survey_results_url: OptionalHttpsUrl = None
    summary: SurveySummary | None = None


class DeliverSurveyResultsRequest(Schema):
    # Each row is validated separately, so that an invalid one does not fail the request.
    items: list[SkipValidation[SurveyRow]] = Field(max_length=1000)


class SurveyRowResult(Schema):
    index: int
    error: ErrorResponse | None = Field(description="Null if the row was saved.")


class DeliverSurveyResultsResponse(Schema):
    saved_count: int
    rejected_count: int
    items: list[SurveyRowResult]
