from kairan.api_keys.authentication import authenticate_api_key, get_current_api_key
from kairan.core.routing import create_blueprint, mark_public
from kairan.integrations import reports, survey_results
from kairan.integrations.schemas import (
    DeliverReportRequest,
    DeliverReportResponse,
    DeliverSurveyResultsRequest,
    DeliverSurveyResultsResponse,
)

API_KEY_SECURITY: list[dict[str, list[str]]] = [{"apiKey": []}]

blueprint = create_blueprint("integrations")
# `mark_public` waives only the access token: every route here requires an API key instead.
blueprint.before_request(authenticate_api_key)


@blueprint.post(
    "/integrations/reports", security=API_KEY_SECURITY, responses={200: DeliverReportResponse}
)
@mark_public
def deliver_report(body: DeliverReportRequest) -> DeliverReportResponse:
    """Notify a store's active members of a report. Idempotent by `externalId`."""
    return reports.deliver_report(get_current_api_key().org_id, body)


@blueprint.put(
    "/integrations/survey-results",
    security=API_KEY_SECURITY,
    responses={200: DeliverSurveyResultsResponse},
)
@mark_public
def deliver_survey_results(body: DeliverSurveyResultsRequest) -> DeliverSurveyResultsResponse:
    """Save survey links and scores by e-mail address. An invalid row does not affect the others."""
    return survey_results.deliver_survey_results(get_current_api_key().org_id, body.items)
