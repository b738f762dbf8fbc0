import asyncio

import httpx
import pytest

from test.socket_client import TIMEOUT_SECONDS
from topset.wearables import http
from topset.wearables.errors import ProviderUnavailableError


@pytest.fixture(autouse=True)
def shorten_request_timeout(monkeypatch):
    monkeypatch.setattr(http, "REQUEST_TIMEOUT_SECONDS", 0.1)


async def send_request(handle_connection):
    """Send a request to a loopback server that runs `handle_connection`."""
    async with (
        asyncio.timeout(TIMEOUT_SECONDS),
        await asyncio.start_server(handle_connection, "127.0.0.1", 0) as server,
        httpx.AsyncHTTPTransport() as transport,
    ):
        await http.ProviderHttp(transport).send_request("GET", f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}")


async def test_provider_that_never_responds_is_unavailable():
    async def read_without_responding(reader, writer):
        await reader.read()
        writer.close()

    with pytest.raises(ProviderUnavailableError, match="Timeout"):
        await send_request(read_without_responding)


async def test_provider_that_never_ends_its_response_is_unavailable():
    async def send_endless_body(_reader, writer):
        writer.write(b"HTTP/1.1 200 OK\r\n\r\n")
        while not writer.is_closing():
            writer.write(b" ")
            # A delay of 0 only yields to the event loop.
            await asyncio.sleep(0)

    with pytest.raises(ProviderUnavailableError, match="Timeout"):
        await send_request(send_endless_body)
