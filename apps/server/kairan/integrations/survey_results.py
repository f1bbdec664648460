"""Delivery of survey results, with a result for each row."""

from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import select

from kairan.companion.models import ExternalLink
from kairan.companion.schemas import LinksChangedEvent
from kairan.core.database import db
from kairan.core.encryption import get_text_cipher
from kairan.core.errors import ErrorResponse, InvalidFieldError
from kairan.core.validation import convert_validation_error
from kairan.events.service import publish_event
from kairan.integrations.schemas import DeliverSurveyResultsResponse, SurveyRow, SurveyRowResult
from kairan.users.models import IS_ACTIVE_USER, User

UNKNOWN_EMAIL_ERROR = ErrorResponse(
    code="unknown_email", message="No active member has this e-mail address.", field="email"
)
DUPLICATE_EMAIL_ERROR = ErrorResponse(
    code="duplicate_email", message="An earlier row has the same e-mail address.", field="email"
)


def deliver_survey_results(
    org_id: UUID, raw_rows: Sequence[object]
) -> DeliverSurveyResultsResponse:
    """Save the valid rows of `raw_rows` in one transaction, and report the others by index."""
    rows_by_index, errors_by_index = parse_rows(raw_rows)
    user_ids_by_email = lock_users_by_email(org_id, (row.email for row in rows_by_index.values()))

    rows_by_user_id: dict[UUID, SurveyRow] = {}
    for index, row in rows_by_index.items():
        user_id = user_ids_by_email.get(row.email)
        if user_id is None:
            errors_by_index[index] = UNKNOWN_EMAIL_ERROR
        elif user_id in rows_by_user_id:
            errors_by_index[index] = DUPLICATE_EMAIL_ERROR
        else:
            rows_by_user_id[user_id] = row

    add_external_links(rows_by_user_id)
    db.session.commit()
    publish_event(LinksChangedEvent(), list(rows_by_user_id))
    return DeliverSurveyResultsResponse(
        saved_count=len(rows_by_user_id),
        rejected_count=len(errors_by_index),
        items=[
            SurveyRowResult(index=index, error=errors_by_index.get(index))
            for index in range(len(raw_rows))
        ],
    )


def parse_rows(raw_rows: Sequence[object]) -> tuple[dict[int, SurveyRow], dict[int, ErrorResponse]]:
    rows_by_index, errors_by_index = {}, {}
    for index, raw_row in enumerate(raw_rows):
        try:
            rows_by_index[index] = SurveyRow.model_validate(raw_row)
        except ValidationError as error:
            errors_by_index[index] = convert_row_error(error).response
    return rows_by_index, errors_by_index


def convert_row_error(error: ValidationError) -> InvalidFieldError:
    """Describe the first failure in `error` by its path, such as `summary.categories.2.score`."""
    field_path = ".".join(str(part) for part in error.errors()[0]["loc"])
    if not field_path:
        return InvalidFieldError(None, "The row must be a JSON object with known fields.")
    return InvalidFieldError(field_path, convert_validation_error(error).response.message)


def lock_users_by_email(org_id: UUID, emails: Iterable[str]) -> dict[str, UUID]:
    """Return the ids of the active users of `org_id` who have one of `emails`, by address."""
    email_hashes = [get_text_cipher().compute_hash(email) for email in emails]
    # The row locks serialize deliveries to a user, and their order prevents a deadlock.
    users = db.session.execute(
        select(User.email, User.id)
        .where(User.org_id == org_id, IS_ACTIVE_USER)
        .where(User.email_hash.in_(email_hashes))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    return {user.email: user.id for user in users}


def add_external_links(rows_by_user_id: Mapping[UUID, SurveyRow]) -> None:
    """Write the fields that each row sets, in the caller's transaction."""
    stored_links = db.session.scalars(
        select(ExternalLink).where(ExternalLink.user_id.in_(rows_by_user_id))
    )
    links_by_user_id = {link.user_id: link for link in stored_links}
    for user_id, row in rows_by_user_id.items():
        link = links_by_user_id.get(user_id) or ExternalLink(user_id=user_id)
        if "survey_answer_url" in row.model_fields_set:
            link.survey_answer_url = row.survey_answer_url
        if "survey_results_url" in row.model_fields_set:
            link.survey_results_url = row.survey_results_url
        if "summary" in row.model_fields_set:
            link.summary_json = row.summary.model_dump_json() if row.summary else None
        db.session.add(link)
