from uuid import uuid4

from test.api_client import get_error
from test.factories.users import update_user
from test.factories.workouts import build_set, save_log
from topset.users.models import Role


async def test_earlier_coach_loses_access_on_reassignment(database, member, coach, create_client):
    new_coach = await create_client(Role.COACH)
    await update_user(database, member.user, coach_id=new_coach.user.id)

    assert get_error(await coach.get(f"/logs?memberId={member.user.id}")) == (403, "access_denied")


async def test_new_coach_reads_earlier_history(database, member, create_client, bench_press_id):
    log = await save_log(member, [build_set(bench_press_id)])
    new_coach = await create_client(Role.COACH)
    await update_user(database, member.user, coach_id=new_coach.user.id)

    [listed_log] = await new_coach.list_items("/logs", memberId=str(member.user.id))

    assert listed_log["id"] == log["id"]


async def test_unknown_member_id_is_denied_like_an_unassigned_member(coach):
    assert get_error(await coach.get(f"/logs?memberId={uuid4()}")) == (403, "access_denied")
