import json
import logging

import pytest
from flask import Flask
from sqlalchemy import Integer, cast, literal, select
from sqlalchemy.exc import DataError

from kairan.core.database import db
from kairan.core.error_handlers import convert_exception
from kairan.core.logs import JsonFormatter
from kairan.core.request_logs import install_request_logging


@pytest.fixture(autouse=True)
def json_log_format(caplog):
    caplog.set_level(logging.INFO, "kairan")
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(JsonFormatter())
    yield
    caplog.handler.setFormatter(original_formatter)


@pytest.fixture
def client():
    app = Flask("logged")
    app.add_url_rule("/posts/<post_id>", view_func=lambda post_id: "")
    install_request_logging(app)
    return app.test_client()


def test_request_is_logged_under_the_id_of_its_response(client, caplog):
    response = client.get("/posts/1")

    entry = json.loads(caplog.text)
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/posts/<post_id>", 200)
    assert entry["requestId"] == response.headers["X-Request-ID"]


@pytest.mark.parametrize(("header", "is_kept"), [("a" * 32, True), ("ren@shop.example", False)])
def test_only_a_well_formed_request_id_is_kept(client, header, is_kept):
    response = client.get("/posts/1", headers={"X-Request-ID": header})

    assert (response.headers["X-Request-ID"] == header) is is_kept


@pytest.mark.parametrize("url", ["/posts/1?searchText=payroll", "/payroll"])
def test_url_is_not_logged(client, caplog, url):
    client.get(url)

    assert "Request completed" in caplog.text
    assert "payroll" not in caplog.text


def test_query_string_is_removed_from_a_library_message(caplog):
    logging.getLogger("library").error("Error handling %s", "/people?searchText=Ren")

    assert json.loads(caplog.text)["message"] == "Error handling /people"


def test_database_error_is_logged_without_the_value_that_it_quotes(caplog):
    with pytest.raises(DataError, match="payroll") as failure:
        db.session.execute(select(cast(literal("payroll"), Integer)))

    convert_exception(failure.value)

    assert "psycopg.errors.InvalidTextRepresentation" in caplog.text
    assert "payroll" not in caplog.text
