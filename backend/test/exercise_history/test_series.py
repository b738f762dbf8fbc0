from test.factories.workouts import build_set, save_log


async def get_points(client, exercise_id):
    return (await client.get_json(f"/exercise-series/{exercise_id}"))["points"]


async def get_revisions(client):
    return {item["exerciseId"]: item["revision"] for item in await client.list_items("/exercise-series")}


async def test_point_holds_the_best_set_and_the_heaviest_weight_per_rep_count(member, bench_press_id):
    log = await save_log(
        member, [build_set(bench_press_id, *values) for values in [(60, 5), (100, 5), (90, 8), (95, 15)]]
    )

    assert await get_points(member, bench_press_id) == [
        {
            "logId": log["id"],
            "startedAt": log["startedAt"],
            "setId": log["sets"][1]["id"],
            "weightKg": 100,
            "reps": 5,
            "seconds": None,
            "meters": None,
            "weightsByReps": {"5": 100, "8": 90, "15": 95},
        }
    ]


async def test_without_an_estimate_the_best_set_has_most_reps_then_most_weight(member, bench_press_id):
    await save_log(member, [build_set(bench_press_id, *values) for values in [(60, 13), (40, 20), (45, 20)]])

    [point] = await get_points(member, bench_press_id)

    assert (point["weightKg"], point["reps"]) == (45, 20)


async def test_time_exercise_has_no_weights_by_reps(member, exercise_ids):
    await save_log(member, [{"exerciseId": exercise_ids["Plank"], "seconds": 60}])

    [point] = await get_points(member, exercise_ids["Plank"])

    assert (point["seconds"], point["weightsByReps"]) == (60, {})


async def test_save_changes_only_the_revisions_of_its_exercises(member, exercise_ids, bench_press_id):
    await save_log(member, [build_set(bench_press_id), build_set(exercise_ids["Deadlift"])])
    previous_revisions = await get_revisions(member)

    await save_log(member, [build_set(bench_press_id, 20)])

    assert dict((await get_revisions(member)).items() - previous_revisions.items()).keys() == {bench_press_id}


async def test_deletion_changes_the_revision(member, bench_press_id):
    await save_log(member, [build_set(bench_press_id)])
    log = await save_log(member, [build_set(bench_press_id, 20)])
    previous_revisions = await get_revisions(member)

    await member.delete(f"/logs/{log['id']}")

    assert (await get_revisions(member))[bench_press_id] != previous_revisions[bench_press_id]


async def test_series_has_the_listed_revision(member, bench_press_id):
    await save_log(member, [build_set(bench_press_id)])

    series = await member.get_json(f"/exercise-series/{bench_press_id}")

    assert await get_revisions(member) == {bench_press_id: series["revision"]}


async def test_removing_the_last_set_of_an_exercise_empties_its_series(member, exercise_ids, bench_press_id):
    log = await save_log(member, [build_set(bench_press_id)])

    await save_log(member, [build_set(exercise_ids["Deadlift"])], id=log["id"])

    series = await member.get_json(f"/exercise-series/{bench_press_id}")
    assert series == {"exerciseId": bench_press_id, "revision": None, "points": []}
