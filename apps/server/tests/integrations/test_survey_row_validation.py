import pytest

from tests.support.factories import create_employee
from tests.support.integrations import build_summary, build_survey_row, get_external_links


def get_rejected_field(response):
    """Return the field for which the only row was rejected, or None if the row was saved."""
    (result,) = response.json["items"]
    return result["error"] and result["error"]["field"]


def build_categories(names):
    return [{"name": str(name), "score": 50} for name in names]


@pytest.mark.parametrize(
    "email", ["Ren@Shop.Example", " ren@shop.example\r\n", "ｒｅｎ＠ｓｈｏｐ．ｅｘａｍｐｌｅ\u3000"]
)
def test_address_is_normalized(client, integration, store, email):
    user = create_employee(store, email="ren@shop.example")

    integration.deliver_rows(build_survey_row(user, email=email))

    assert get_external_links(client, user)["summary"] == build_summary()


@pytest.mark.parametrize(
    ("score", "expected_score"), [(0, 0), (100, 100), ("78.5", 78.5), (" 78 ", 78)]
)
def test_score_is_read_as_a_number(client, integration, employee, score, expected_score):
    integration.deliver_rows(build_survey_row(employee, summary=build_summary(score)))

    assert get_external_links(client, employee)["summary"] == build_summary(expected_score)


@pytest.mark.parametrize("score", [-0.1, 100.1, "78,5", "78%", "", None, True, float("nan")])
def test_invalid_score_is_rejected(integration, employee, score):
    response = integration.deliver_rows(build_survey_row(employee, summary=build_summary(score)))

    assert get_rejected_field(response) == "summary.categories.0.score"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"period": "あ" * 60}, None),
        ({"period": "あ" * 61}, "summary.period"),
        ({"period": " "}, "summary.period"),
        ({"name": "🍙" * 100}, None),
        ({"name": "🍙" * 101}, "summary.categories.0.name"),
        ({"name": "\ud83c"}, "summary.categories.0.name"),
        ({"categories": build_categories(range(50))}, None),
        ({"categories": build_categories(range(51))}, "summary.categories"),
        ({"categories": []}, "summary.categories"),
        ({"categories": build_categories(["Pay", "pay "])}, "summary.categories"),
    ],
)
def test_summary_limits(integration, employee, fields, expected_field):
    response = integration.deliver_rows(build_survey_row(employee, summary=build_summary(**fields)))

    assert get_rejected_field(response) == expected_field


def test_misspelled_field_is_rejected(integration, employee):
    row = build_survey_row(employee, surveyAnswerURL="https://survey.example")

    assert get_rejected_field(integration.deliver_rows(row)) == "surveyAnswerURL"


@pytest.mark.parametrize(
    "row", [None, "ren@shop.example", [], {"email": "ren@shop.example", "\ud83c": 1}]
)
def test_malformed_row_does_not_fail_the_request(integration, employee, row):
    response = integration.deliver_rows(row, build_survey_row(employee))

    assert (response.json["savedCount"], response.json["rejectedCount"]) == (1, 1)
