import pytest
from pydantic import Field

from test.factories.users import update_user
from topset.access.tokens import ACCESS_TOKEN_LIFETIME
from topset.core.schemas import Schema
from topset.realtime.endpoint import register_socket_event
from topset.realtime.events import SocketEvent

FAILING_NAME = "Failure"


class RenameInput(Schema):
    new_name: str = Field(max_length=10)


async def rename_user(context, user, payload):
    user.name = payload.new_name
    await context.session.flush()
    context.gateways.sockets.emit_after_commit(context.session, [user.id], "user:renamed", payload)
    if payload.new_name == FAILING_NAME:
        raise RuntimeError("Handler failed")
    return payload


@pytest.fixture
async def socket(app, connect_socket, member):
    register_socket_event(app, SocketEvent("user:rename", RenameInput, rename_user))
    return await connect_socket(member.user)


async def test_event_commits_before_it_is_acknowledged(socket, member):
    acknowledgement = await socket.call("user:rename", {"newName": "Maya"})

    assert acknowledgement == {"result": {"newName": "Maya"}}
    assert (await member.get_json("/me"))["name"] == "Maya"


async def test_emit_reaches_only_the_named_users(socket, connect_socket, coach):
    coach_socket = await connect_socket(coach.user)

    await socket.call("user:rename", {"newName": "Maya"})

    assert await socket.drain_events("user:renamed") == [{"newName": "Maya"}]
    assert await coach_socket.drain_events("user:renamed") == []


@pytest.mark.parametrize(("payload", "field"), [({"newName": "x" * 11}, "newName"), (None, "payload")])
async def test_invalid_payload_names_the_field(socket, payload, field):
    error = (await socket.call("user:rename", payload))["error"]

    assert (error["status"], error["fieldErrors"][0]["field"]) == (422, field)


async def test_failed_handler_writes_and_emits_nothing(socket, member):
    acknowledgement = await socket.call("user:rename", {"newName": FAILING_NAME})

    assert acknowledgement["error"]["code"] == "internal_error"
    assert (await member.get_json("/me"))["name"] == member.user.name
    assert await socket.drain_events("user:renamed") == []


async def test_event_rejects_a_user_deactivated_after_the_handshake(socket, database, member):
    await update_user(database, member.user, is_active=False)

    assert (await socket.call("user:rename", {"newName": "Maya"}))["error"]["status"] == 401


async def test_event_rejects_a_token_that_expired_after_the_handshake(socket, clock):
    clock.advance_time(ACCESS_TOKEN_LIFETIME)

    assert (await socket.call("user:rename", {"newName": "Maya"}))["error"]["status"] == 401
