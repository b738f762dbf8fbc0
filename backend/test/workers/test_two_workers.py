"""Two server processes that share PostgreSQL and Redis. `npm run test:workers` runs these tests."""

import asyncio

import pytest
from redis.asyncio import Redis

from bench.server import start_server_process
from test.factories.chat import get_open_thread, mark_read, send_message
from test.socket_client import TIMEOUT_SECONDS, SocketClient
from topset.access.tokens import create_access_token
from topset.core.sockets import REDIS_CHANNEL


async def wait_for_subscribers(redis_url, expected_count):
    """A worker subscribes in a background task, which its first connection starts."""
    async with asyncio.timeout(TIMEOUT_SECONDS), Redis.from_url(redis_url) as redis:
        subscriber_count = 0
        while subscriber_count < expected_count:
            [(_, subscriber_count)] = await redis.pubsub_numsub(REDIS_CHANNEL)


@pytest.fixture
def worker_urls(app):
    settings = app.state.settings
    assert settings.redis_url, "REDIS_URL must be set to the address of a Redis server"
    with start_server_process(settings) as first_worker, start_server_process(settings) as second_worker:
        yield [f"http://127.0.0.1:{worker.port}" for worker in (first_worker, second_worker)]


@pytest.fixture
async def sockets(app, clock, worker_urls, member, coach):
    """The member's socket on the first worker and the coach's on the second."""
    sockets = [SocketClient(app), SocketClient(app)]
    for socket, url, user in zip(sockets, worker_urls, [member.user, coach.user], strict=True):
        token = create_access_token(user, app.state.settings, clock.get_time())
        await socket.connect(url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
    await wait_for_subscribers(app.state.settings.redis_url, len(worker_urls))
    yield sockets
    for socket in sockets:
        await socket.disconnect()


async def test_message_and_its_notification_reach_a_coach_on_another_worker(sockets, member):
    member_socket, coach_socket = sockets

    message = await send_message(member_socket, (await get_open_thread(member))["id"])

    assert await coach_socket.receive_event("message:new") == message
    assert (await coach_socket.receive_event("notification:due"))["body"] == message["text"]


async def test_read_receipt_reaches_a_sender_on_another_worker(sockets, member):
    member_socket, coach_socket = sockets
    message = await send_message(coach_socket, (await get_open_thread(member))["id"])

    await mark_read(member_socket, message)

    assert (await coach_socket.receive_event("message:read"))["id"] == message["id"]
