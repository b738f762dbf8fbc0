from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 1024 * 1024


class BodyLimitMiddleware:
    """Stop reading a request body at MAX_BODY_BYTES. Starlette's own limit bypasses the JSON error handler."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                # FastAPI's body parser turns every other exception class into a 400.
                raise HTTPException(413, f"Request body must be at most {MAX_BODY_BYTES} bytes")
            return message

        await self.app(scope, receive_within_limit, send)
