from tests.support.clients import call_api
from tests.support.factories import build_post_request


def test_json_responses_forbid_http_caching(client, store, employee):
    responses = [
        call_api(client, employee, "POST", "/posts", **build_post_request(store)),
        call_api(client, employee, "GET", f"/groups/{store.id}/posts"),
    ]

    assert [response.headers.get("Cache-Control") for response in responses] == ["no-store"] * 2
