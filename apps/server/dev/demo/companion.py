"""Companion links, API keys, survey results and a report for each store."""

import random
from datetime import timedelta

from sqlalchemy import update

from dev.demo.people import DemoChain
from kairan.api_keys.models import ApiKey
from kairan.api_keys.service import create_api_key
from kairan.companion.models import LinkSettings
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.groups.models import GroupType
from kairan.integrations.reports import deliver_report
from kairan.integrations.schemas import DeliverReportRequest
from kairan.integrations.survey_results import deliver_survey_results
from kairan.notices.models import Notice, NoticeType
from kairan.users.models import User

SURVEY_PERIOD = "October – December 2026"
REN_SCORES = {
    "Teamwork": 91,
    "Support from managers": 84,
    "Pride in the store": 78,
    "Learning and growth": 69,
    "Workload": 54,
}


def seed_companion_tools(chain: DemoChain) -> None:
    hq_admin = chain.users_by_name["Grace Kim"]
    db.session.add(
        LinkSettings(
            org_id=hq_admin.org_id,
            mystery_shopper_url="https://shopper.example.com/juniper",
            survey_results_url="https://survey.example.com/juniper",
            supervisor_url="https://supervisor.example.com/",
        )
    )
    for key_name in ("Staff survey", "Mystery-shopper reports"):
        create_api_key(hq_admin, key_name)

    rows = [build_survey_row(user) for user in chain.users_by_name.values()]
    deliver_survey_results(hq_admin.org_id, rows)
    seed_reports(chain)

    delivered_at = get_current_time() - timedelta(days=2)
    db.session.execute(update(ApiKey).values(last_used_at=delivered_at))
    db.session.execute(
        update(Notice)
        .filter_by(type=NoticeType.REPORT_DELIVERED)
        .values(created_at=delivered_at, read=True)
    )


def build_survey_row(user: User) -> dict[str, object]:
    scores = REN_SCORES
    if user.display_name != "Ren Sato":
        generator = random.Random(user.display_name)
        scores = {name: generator.randint(45, 98) for name in REN_SCORES}
    categories = [{"name": name, "score": score} for name, score in scores.items()]
    return {
        "email": user.email,
        "surveyAnswerUrl": f"https://survey.example.com/answers/{user.id}",
        "summary": {"period": SURVEY_PERIOD, "categories": categories},
    }


def seed_reports(chain: DemoChain) -> None:
    stores = [group for group in chain.groups_by_name.values() if group.type is GroupType.STORE]
    for index, store in enumerate(stores):
        request = DeliverReportRequest(
            external_id=f"demo-{index}",
            store_id=store.id,
            title="December visit",
            url=f"https://shopper.example.com/reports/{index}",
        )
        deliver_report(store.org_id, request)
