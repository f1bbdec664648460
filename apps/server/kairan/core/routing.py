from collections.abc import Callable
from typing import Any, TypeVar

from flask import Response
from flask.json.provider import DefaultJSONProvider
from flask_openapi3.blueprint import APIBlueprint
from flask_openapi3.models.tag import Tag
from flask_openapi3.openapi import OpenAPI
from pydantic import BaseModel

from kairan.core.errors import ErrorResponse

ViewT = TypeVar("ViewT", bound=Callable[..., object])


class JsonProvider(DefaultJSONProvider):
    # `Any` follows the signature of the overridden method.
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            # Flask treats only a `ValueError` as malformed JSON.
            raise ValueError("JSON nesting exceeds the recursion limit") from None


class ApiApp(OpenAPI):
    """A Flask app whose views return a pydantic model, `(model, status)`, or None for 204."""

    json_provider_class = JsonProvider

    # `Any`, because Flask's `ResponseReturnValue` admits neither models nor None.
    def make_response(self, return_value: Any) -> Response:
        match return_value:
            case None:
                return Response(status=204)
            case BaseModel() as model:
                return build_json_response(model, 200)
            case (BaseModel() as model, int(status)):
                return build_json_response(model, status)
            case _:
                return super().make_response(return_value)


def build_json_response(model: BaseModel, status: int) -> Response:
    # A phone's HTTP cache is not encrypted by the app, and outlives a sign-out.
    headers = {"Cache-Control": "no-store"}
    return Response(model.model_dump_json(), status, headers, mimetype="application/json")


def create_blueprint(name: str) -> APIBlueprint:
    return APIBlueprint(
        name,
        __name__,
        abp_tags=[Tag(name=name)],
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
        operation_id_callback=lambda name, path, method: name,
    )


def mark_public(view: ViewT) -> ViewT:
    """Exempt `view` from the access token that every other route requires."""
    vars(view)["is_public"] = True
    return view


def is_public(view: Callable[..., object]) -> bool:
    return "is_public" in vars(view)
