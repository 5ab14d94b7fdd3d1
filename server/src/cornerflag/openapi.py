"""Builds the OpenAPI document from which the app's types are generated."""

from typing import Any, get_args

from fastapi import FastAPI

from cornerflag.core.errors import list_error_codes
from cornerflag.core.sockets import Resource
from cornerflag.summaries import PlayerSummary, TeamSummary


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    document = app.openapi()
    schemas = document["components"]["schemas"]
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(list_error_codes())}
    schemas["ErrorResponse"]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
    schemas["Resource"] = {"type": "string", "enum": list(get_args(Resource))}
    for summary in (PlayerSummary, TeamSummary):
        # FastAPI omits a model that responses only extend.
        schemas.setdefault(
            summary.__name__,
            {
                k: v
                for k, v in summary.model_json_schema(
                    ref_template="#/components/schemas/{model}", mode="serialization"
                ).items()
                if k != "$defs"
            },
        )
    return document
