from kairan.api_keys.service import create_api_key
from tests.support.clients import build_bearer_headers, call_api

LINK_SETTINGS = {
    "mysteryShopperUrl": "https://shopper.example/",
    "surveyResultsUrl": "https://survey.example/results",
    "supervisorUrl": "https://supervisor.example/",
}
REPORT = {
    "externalId": "visit-1042",
    "title": "December visit",
    "url": "https://shopper.example/reports/1042",
}


class IntegrationClient:
    """A companion tool that delivers with a new API key of `hq_admin`'s organization."""

    def __init__(self, client, hq_admin):
        self.api_key = create_api_key(hq_admin, "Survey tool")
        self.headers = build_bearer_headers(self.api_key.secret)
        self._client = client

    def deliver_report(self, store=None, **fields):
        body = {**REPORT, "storeId": store and str(store.id), **fields}
        return self._client.post("/integrations/reports", json=body, headers=self.headers)

    def deliver_rows(self, *rows):
        body = {"items": rows}
        return self._client.put("/integrations/survey-results", json=body, headers=self.headers)


def build_summary(score=91, name="Teamwork", **fields):
    return {"period": "Autumn 2026", "categories": [{"name": name, "score": score}], **fields}


def build_survey_row(user, **fields):
    return {"email": user.email, "summary": build_summary(), **fields}


def get_external_links(client, user):
    return call_api(client, user, "GET", "/me/external-links").json


def update_link_settings(client, user, **fields):
    body = LINK_SETTINGS | fields
    return call_api(client, user, "PUT", "/link-settings", **body)
