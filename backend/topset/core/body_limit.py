from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 1024 * 1024
LIMIT_SCOPE_KEY = "topset.max_body_bytes"


def set_body_limit(scope: Scope, max_bytes: int) -> None:
    """Replace MAX_BODY_BYTES for one request. Call it before the body is read."""
    scope[LIMIT_SCOPE_KEY] = max_bytes


def require_body_within_limit(scope: Scope, byte_count: int) -> None:
    max_bytes = scope.get(LIMIT_SCOPE_KEY, MAX_BODY_BYTES)
    if byte_count > max_bytes:
        # FastAPI's body parser turns every other exception class into a 400.
        raise HTTPException(413, f"Request body must be at most {max_bytes} bytes")


class BodyLimitMiddleware:
    """Stop reading a request body at its limit. Starlette's own limit bypasses the JSON error handler."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            require_body_within_limit(scope, int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            byte_count += len(message.get("body", b""))
            require_body_within_limit(scope, byte_count)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
