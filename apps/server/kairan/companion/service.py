from sqlalchemy.dialects.postgresql import insert

from kairan.companion.models import LinkSettings
from kairan.companion.schemas import UpdateLinkSettingsRequest
from kairan.companion.tasks import publish_link_change
from kairan.core.database import db
from kairan.core.tasks import enqueue_task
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
    enqueue_task(publish_link_change, user.org_id)
