"""Builds the OpenAPI document from which the app's types are generated."""

from typing import Any, get_args

from fastapi import FastAPI

from cornerflag.core.errors import list_error_codes
from cornerflag.core.sockets import Resource


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    document = app.openapi()
    schemas = document["components"]["schemas"]
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(list_error_codes())}
    schemas["ErrorResponse"]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
    schemas["Resource"] = {"type": "string", "enum": list(get_args(Resource))}
    return document
