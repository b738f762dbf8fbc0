import asyncio
import socket
from collections import defaultdict
from contextlib import asynccontextmanager

import socketio
import uvicorn

# Only a failing test waits this long.
TIMEOUT_SECONDS = 20


class SocketClient(socketio.AsyncClient):
    """A Socket.IO client of `app` that records the events it receives."""

    def __init__(self, app):
        super().__init__(reconnection=False, handle_sigint=False)
        self._server = app.state.gateways.sockets.server
        self._queues = defaultdict(asyncio.Queue)
        self.on("*", lambda event, payload: self._queues[event].put_nowait(payload))
        self.on("connect_error", self._queues["connect_error"].put_nowait)
        self.on("disconnect", self._queues["disconnect"].put_nowait)

    async def receive_event(self, event):
        """Wait for the next `event` and return its payload."""
        return await asyncio.wait_for(self._queues[event].get(), TIMEOUT_SECONDS)

    async def drain_events(self, event):
        """Return the unread payloads of `event`. Events arrive in order, so all of them precede the barrier."""
        await self._server.emit("barrier", {}, to=self.get_sid())
        await self.receive_event("barrier")
        queue = self._queues[event]
        return [queue.get_nowait() for _ in range(queue.qsize())]


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a loopback port in the running event loop, without its job scheduler, and yield its URL."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None, timeout_graceful_shutdown=2))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server_task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await server_task
