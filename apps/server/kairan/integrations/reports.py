"""Delivery of a mystery-shopper report."""

from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kairan.companion.models import Report
from kairan.core.database import db
from kairan.core.errors import ApiError, InvalidFieldError
from kairan.core.text import fold_text
from kairan.groups.models import Group, GroupType
from kairan.groups.queries import select_member_ids
from kairan.integrations.schemas import DeliverReportRequest, DeliverReportResponse
from kairan.notices.models import NoticeType
from kairan.notices.service import add_notices, deliver_notices

ACTIVE_STORES = select(Group.id, Group.name).where(Group.type == GroupType.STORE, ~Group.archived)


def deliver_report(org_id: UUID, request: DeliverReportRequest) -> DeliverReportResponse:
    """Store a report and notify its store. A known `external_id` is updated without a notice."""
    if request.store_name:
        store_id = resolve_store_name(org_id, request.store_name)
    else:
        store_id = resolve_store_id(org_id, request.store_id)

    new_id = uuid4()
    content = {"title": request.title, "url": request.url}
    report_id = db.session.scalar(
        insert(Report)
        .values(
            id=new_id, org_id=org_id, external_id=request.external_id, store_id=store_id, **content
        )
        .on_conflict_do_update(
            index_elements=[Report.org_id, Report.external_id],
            set_=content,
            where=Report.store_id == store_id,
        )
        .returning(Report.id)
    )
    if report_id is None:
        message = "This externalId already belongs to a report for another store."
        raise ApiError(HTTPStatus.CONFLICT, "external_id_conflict", message, "externalId")

    recipient_ids = select_member_ids(store_id) if report_id == new_id else ()
    notices = add_notices(NoticeType.REPORT_DELIVERED, report_id, None, recipient_ids)
    db.session.commit()
    deliver_notices(notices)
    return DeliverReportResponse(
        id=report_id, store_id=store_id, notified_count=len(notices.recipient_ids)
    )


def resolve_store_id(org_id: UUID, store_id: UUID | None) -> UUID:
    found_id: UUID | None = db.session.scalar(ACTIVE_STORES.filter_by(org_id=org_id, id=store_id))
    if found_id is None:
        raise InvalidFieldError("storeId", "No store has this id, or the store is archived.")
    return found_id


def resolve_store_name(org_id: UUID, store_name: str) -> UUID:
    expected_words = fold_text(store_name).split()
    stores = db.session.execute(ACTIVE_STORES.filter_by(org_id=org_id))
    store_ids = [store_id for store_id, name in stores if fold_text(name).split() == expected_words]
    if not store_ids:
        raise InvalidFieldError("storeName", "No store has this name, or the store is archived.")
    if len(store_ids) > 1:
        message = "Several stores have this name. Rename one, or send storeId."
        raise InvalidFieldError("storeName", message)
    return store_ids[0]
