from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from kairan.companion.models import Report
from kairan.core.database import is_among
from kairan.groups.access import select_readable_group_ids
from kairan.groups.models import Group
from kairan.inbox.schemas import NoticeSource, ReportNoticeSource
from kairan.inbox.sources.rows import fetch_source_rows
from kairan.users.access import VIEWER_ID
from kairan.users.models import User

REPORT_ROWS = (
    select(Report.id, Report.title, Report.url, Group.name.label("store_name"))
    .join_from(Report, Group)
    .where(
        is_among(Report.id, "ref_ids"), Report.store_id.in_(select_readable_group_ids(VIEWER_ID))
    )
)


def resolve_reports(viewer: User, ref_ids: Sequence[UUID]) -> dict[UUID, NoticeSource]:
    return {
        row.id: ReportNoticeSource(store_name=row.store_name, title=row.title, url=row.url)
        for row in fetch_source_rows(REPORT_ROWS, viewer, ref_ids)
    }
