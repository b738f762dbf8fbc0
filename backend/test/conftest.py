import pytest

from dev.databases import create_temporary_database, get_database_name, migrate_database
from dev.settings import DevSettings
from test.access.matrix import Actors
from test.api_client import ApiClient
from test.app import create_test_app
from test.factories.users import create_user
from test.production_server import ProductionServer
from test.socket_client import TIMEOUT_SECONDS, SocketClient, serve_app
from topset.access.tokens import create_access_token
from topset.users.models import Role


@pytest.fixture(scope="session")
def server_url():
    return DevSettings().database_url


@pytest.fixture(scope="session")
def template_name(server_url):
    with create_temporary_database(server_url) as template_url:
        migrate_database(template_url)
        yield get_database_name(template_url)


@pytest.fixture
def database_url(server_url, template_name):
    """A migrated database for one test, cloned from the template."""
    with create_temporary_database(server_url, template_name) as url:
        yield url


@pytest.fixture
async def app(database_url, tmp_path):
    app = create_test_app(database_url, tmp_path)
    yield app
    await app.state.database.aclose()


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
def clock(app):
    return app.state.gateways.clock


@pytest.fixture
def mailer(app):
    return app.state.gateways.mailer


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture
def create_client(app, database):
    """Create a user, with the arguments of `create_user`, and return their signed-in client."""

    async def create_signed_in_client(role=Role.MEMBER, **overrides):
        return ApiClient(app, await create_user(database, role, **overrides))

    return create_signed_in_client


@pytest.fixture
async def app_url(app):
    async with serve_app(app) as url:
        yield url
    await app.state.gateways.sockets.server.shutdown()


@pytest.fixture
async def connect_socket(app, app_url, clock):
    """Open an authenticated `SocketClient` for a user."""
    clients = []

    async def connect_user(user):
        client = SocketClient(app)
        clients.append(client)
        auth = {"token": create_access_token(user, app.state.settings, clock.get_time())}
        await client.connect(app_url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
        return client

    yield connect_user
    for client in clients:
        await client.disconnect()


@pytest.fixture
async def coach(create_client):
    return await create_client(Role.COACH)


@pytest.fixture
async def member(create_client, coach):
    """A member who is assigned to `coach`."""
    return await create_client(coach_id=coach.user.id)


@pytest.fixture
async def staff(create_client):
    return await create_client(Role.STAFF)


@pytest.fixture
async def exercise_ids(coach):
    """The catalogue's ids by exercise name."""
    return {exercise["name"]: exercise["id"] for exercise in await coach.list_items("/exercises")}


@pytest.fixture
def bench_press_id(exercise_ids):
    return exercise_ids["Bench press"]


@pytest.fixture
async def actors(anonymous_client, member, coach, staff, create_client):
    other_coach = await create_client(Role.COACH)
    other_member = await create_client(coach_id=other_coach.user.id)
    return Actors(anonymous_client, member, other_member, coach, other_coach, staff)


@pytest.fixture
def production_server(app, tmp_path):
    """A server process on the database of `app`."""
    with ProductionServer(app.state.settings, tmp_path / "server.log") as server:
        yield server
