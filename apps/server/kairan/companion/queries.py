from kairan.companion.models import ExternalLink, LinkSettings
from kairan.companion.schemas import ExternalLinksResponse, LinkSettingsResponse, SurveySummary
from kairan.core.database import db
from kairan.users.models import Role, User


def get_link_settings(user: User) -> LinkSettingsResponse:
    settings = db.session.get(LinkSettings, user.org_id) or LinkSettings()
    return LinkSettingsResponse.model_validate(settings, from_attributes=True)


def get_external_links(user: User) -> ExternalLinksResponse:
    settings = get_link_settings(user)
    personal_link = db.session.get(ExternalLink, user.id) or ExternalLink()
    summary_json = personal_link.summary_json
    return ExternalLinksResponse(
        user_id=user.id,
        mystery_shopper_url=settings.mystery_shopper_url,
        survey_results_url=personal_link.survey_results_url or settings.survey_results_url,
        supervisor_url=None if user.role is Role.EMPLOYEE else settings.supervisor_url,
        survey_answer_url=personal_link.survey_answer_url,
        summary=SurveySummary.model_validate_json(summary_json) if summary_json else None,
    )
