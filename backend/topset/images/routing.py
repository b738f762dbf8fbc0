from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response, params
from fastapi.routing import APIRoute
from fastapi.security.utils import get_authorization_scheme_param

from topset.access.tokens import AccessClaims, decode_token
from topset.core.body_limit import set_body_limit
from topset.core.dependencies import get_gateways, get_settings
from topset.images.schemas import MAX_UPLOAD_BYTES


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
            return await handle_request(request)

        is_upload = self.body_field is not None and isinstance(self.body_field.field_info, params.File)
        return handle_upload if is_upload else handle_request
