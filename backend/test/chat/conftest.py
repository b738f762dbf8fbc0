import pytest

from test.factories.chat import get_open_thread


@pytest.fixture
async def thread_id(member):
    return (await get_open_thread(member))["id"]


@pytest.fixture
async def other_thread_id(create_client, coach):
    """The thread of another client of `coach`."""
    return (await get_open_thread(await create_client(coach_id=coach.user.id)))["id"]


@pytest.fixture
async def member_socket(connect_socket, member):
    return await connect_socket(member.user)


@pytest.fixture
async def coach_socket(connect_socket, coach):
    return await connect_socket(coach.user)
