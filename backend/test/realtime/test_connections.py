from datetime import timedelta

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from test.factories.jobs import run_all_jobs
from test.factories.users import update_user
from test.socket_client import TIMEOUT_SECONDS, SocketClient
from topset.access.tokens import ACCESS_TOKEN_LIFETIME, create_access_token
from topset.core.schemas import Schema
from topset.realtime.service import disconnect_user

ALMOST_TOKEN_LIFETIME = ACCESS_TOKEN_LIFETIME - timedelta(seconds=20)


@pytest.fixture
def get_handshake_error(app, app_url):
    async def connect_with_auth(auth):
        client = SocketClient(app)
        with pytest.raises(SocketConnectionError):
            await client.connect(app_url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
        error = (await client.receive_event("connect_error"))["data"]
        return error["status"], error["code"]

    return connect_with_auth


@pytest.fixture
def member_token(app, clock, member):
    return create_access_token(member.user, app.state.settings, clock.get_time())


async def test_handshake_requires_a_token(get_handshake_error):
    assert await get_handshake_error(None) == (422, "invalid_input")


async def test_handshake_rejects_a_malformed_token(get_handshake_error):
    assert await get_handshake_error({"token": "malformed"}) == (401, "invalid_token")


async def test_handshake_rejects_a_token_that_is_about_to_expire(get_handshake_error, member_token, clock):
    clock.advance_time(ALMOST_TOKEN_LIFETIME)

    assert await get_handshake_error({"token": member_token}) == (401, "invalid_token")


async def test_handshake_rejects_a_deactivated_user(get_handshake_error, member_token, database, member):
    await update_user(database, member.user, is_active=False)

    assert await get_handshake_error({"token": member_token}) == (401, "invalid_token")


async def test_socket_closes_before_its_token_expires(app, clock, connect_socket, member):
    socket = await connect_socket(member.user)
    clock.advance_time(ALMOST_TOKEN_LIFETIME)

    await run_all_jobs(app)

    assert await socket.receive_event("disconnect") == "server disconnect"


async def test_disconnect_user_closes_all_and_only_their_sockets(app, database, connect_socket, member, coach):
    member_sockets = [await connect_socket(member.user), await connect_socket(member.user)]
    coach_socket = await connect_socket(coach.user)

    async with database.begin_transaction() as session:
        await disconnect_user(session, app.state.gateways.sockets, member.user.id)

    assert [await socket.receive_event("disconnect") for socket in member_sockets] == ["server disconnect"] * 2
    assert await coach_socket.drain_events("disconnect") == []


async def test_emit_to_no_user_is_not_a_broadcast(app, database, connect_socket, member):
    socket = await connect_socket(member.user)

    async with database.begin_transaction() as session:
        app.state.gateways.sockets.emit_after_commit(session, [], "example", Schema())

    assert await socket.drain_events("example") == []


async def test_deactivation_closes_the_socket(connect_socket, member, staff):
    socket = await connect_socket(member.user)

    await staff.post(f"/users/{member.user.id}/deactivate")

    assert await socket.receive_event("disconnect") == "server disconnect"
