import asyncio
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import HTTPException, Request, Response, params
from fastapi.routing import APIRoute
from fastapi.security.utils import get_authorization_scheme_param
from python_multipart.exceptions import FormParserError
from starlette.requests import ClientDisconnect

from topset.access.tokens import AccessClaims, decode_token
from topset.core.body_limit import set_body_limit
from topset.core.dependencies import get_gateways, get_settings
from topset.images.schemas import MAX_UPLOAD_BYTES

# An upload holds a database connection while it waits for the encoder, so uploads get only part of the pool.
UPLOAD_SEMAPHORE = asyncio.Semaphore(3)


async def receive_form(request: Request) -> None:
    """Parse the body, which `request` caches, so that a slow client does not hold UPLOAD_SEMAPHORE."""
    try:
        await request.form()
    except (FormParserError, ClientDisconnect) as error:
        raise HTTPException(400, "Request body must be a complete multipart form") from error


class ImageUploadRoute(APIRoute):
    """The `route_class` of a router with uploads. It affects only the routes that declare a `File()` body.

    FastAPI reads the body before it runs any dependency, so the access token is verified here first. That takes no
    database connection, which a slow upload would otherwise hold.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            _, token = get_authorization_scheme_param(request.headers.get("Authorization"))
            gateways = await get_gateways(request)
            decode_token(token, AccessClaims, await get_settings(request), gateways.clock.get_time())
            set_body_limit(request.scope, MAX_UPLOAD_BYTES)
            await receive_form(request)
            async with UPLOAD_SEMAPHORE:
                return await handle_request(request)

        is_upload = self.body_field is not None and isinstance(self.body_field.field_info, params.File)
        return handle_upload if is_upload else handle_request
