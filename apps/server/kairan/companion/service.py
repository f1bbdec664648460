from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kairan.companion.models import LinkSettings
from kairan.companion.schemas import LinksChangedEvent, UpdateLinkSettingsRequest
from kairan.core.database import db
from kairan.events.service import publish_event
from kairan.users.access import require_hq_admin
from kairan.users.models import User


def update_link_settings(user: User, request: UpdateLinkSettingsRequest) -> None:
    require_hq_admin(user)
    urls = request.model_dump(by_alias=False)
    db.session.execute(
        insert(LinkSettings)
        .values(org_id=user.org_id, **urls)
        .on_conflict_do_update(index_elements=[LinkSettings.org_id], set_=urls)
    )
    db.session.commit()
    publish_event(LinksChangedEvent(), select(User.id).where(User.org_id == user.org_id))
