"""Clients that write continuously and, like the app's queue, repeat each write until it is acknowledged."""

import asyncio

import httpx
import socketio

from test.factories.chat import build_message, list_messages
from test.factories.nutrition import FOOD_DATE, build_food
from test.factories.workouts import build_log, build_set
from test.socket_client import TIMEOUT_SECONDS


class Writer:
    """A subclass implements `build_record`, `send_record`, `get_key` and `list_records`."""

    def __init__(self, server_url, token):
        self.server_url = server_url
        self.token = token
        self.acknowledged_keys = []
        self.retry_count = 0
        self._acknowledgement_event = asyncio.Event()

    async def write_until(self, stop_event):
        while not stop_event.is_set():
            record = self.build_record()
            while not await self.send_record(record):
                self.retry_count += 1
            self.acknowledged_keys.append(self.get_key(record))
            self._acknowledgement_event.set()

    async def wait_for_acknowledgement(self):
        self._acknowledgement_event.clear()
        await self._acknowledgement_event.wait()

    async def list_stored_keys(self, member):
        return [self.get_key(record) for record in await self.list_records(member)]


class HttpWriter(Writer):
    def __init__(self, server_url, token):
        super().__init__(server_url, token)
        headers = {"Authorization": f"Bearer {token}"}
        self._client = httpx.AsyncClient(base_url=server_url, headers=headers, timeout=None, trust_env=False)

    async def send_record(self, record):
        try:
            response = await self._client.put(f"{self.path}/{record['id']}", json=record)
        except httpx.TransportError:
            return False
        assert response.status_code in (200, 503), response.text
        return response.is_success

    async def aclose(self):
        await self._client.aclose()


class LogWriter(HttpWriter):
    path = "/logs"

    def __init__(self, server_url, token, exercise_id):
        super().__init__(server_url, token)
        self._exercise_id = exercise_id

    def build_record(self):
        return build_log([build_set(self._exercise_id)] * 3)

    def get_key(self, record):
        return record["id"], [entry["id"] for entry in record["sets"]]

    async def list_records(self, member):
        return await member.list_items(self.path)


class FoodWriter(HttpWriter):
    path = "/foods"

    def build_record(self):
        return build_food()

    def get_key(self, record):
        return record["id"]

    async def list_records(self, member):
        return await member.list_items(self.path, date=FOOD_DATE)


class MessageWriter(Writer):
    def __init__(self, server_url, token, thread_id):
        super().__init__(server_url, token)
        self._thread_id = thread_id
        self._socket = None

    def build_record(self):
        return build_message(self._thread_id)

    def get_key(self, record):
        return record["clientId"]

    async def list_records(self, member):
        return await list_messages(member, self._thread_id)

    async def send_record(self, record):
        try:
            self._socket = self._socket or await self._connect_socket()
            await self._socket.emit("message:send", record, callback=self._replies.put_nowait)
            reply = await self._replies.get()
        except socketio.exceptions.SocketIOError:
            reply = None
        if reply is None:
            self._socket = None
            return False
        assert "result" in reply or reply["error"]["status"] == 503, reply
        return "result" in reply

    async def _connect_socket(self):
        """Connect with a new reply queue, which receives None on disconnection."""
        self._replies = replies = asyncio.Queue()
        socket = socketio.AsyncClient(reconnection=False, handle_sigint=False, request_timeout=TIMEOUT_SECONDS)
        socket.on("disconnect", lambda _reason: replies.put_nowait(None))
        auth = {"token": self.token}
        await socket.connect(self.server_url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
        return socket

    async def aclose(self):
        if self._socket:
            await self._socket.disconnect()
