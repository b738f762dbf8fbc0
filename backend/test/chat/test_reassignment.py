import pytest

from test.factories.auth import post_login
from test.factories.chat import (
    get_open_thread,
    get_send_error,
    list_messages,
    mark_read,
    send_message,
    upload_chat_image,
)
from topset.users.models import Role


async def assign_coach(staff, member, coach):
    response = await staff.put(f"/users/{member.user.id}/coach", json={"coachId": coach and str(coach.user.id)})
    assert response.status_code == 204, response.text


@pytest.fixture
async def message(member_socket, member, thread_id):
    return await send_message(member_socket, thread_id, imagePath=await upload_chat_image(member, thread_id))


@pytest.fixture
async def new_coach(create_client, staff, member, message):
    """Replaces `coach` after `message` was sent."""
    new_coach = await create_client(Role.COACH)
    await assign_coach(staff, member, new_coach)
    return new_coach


@pytest.mark.usefixtures("new_coach")
async def test_earlier_coach_can_read_nothing(coach, message, thread_id):
    assert await coach.list_items("/threads") == await coach.list_items("/notifications") == []
    assert (await coach.get(f"/threads/{thread_id}/messages")).status_code == 403
    assert (await coach.get(message["imagePath"])).status_code == 403


async def test_open_socket_of_the_earlier_coach_loses_access(coach_socket, staff, member, message, thread_id):
    await assign_coach(staff, member, None)

    assert await coach_socket.drain_events("threads:changed") == [{}]
    assert (await get_send_error(coach_socket, thread_id))["status"] == 403
    assert (await mark_read(coach_socket, message))["error"]["status"] == 403


async def test_earlier_coach_gets_no_read_receipt(member_socket, coach_socket, staff, member, thread_id):
    unread_message = await send_message(coach_socket, thread_id)
    await assign_coach(staff, member, None)

    assert await mark_read(member_socket, unread_message) == {"result": None}
    assert await coach_socket.drain_events("message:read") == []


async def test_new_coach_gets_a_new_thread_and_not_the_earlier_one(new_coach, thread_id):
    [thread] = await new_coach.list_items("/threads")

    assert thread["lastMessage"] is None
    assert (await new_coach.get(f"/threads/{thread_id}/messages")).status_code == 403


async def test_member_without_a_coach_still_reads_earlier_messages(staff, member, message, thread_id):
    await assign_coach(staff, member, None)

    assert [thread["isOpen"] for thread in await member.list_items("/threads")] == [False]
    assert await list_messages(member, thread_id) == [message]
    assert (await member.get(message["imagePath"])).status_code == 200


@pytest.mark.usefixtures("new_coach")
async def test_closed_thread_refuses_a_new_message(member_socket, thread_id):
    assert (await get_send_error(member_socket, thread_id))["code"] == "thread_closed"


@pytest.mark.usefixtures("new_coach")
async def test_closed_thread_acknowledges_the_retry_of_a_stored_message(member_socket, message, thread_id):
    assert await send_message(member_socket, thread_id, clientId=message["clientId"]) == message


@pytest.mark.usefixtures("new_coach")
async def test_returning_coach_resumes_their_thread(staff, member, coach, thread_id):
    await assign_coach(staff, member, coach)

    assert (await get_open_thread(coach))["id"] == thread_id


async def test_deactivating_a_coach_updates_the_threads_of_their_clients(member_socket, staff, coach):
    await staff.post(f"/users/{coach.user.id}/deactivate")

    assert await member_socket.drain_events("threads:changed") == [{}]


@pytest.mark.usefixtures("message")
async def test_reactivated_coach_has_no_notification_from_an_earlier_client(anonymous_client, staff, coach):
    await staff.post(f"/users/{coach.user.id}/deactivate")
    await staff.post(f"/users/{coach.user.id}/reactivate")

    tokens = (await post_login(anonymous_client, coach.user.email)).json()
    anonymous_client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    assert await anonymous_client.list_items("/notifications") == []
