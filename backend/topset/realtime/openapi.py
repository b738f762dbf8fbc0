from collections.abc import Sequence
from typing import Any

from fastapi import FastAPI

from topset.realtime.events import SocketEvent


def document_socket_events(app: FastAPI, events: Sequence[SocketEvent[Any]]) -> None:
    """List the payload schemas under `x-socket-events`, so that the app's types and limits are generated for them."""
    build_http_document = app.openapi

    def build_document() -> dict[str, Any]:
        document = build_http_document()
        document["x-socket-events"] = {}
        for event in events:
            schema_name = event.input_class.__name__
            document["components"]["schemas"][schema_name] = event.input_class.model_json_schema()
            document["x-socket-events"][event.name] = {"$ref": f"#/components/schemas/{schema_name}"}
        return document

    app.openapi = build_document  # type: ignore[method-assign]
