import logging
from collections.abc import Sequence
from functools import partial
from typing import Any

from fastapi import FastAPI
from socketio import ASGIApp, exceptions

from topset.access.service import get_token_user
from topset.access.tokens import AccessClaims, decode_token
from topset.core.context import open_transaction_context
from topset.core.error_handler import convert_to_api_error
from topset.core.sockets import SocketGateway
from topset.realtime.events import SocketEvent, parse_payload
from topset.realtime.openapi import document_socket_events
from topset.realtime.schemas import HandshakeInput
from topset.realtime.service import register_connection, unregister_connection

logger = logging.getLogger(__name__)


def report_error(error: Exception) -> dict[str, object]:
    """Log `error` if it is unexpected, and return its HTTP error body with the `status` added."""
    api_error = convert_to_api_error(error)
    if api_error.status_code == 500:
        logger.error("Socket handler failed", exc_info=error)
    return {"status": api_error.status_code, **api_error.body.model_dump(by_alias=True)}


class SocketEndpoint:
    def __init__(self, app: FastAPI) -> None:
        self._app = app
        self._sockets: SocketGateway = app.state.gateways.sockets

    async def handle_connect(self, socket_id: str, _environ: object, auth: object) -> None:
        try:
            token = parse_payload(HandshakeInput, auth).token
            await self._sockets.server.save_session(socket_id, {"token": token})
            async with open_transaction_context(self._app) as context:
                user = await register_connection(context, socket_id, token)
        except Exception as error:
            raise exceptions.ConnectionRefusedError("Handshake rejected", report_error(error)) from error
        await self._sockets.join_user_room(socket_id, user.id)

    async def handle_disconnect(self, socket_id: str, _reason: str) -> None:
        try:
            async with open_transaction_context(self._app) as context:
                await unregister_connection(context.session, socket_id)
        except Exception as error:
            # Socket.IO releases the socket only if this handler returns. The expiry job deletes the row.
            report_error(error)

    async def handle_event(self, event: SocketEvent[Any], socket_id: str, payload: object = None) -> dict[str, object]:
        """Return the acknowledgement, `{result}` or `{error}`, after the transaction has ended."""
        try:
            token = (await self._sockets.server.get_session(socket_id))["token"]
            async with open_transaction_context(self._app) as context:
                claims = decode_token(token, AccessClaims, context.settings, context.now)
                user = await get_token_user(context.session, claims)
                result = await event.handler(context, user, parse_payload(event.input_class, payload))
        except Exception as error:
            return {"error": report_error(error)}
        return {"result": result.model_dump(mode="json", by_alias=True) if result else None}


def register_socket_event(app: FastAPI, event: SocketEvent[Any]) -> None:
    app.state.gateways.sockets.server.on(event.name, partial(SocketEndpoint(app).handle_event, event))


def mount_socket_server(app: FastAPI, events: Sequence[SocketEvent[Any]]) -> None:
    server = app.state.gateways.sockets.server
    endpoint = SocketEndpoint(app)
    server.on("connect", endpoint.handle_connect)
    server.on("disconnect", endpoint.handle_disconnect)
    for event in events:
        register_socket_event(app, event)
    document_socket_events(app, events)
    app.router.add_websocket_route("/socket.io/", ASGIApp(server))
