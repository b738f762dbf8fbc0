import asyncio

from test.factories.chat import get_open_thread, mark_read, send_message


async def test_member_without_a_coach_has_no_thread(create_client):
    assert await (await create_client()).list_items("/threads") == []


async def test_concurrent_listings_create_one_empty_thread(member, coach):
    threads = await asyncio.gather(*(get_open_thread(client) for client in [member, coach] * 4))

    assert {(thread["id"], thread["lastMessage"]) for thread in threads} == {(threads[0]["id"], None)}


async def test_thread_counts_only_received_messages_as_unread(member_socket, member, coach, thread_id):
    await send_message(member_socket, thread_id)
    last_message = await send_message(member_socket, thread_id)

    thread = await get_open_thread(coach)
    assert (thread["unreadCount"], thread["lastMessage"]) == (2, last_message)
    assert (await get_open_thread(member))["unreadCount"] == 0


async def test_read_covers_messages_through_up_to(member_socket, coach_socket, coach, thread_id):
    messages = [await send_message(member_socket, thread_id) for _ in range(3)]

    await mark_read(coach_socket, messages[1])

    assert (await member_socket.receive_event("message:read"))["id"] == messages[1]["id"]
    assert (await get_open_thread(coach))["unreadCount"] == 1


async def test_sender_cannot_mark_their_own_message_read(member_socket, coach, thread_id):
    await mark_read(member_socket, await send_message(member_socket, thread_id))

    assert (await get_open_thread(coach))["unreadCount"] == 1


async def test_up_to_of_another_thread_is_refused(coach_socket, thread_id, other_thread_id):
    message = await send_message(coach_socket, other_thread_id)

    acknowledgement = await mark_read(coach_socket, message | {"threadId": thread_id})

    assert acknowledgement["error"]["fieldErrors"][0]["field"] == "upTo"


async def test_recipient_has_one_notification_for_the_newest_message(member_socket, member, coach, thread_id):
    for text in ("First", "Second"):
        await send_message(member_socket, thread_id, text=text)

    [notification] = await coach.list_items("/notifications")
    assert (notification["body"], notification["url"]) == ("Second", f"topset://clients/{member.user.id}/chat")
    assert await member.list_items("/notifications") == []


async def test_reading_withdraws_the_notification(member_socket, coach_socket, member, thread_id):
    await mark_read(member_socket, await send_message(coach_socket, thread_id))

    assert await member.list_items("/notifications") == []
