"""The callers and records that tests/access/expected_statuses.txt names."""

from datetime import timedelta

from sqlalchemy import select

from kairan.api_keys.service import create_api_key
from kairan.companion.models import ExternalLink
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.groups.models import MembershipState
from kairan.notices.models import Notice
from kairan.posts.models import Tag
from kairan.users.models import Role
from tests.support.broadcasts import create_broadcast
from tests.support.clients import create_tokens
from tests.support.comments import create_comment
from tests.support.factories import (
    create_employee,
    create_help_membership,
    create_hq_admin,
    create_hq_group,
    create_invite,
    create_manager,
    create_post,
    create_store,
    save_record,
    update_record,
)
from tests.support.files import build_image, create_attachment
from tests.support.groups import create_free_group
from tests.support.rooms import create_message, create_room

# The only callers to whom any response may show each value of the scenario.
READERS_BY_SECRET = {
    "secret post": {"HLP", "EMP", "OWN", "MGR"},
    "secret comment": {"HLP", "EMP", "OWN", "MGR"},
    "secret broadcast": {"HLP", "EMP", "OWN", "MGR", "HQA"},
    "secret message": {"EMP", "OWN"},
    "secret room": {"EMP", "OWN"},
    "secret-survey": {"OWN"},
    "secret@shop.example": {"OWN", "MGR", "HQA"},
    "secret name": {"NON", "PEN", "EXP", "HLP", "EMP", "OWN", "MGR", "OMG", "HQA"},
    "secret help code": {"MGR", "HQA"},
    "secret employee invite": {"MGR", "HQA"},
    "secret manager invite": {"HQA"},
    "secret key name": {"HQA"},
}


class Scenario:
    def __init__(self):
        self.hq_group = create_hq_group()
        self.store = update_record(create_store(self.hq_group), help_code="secret help code")
        other_store = create_store(self.hq_group, "Old Town")
        self.users = {
            "ORG": create_hq_admin(create_hq_group()),
            "NON": create_employee(other_store),
            "PEN": create_employee(other_store),
            "EXP": create_employee(other_store),
            "HLP": create_manager(other_store),
            "EMP": create_employee(self.store),
            "OWN": create_employee(self.store, "secret name", "secret@shop.example"),
            "MGR": create_manager(self.store),
            "OMG": create_manager(other_store),
            "HQA": create_hq_admin(self.hq_group),
        }
        self.owner = self.users["OWN"]
        api_key = create_api_key(self.users["HQA"], "secret key name")
        self.tokens = {
            "ANO": None,
            "KEY": api_key.secret,
            **{name: create_tokens(user).access_token for name, user in self.users.items()},
        }
        self.record_ids = {
            "api_key": api_key.id,
            **self.create_group_records(),
            **self.create_post_records(),
            **self.create_room_records(),
            **self.create_account_records(),
        }

    def create_group_records(self):
        def create_helper(name, day_count, **fields):
            expires_at = get_current_time() + timedelta(days=day_count)
            user = self.users[name]
            return create_help_membership(self.store, user, expires_at=expires_at, **fields)

        create_helper("EXP", -1)
        return {
            "hq_group": self.hq_group.id,
            "store": self.store.id,
            "free_group": create_free_group(self.owner, self.users["EMP"], self.users["MGR"]).id,
            "help_request": create_helper("PEN", 7, state=MembershipState.PENDING).id,
            "help_membership": create_helper("HLP", 7).id,
        }

    def create_post_records(self):
        file_id = create_attachment(self.owner, build_image()).id
        # As after a demotion: the author of a confirmable post who is not a manager.
        update_record(self.owner, role=Role.MANAGER)
        fields = {"title": "secret post", "tagNames": ["Menu"], "requiresConfirm": True}
        post = create_post(self.store, self.owner, attachmentIds=[file_id], **fields)
        update_record(self.owner, role=Role.EMPLOYEE)
        broadcast_fields = {
            "title": "secret broadcast",
            "requiresConfirm": True,
            "storeIds": [self.store.id],
        }
        return {
            "post": post.id,
            "post_file": file_id,
            "comment": create_comment(post, self.owner, text="secret comment").id,
            "tag": db.session.scalar(select(Tag.id)),
            "broadcast": create_broadcast(self.users["HQA"], **broadcast_fields),
            "notice": db.session.scalar(select(Notice.id).filter_by(user_id=self.owner.id)),
        }

    def create_room_records(self):
        room_id = create_room(self.owner, self.users["EMP"], name="secret room")
        file_id = create_attachment(self.owner).id
        create_message(room_id, self.owner, attachmentId=file_id)
        message = create_message(room_id, self.owner, text="secret message")
        return {"room": room_id, "message": message.id, "message_file": file_id}

    def create_account_records(self):
        avatar_id = create_attachment(self.owner, build_image()).id
        update_record(self.owner, avatar_key=str(avatar_id))
        survey_url = "https://survey.example/secret-survey"
        save_record(ExternalLink(user_id=self.owner.id, survey_answer_url=survey_url))
        return {
            "owner": self.owner.id,
            "manager": self.users["MGR"].id,
            "avatar": avatar_id,
            "unattached_file": create_attachment(self.owner).id,
            **{
                f"{role}_invite": create_invite(self.store, role, code=f"secret {role} invite").id
                for role in (Role.EMPLOYEE, Role.MANAGER)
            },
        }
