import pytest

from dev.seed import seed_database_if_empty
from dev.seed.accounts import LOGINS
from test.api_client import ApiClient
from test.factories.auth import post_login
from topset.users.models import User
from topset.users.service import find_user


async def find_seed_member(database):
    async with database.begin_transaction() as session:
        return await find_user(session, User.email == LOGINS["member"]["email"])


async def test_every_login_signs_in_with_its_role(app, anonymous_client):
    await seed_database_if_empty(app.state.settings)

    roles = {
        name: (await post_login(anonymous_client, **login)).json()["user"]["role"] for name, login in LOGINS.items()
    }

    assert roles == {
        "member": "member",
        "newMember": "member",
        "coach": "coach",
        "otherCoach": "coach",
        "staff": "staff",
    }


async def test_member_has_a_bench_press_best_of_100_kg_for_5_reps(app, database):
    await seed_database_if_empty(app.state.settings)
    member = ApiClient(app, await find_seed_member(database))

    names = {exercise["id"]: exercise["name"] for exercise in await member.list_items("/exercises")}
    bests = {names[best["exerciseId"]]: best for best in await member.list_items("/personal-bests")}

    assert (bests["Bench press"]["weightKg"], bests["Bench press"]["reps"]) == (100, 5)


@pytest.mark.usefixtures("staff")
async def test_database_with_a_user_is_not_seeded(app, database):
    await seed_database_if_empty(app.state.settings)

    assert await find_seed_member(database) is None
