import asyncio

from test.factories.workouts import build_set, put_log, save_log


async def test_personal_best_names_its_source_set_and_date(member, bench_press_id):
    log = await save_log(member, [build_set(bench_press_id, 105, 5)])

    assert await member.list_items("/personal-bests") == [
        {
            "exerciseId": bench_press_id,
            "kind": "est1rm",
            "value": 122.5,
            "logId": log["id"],
            "setId": log["sets"][0]["id"],
            "achievedAt": log["startedAt"],
            "weightKg": 105,
            "reps": 5,
            "seconds": None,
            "meters": None,
        }
    ]


async def test_kind_follows_the_exercise_unit(member, exercise_ids, bench_press_id):
    sets = [
        build_set(bench_press_id, 105, 5),
        {"exerciseId": exercise_ids["Plank"], "seconds": 90},
        {"exerciseId": exercise_ids["Rowing machine"], "meters": 2000.5},
    ]

    log = await save_log(member, sets)

    values_by_kind = {best["kind"]: best["value"] for best in log["newPersonalBests"]}
    assert values_by_kind == {"est1rm": 122.5, "maxTime": 90, "maxDistance": 2000.5}


async def test_repeated_request_reports_no_new_personal_best(member, bench_press_id):
    log = await save_log(member, [build_set(bench_press_id)])

    assert (await put_log(member, log)).json()["newPersonalBests"] == []


async def test_concurrent_saves_keep_the_higher_personal_best(member, bench_press_id):
    for weight_kg in range(100, 300, 10):
        await asyncio.gather(
            save_log(member, [build_set(bench_press_id, weight_kg + 5)]),
            save_log(member, [build_set(bench_press_id, weight_kg)]),
        )

        [personal_best] = await member.list_items("/personal-bests")
        assert personal_best["weightKg"] == weight_kg + 5
