from datetime import datetime
from zoneinfo import ZoneInfo

from flask import Response

from kairan.confirmations.queries import PostIds, select_member_rows
from kairan.core.database import db
from kairan.core.spreadsheets import build_csv_response
from kairan.groups.models import Group
from kairan.posts.models import Post
from kairan.users.models import User


def build_export_response(post_ids: PostIds, time_zone_name: str) -> Response:
    """Return a CSV file with one row for each active member of each post's group."""
    time_zone = ZoneInfo(time_zone_name)
    members = db.session.execute(
        select_member_rows(post_ids)
        .add_columns(Group.name.label("group_name"))
        .join(Group, Group.id == Post.group_id)
        .order_by(Group.name, Group.id, User.display_name, User.id)
    )
    header = (
        "Group",
        "Name",
        "Home store",
        "Status",
        f"Confirmed at ({time_zone_name})",
        "Late",
        "Before the edit",
        f"Last reminder ({time_zone_name})",
    )
    rows = (
        (
            member.group_name,
            member.display_name,
            member.home_store_name,
            "Confirmed" if member.confirmed_at else "Pending",
            format_local_time(member.confirmed_at, time_zone),
            "Yes" if member.is_late else "",
            "Yes" if member.is_before_edit else "",
            format_local_time(member.reminded_at, time_zone),
        )
        for member in members
    )
    return build_csv_response("confirmations.csv", header, rows)


def format_local_time(time: datetime | None, time_zone: ZoneInfo) -> str:
    # Excel reads a time with a UTC offset as text, so the zone is named in the header instead.
    return time.astimezone(time_zone).strftime("%Y-%m-%d %H:%M:%S") if time else ""
