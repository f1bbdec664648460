from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on, insert

from kairan.confirmations.models import REMINDER_INTERVAL, Reminder
from kairan.confirmations.queries import PostIds
from kairan.confirmations.service import publish_to_trackers, require_confirmable
from kairan.core.clock import CURRENT_TIME
from kairan.core.database import db
from kairan.groups.models import Membership, MembershipKind
from kairan.notices.models import NoticeType
from kairan.notices.service import add_notices_from_select, deliver_notices
from kairan.posts.access import require_post_manager
from kairan.posts.models import Post
from kairan.reminders.queries import select_reminder_targets
from kairan.reminders.schemas import RemindersSentEvent, SendRemindersRequest
from kairan.users.models import User


def send_post_reminders(sender: User, post: Post, request: SendRemindersRequest) -> int:
    require_post_manager(sender, post)
    require_confirmable(post)

    reminded_count = send_reminders(sender, [post.id], request)
    publish_to_trackers(RemindersSentEvent(post_id=post.id), post, sender)
    return reminded_count


def send_reminders(sender: User, post_ids: PostIds, request: SendRemindersRequest) -> int:
    """Remind the pending members of `post_ids` and return their number. The caller checks access.

    The posts are copies of one text, so a member who is pending on several gets one notice,
    preferably for their home store's copy.
    """
    targets = select_reminder_targets(sender, post_ids, request)
    # Sorted, so that two transactions that remind the same members cannot deadlock.
    rows = targets.add_columns(CURRENT_TIME).order_by(*targets.selected_columns)
    # The conflict clause enforces `REMINDER_INTERVAL` under a row lock, also for concurrent calls.
    reminders = (
        insert(Reminder)
        .from_select(["post_id", "user_id", "sent_at"], rows)
        .on_conflict_do_update(
            index_elements=[Reminder.post_id, Reminder.user_id],
            set_={"sent_at": CURRENT_TIME},
            where=Reminder.sent_at + REMINDER_INTERVAL <= CURRENT_TIME,
        )
        .returning(Reminder.user_id, Reminder.post_id)
        .cte()
    )
    recipients = (
        select(reminders.c.user_id, reminders.c.post_id)
        .join_from(reminders, Post, Post.id == reminders.c.post_id)
        .join(Membership, Membership.group_id == Post.group_id)
        .where(Membership.user_id == reminders.c.user_id)
        .ext(distinct_on(reminders.c.user_id))
        .order_by(reminders.c.user_id, Membership.kind != MembershipKind.HOME)
    )
    batch = add_notices_from_select(NoticeType.REMINDER, sender.id, recipients)
    db.session.commit()

    deliver_notices(batch)
    return len(batch.recipient_ids)
