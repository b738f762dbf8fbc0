from datetime import timedelta

import pytest
from sqlalchemy import Engine, event

from test.api_client import get_error
from test.factories.coaching import assign_plan, schedule_workout
from test.factories.jobs import run_all_jobs
from test.factories.users import create_user, update_user
from test.factories.workouts import build_set, save_log
from topset.users.models import Role


@pytest.fixture
def log_bench_press(clock, member, bench_press_id):
    async def save_bench_press_log(days_ago, weight_kg=100, **overrides):
        started_at = (clock.get_time() - timedelta(days=days_ago)).isoformat()
        await save_log(member, [build_set(bench_press_id, weight_kg)], startedAt=started_at, **overrides)

    return save_bench_press_log


@pytest.fixture
def statements():
    executed = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        executed.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield executed
    event.remove(Engine, "before_cursor_execute", record_statement)


async def test_list_has_only_the_coachs_active_members(database, coach, member):
    await create_user(database)
    await create_user(database, coach_id=coach.user.id, is_active=False)

    assert [client["id"] for client in await coach.list_items("/clients")] == [str(member.user.id)]


async def test_summary_counts_each_members_own_last_seven_days(database, coach, member, log_bench_press):
    await create_user(database, coach_id=coach.user.id, name="Zoë Jansen")
    await assign_plan(coach, member)
    await log_bench_press(days_ago=8)
    await log_bench_press(days_ago=2, weight_kg=105, title="Push day")

    fields = ("lastWorkoutTitle", "recentWorkoutCount", "recentPersonalBestCount", "planCount")
    summaries = [[client[field] for field in fields] for client in await coach.list_items("/clients")]

    assert summaries == [["Push day", 1, 1, 1], [None, 0, 0, 0]]


async def test_missed_count_restarts_at_the_last_log(app, coach, member, log_bench_press):
    for days_ago in (2, 3, 6):
        await schedule_workout(member, delay=-timedelta(days=days_ago))
    await run_all_jobs(app)
    assert (await coach.get_json(f"/clients/{member.user.id}"))["missedCount"] == 3

    await log_bench_press(days_ago=4)

    assert (await coach.get_json(f"/clients/{member.user.id}"))["missedCount"] == 2


async def test_statement_count_is_equal_for_2_and_200_clients(database, coach, statements):
    async def count_statements_after_adding(client_count):
        for _ in range(client_count):
            await create_user(database, coach_id=coach.user.id)
        statements.clear()
        return len(await coach.list_items("/clients")), len(statements)

    assert await count_statements_after_adding(2) == (2, 3)
    assert await count_statements_after_adding(198) == (200, 3)


@pytest.mark.parametrize("path", ["/clients/{}", "/schedule?memberId={}", "/plan-assignments?memberId={}"])
async def test_reassignment_moves_access_on_the_next_request(database, coach, member, create_client, path):
    url = path.format(member.user.id)
    new_coach = await create_client(Role.COACH)
    assert (await coach.get(url)).status_code == 200

    await update_user(database, member.user, coach_id=new_coach.user.id)

    assert get_error(await coach.get(url)) == (403, "access_denied")
    assert (await new_coach.get(url)).status_code == 200
