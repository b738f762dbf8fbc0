import asyncio

import pytest

from test.factories.chat import build_message, get_send_error, list_messages, send_message
from topset.chat import messages
from topset.chat.schemas import MessageInput
from topset.realtime.endpoint import register_socket_event
from topset.realtime.events import SocketEvent
from topset.realtime.service import disconnect_user


async def test_message_is_stored_published_and_confirmed(member_socket, coach_socket, coach, thread_id):
    message = await send_message(member_socket, thread_id, text=" <b>105</b> for five\n")

    assert message["text"] == "<b>105</b> for five"
    assert await list_messages(coach, thread_id) == [message]
    assert await coach_socket.drain_events("message:new") == [message]
    assert await member_socket.drain_events("message:delivered") == [{"id": message["id"]}]


async def test_message_does_not_reach_another_client_of_the_coach(member_socket, coach_socket, other_thread_id):
    await send_message(coach_socket, other_thread_id)

    assert await member_socket.drain_events("message:new") == []


async def test_disconnection_between_commit_and_acknowledgement_leaves_one_message(
    app, connect_socket, member, member_socket, coach_socket, thread_id
):
    async def send_and_disconnect(context, user, payload):
        await disconnect_user(context.session, context.gateways.sockets, user.id)
        return await messages.send_message(context, user, payload)

    register_socket_event(app, SocketEvent("message:send-and-disconnect", MessageInput, send_and_disconnect))
    acknowledgements = []
    payload = build_message(thread_id, clientId="retried")
    await member_socket.emit("message:send-and-disconnect", payload, callback=acknowledgements.append)
    await member_socket.receive_event("disconnect")
    committed_message = await coach_socket.receive_event("message:new")

    retried_message = await send_message(await connect_socket(member.user), thread_id, clientId="retried")

    assert acknowledgements == []
    assert await list_messages(member, thread_id) == [committed_message] == [retried_message]
    assert await coach_socket.drain_events("message:new") == []


async def test_concurrent_retries_store_one_message(member_socket, member, thread_id):
    await asyncio.gather(*(send_message(member_socket, thread_id, clientId="same") for _ in range(8)))

    assert len(await list_messages(member, thread_id)) == 1


async def test_two_senders_can_use_the_same_client_id(member_socket, coach_socket, member, thread_id):
    for socket in (member_socket, coach_socket):
        await send_message(socket, thread_id, clientId="same")

    assert len(await list_messages(member, thread_id)) == 2


async def test_client_id_of_another_thread_is_refused(coach_socket, thread_id, other_thread_id):
    await send_message(coach_socket, thread_id, clientId="same")

    error = await get_send_error(coach_socket, other_thread_id, clientId="same")

    assert error["fieldErrors"][0]["code"] == "client_id_reused"


async def test_concurrent_messages_page_in_order_without_gaps(member_socket, coach_socket, member, thread_id):
    sockets = [member_socket, coach_socket] * (messages.PAGE_SIZE // 2 + 2)

    await asyncio.gather(*(send_message(socket, thread_id) for socket in sockets))

    history = await list_messages(member, thread_id)
    assert [message["sequence"] for message in history] == list(range(len(sockets), 0, -1))
    assert history == sorted(history, key=lambda message: message["sentAt"], reverse=True)


async def test_length_limit_counts_code_points(member_socket, thread_id):
    assert len((await send_message(member_socket, thread_id, text="💪" * 2000))["text"]) == 2000


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [("x" * 2001, "at most 2000"), (" \n", "must not be empty"), (None, "must not be empty"), ("a\x00", "text:")],
    ids=["too long", "blank", "absent", "NUL"],
)
async def test_invalid_text_is_refused_with_its_reason(member_socket, thread_id, text, expected_reason):
    error = await get_send_error(member_socket, thread_id, text=text)

    assert error["status"] == 422
    assert expected_reason in error["message"]


async def test_thread_of_another_pair_is_refused(member_socket, other_thread_id):
    error = await get_send_error(member_socket, other_thread_id)

    assert error["status"] == 403
    assert "threadId" in error["message"]
