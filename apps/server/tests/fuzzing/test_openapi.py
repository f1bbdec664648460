"""Generated requests for every operation. `FUZZ_EXAMPLE_COUNT` sets how many."""

import json
import os
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

# Tracing the generators is slow, and a line that only a random request reaches is not tested.
pytestmark = pytest.mark.no_cover

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = [item.ok() for item in schemathesis.openapi.from_dict(DOCUMENT).get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SEEDED_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "4")),
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


def parametrize_operations(predicate):
    operations = list(filter(predicate, OPERATIONS))
    return pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.label)


def list_body_fields(operation):
    content = operation.definition.raw.get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return []
    schema_name = content["application/json"]["schema"]["$ref"].rpartition("/")[2]
    return list(DOCUMENT["components"]["schemas"][schema_name]["properties"])


def insert_known_fields(body, known_fields):
    return {name: known_fields.get(name, value) for name, value in body.items()}


@pytest.fixture
def send_case(client, headers):
    """Sends a case, checks the response against the OpenAPI file, and returns it."""

    def send_and_validate(case):
        response = case.call(app=client.application, session=client, headers=headers)
        case.validate_response(response, checks=CHECKS)
        return response

    return send_and_validate


@parametrize_operations(lambda operation: True)
def test_valid_request_gets_a_documented_response(
    operation, send_case, path_parameters, known_fields
):
    statuses = set()

    @SEEDED_SETTINGS
    @given(operation.as_strategy(path_parameters=path_parameters))
    def send_cases(case):
        statuses.add(send_case(case).status_code)
        if isinstance(case.body, dict) and case.body.keys() & known_fields.keys():
            case.body = insert_known_fields(case.body, known_fields)
            statuses.add(send_case(case).status_code)

    send_cases()

    assert statuses - {404}


@parametrize_operations(lambda operation: len(operation.query) or len(operation.body))
def test_invalid_request_gets_a_documented_response(operation, send_case, path_parameters):
    @SEEDED_SETTINGS
    @given(operation.as_strategy(GenerationMode.NEGATIVE, path_parameters=path_parameters))
    def send_cases(case):
        send_case(case)

    send_cases()


# A survey delivery refuses its rows one by one, which test_malformed_input.py covers.
@parametrize_operations(
    lambda operation: list_body_fields(operation) and "survey-results" not in operation.path
)
def test_every_body_field_refuses_nul_and_lone_surrogates(
    operation, client, headers, path_parameters, known_fields
):
    @settings(SEEDED_SETTINGS, max_examples=1)
    @given(operation.as_strategy(path_parameters=path_parameters))
    def send_cases(case):
        valid_body = insert_known_fields(case.body, known_fields)
        for name in list_body_fields(operation):
            for value in ["a\x00", "a\ud83c", ["a\x00"], ["a\ud83c"]]:
                body = {**valid_body, name: value}
                response = client.open(
                    case.formatted_path, method=case.method, json=body, headers=headers
                )
                assert (response.status_code, response.json["field"]) == (422, name)

    send_cases()


@parametrize_operations(lambda operation: len(operation.query))
def test_no_query_parameter_fails_on_nul_or_a_lone_surrogate(
    operation, client, headers, path_parameters
):
    path = operation.path.format(**path_parameters)
    for parameter in operation.query:
        for value in ["a%00", "a%ED%A0%BC"]:
            response = client.get(f"{path}?{parameter.name}={value}", headers=headers)
            assert response.status_code in (200, 422)
