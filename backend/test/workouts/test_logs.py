from uuid import UUID, uuid4

from test.api_client import get_error
from test.factories.workouts import build_set, build_timestamp, save_log
from topset.exercises.models import Exercise
from topset.workouts.service import LOG_PAGINATOR


async def test_saved_log_reads_back_unchanged(member, bench_press_id):
    fields = {"title": "Push day", "note": "<b>100%</b> 💪", "scheduledWorkoutId": str(uuid4())}
    log = await save_log(member, [build_set(bench_press_id, 62.125, 7)], **fields)
    del log["newPersonalBests"]

    assert await member.get_json(f"/logs/{log['id']}") == log | fields


async def test_only_weighted_sets_of_up_to_12_reps_have_an_estimate(member, bench_press_id):
    sets = [build_set(bench_press_id, *values) for values in [(105, 5), (100, 12), (100, 13), (0, 8)]]

    log = await save_log(member, sets)

    assert [entry["est1rm"] for entry in log["sets"]] == [122.5, 140, None, None]


async def test_weight_is_stored_to_the_gram(member, bench_press_id):
    log = await save_log(member, [build_set(bench_press_id, 61.23496)])

    assert log["sets"][0]["weightKg"] == 61.235


async def test_omitted_weight_is_zero(member, exercise_ids):
    log = await save_log(member, [{"exerciseId": exercise_ids["Pull-up"], "reps": 8}])

    assert log["sets"][0]["weightKg"] == 0


async def test_timestamps_are_returned_in_utc(member, bench_press_id):
    log = await save_log(member, [build_set(bench_press_id)], startedAt="2024-06-01T09:00:00+02:00")

    assert log["startedAt"] == "2024-06-01T07:00:00Z"


async def test_sets_are_ordered_by_set_index(member, bench_press_id):
    await save_log(member, [build_set(bench_press_id) | {"setIndex": index} for index in (2, 0, 1)])

    [log] = await member.list_items("/logs")

    assert [entry["setIndex"] for entry in log["sets"]] == [0, 1, 2]


async def test_edit_replaces_the_whole_log(member, bench_press_id):
    log = await save_log(member, [build_set(bench_press_id)] * 3, note="First version")

    await save_log(member, [build_set(bench_press_id, 80)], id=log["id"])

    [stored_log] = await member.list_items("/logs")
    assert (stored_log["note"], [entry["weightKg"] for entry in stored_log["sets"]]) == (None, [80])


async def test_reused_set_id_does_not_affect_another_members_log(member, create_client, bench_press_id):
    log = await save_log(member, [build_set(bench_press_id)])

    await save_log(await create_client(), [log["sets"][0] | {"weightKg": 20}])

    assert (await member.get_json(f"/logs/{log['id']}"))["sets"] == log["sets"]


async def test_archived_exercise_can_still_be_logged(database, member, bench_press_id):
    async with database.begin_transaction() as session:
        (await session.get_one(Exercise, UUID(bench_press_id))).is_archived = True

    log = await save_log(member, [build_set(bench_press_id)])

    assert log["sets"][0]["exerciseId"] == bench_press_id


async def test_deleted_log_is_not_found(member, bench_press_id):
    log = await save_log(member, [build_set(bench_press_id)])

    await member.delete(f"/logs/{log['id']}")

    assert get_error(await member.get(f"/logs/{log['id']}")) == (404, "not_found")


async def test_pages_list_each_log_once_newest_first_despite_equal_start_times(member, bench_press_id):
    day_offsets = [index % 2 for index in range(LOG_PAGINATOR.page_size + 3)]
    for day_offset in day_offsets:
        await save_log(member, [build_set(bench_press_id)], day_offset)

    logs = await member.list_items("/logs")

    assert len({log["id"] for log in logs}) == len(day_offsets)
    assert [log["startedAt"] for log in logs] == sorted(map(build_timestamp, day_offsets), reverse=True)


async def test_lists_exclude_other_members_data(member, create_client, bench_press_id):
    await save_log(await create_client(), [build_set(bench_press_id)])

    for path in ("/logs", "/personal-bests", "/exercise-series", f"/exercises/{bench_press_id}/history"):
        assert await member.list_items(path) == []
    assert (await member.get_json(f"/exercise-series/{bench_press_id}"))["points"] == []
