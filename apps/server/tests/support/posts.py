from tests.support.clients import call_api
from tests.support.factories import build_post_request


def submit_post(client, user, group, **fields):
    return call_api(client, user, "POST", "/posts", **build_post_request(group, **fields))


def get_post(client, user, post):
    return call_api(client, user, "GET", f"/posts/{post.id}")


def edit_post(client, user, post, **fields):
    return call_api(client, user, "PATCH", f"/posts/{post.id}", **fields)


def delete_post(client, user, post):
    return call_api(client, user, "DELETE", f"/posts/{post.id}")


def get_feed(client, user, group, **query):
    return call_api(client, user, "GET", f"/groups/{group.id}/posts", **query)


def list_feed(client, user, group, **query):
    return get_feed(client, user, group, **query).json["items"]
