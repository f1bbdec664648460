"""Print the OpenAPI document: `python -m dev.openapi`."""

import json
from collections import defaultdict
from typing import Any

from pydantic import create_model
from pydantic.json_schema import models_json_schema

from dev.app import create_dev_app
from dev.settings import get_database_url
from kairan.app import BLUEPRINTS
from kairan.core.routing import ApiApp, is_public
from kairan.events.schemas import Event
from kairan.rooms.schemas import MessageAccepted, MessageRefused, SendMessageRequest

REF_TEMPLATE = "#/components/schemas/{model}"

# `Any`, because the document is free-form JSON.
JsonObject = dict[str, Any]


def build_openapi_document(app: ApiApp) -> JsonObject:
    components = app.api_doc["components"]
    schemas = build_event_schemas() | build_send_schemas() | components["schemas"]
    return {
        **app.api_doc,
        "security": [{"accessToken": []}],
        "paths": build_paths(app),
        "components": {**components, "schemas": dict(sorted(schemas.items()))},
    }


def build_paths(app: ApiApp) -> JsonObject:
    """Merge the blueprints' paths, of which `app.api_doc` keeps only the last for each URL."""
    paths: JsonObject = defaultdict(dict)
    for blueprint in BLUEPRINTS:
        for url, path_item in blueprint.paths.items():
            operations = path_item.model_dump(mode="json", by_alias=True, exclude_unset=True)
            for operation in operations.values():
                if is_public(app.view_functions[f"{blueprint.name}.{operation['operationId']}"]):
                    operation.setdefault("security", [])
            paths[url].update(operations)
    return dict(sorted(paths.items()))


def build_event_schemas() -> JsonObject:
    """Describe each event payload, and map event names to payloads in `ServerEvents`."""
    events = sorted(Event.__subclasses__(), key=lambda event: event.event_name)
    fields: JsonObject = {event.event_name: event for event in events}
    events_model = create_model("ServerEvents", **fields)
    schema = events_model.model_json_schema(ref_template=REF_TEMPLATE, mode="serialization")
    return {**schema.pop("$defs"), "ServerEvents": schema}


def build_send_schemas() -> JsonObject:
    """Describe the payload of the client's `message:send` and its two acknowledgements."""
    _, schema = models_json_schema(
        [
            (SendMessageRequest, "validation"),
            (MessageAccepted, "serialization"),
            (MessageRefused, "serialization"),
        ],
        ref_template=REF_TEMPLATE,
    )
    return dict(schema["$defs"])


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(create_dev_app(get_database_url())), indent=2))
