from test.factories.workouts import build_set, save_log
from topset.exercise_history.service import HISTORY_PAGINATOR


async def test_entry_holds_only_the_sets_of_the_exercise(member, exercise_ids, bench_press_id):
    sets = [build_set(bench_press_id), build_set(exercise_ids["Deadlift"]), build_set(bench_press_id, 90, 8)]
    log = await save_log(member, sets, title="Full body")

    assert await member.list_items(f"/exercises/{bench_press_id}/history") == [
        {
            "logId": log["id"],
            "title": "Full body",
            "startedAt": log["startedAt"],
            "sets": [log["sets"][0], log["sets"][2]],
        }
    ]


async def test_pages_list_each_log_once_newest_first(member, bench_press_id):
    day_offsets = range(HISTORY_PAGINATOR.page_size + 1)
    logs = [await save_log(member, [build_set(bench_press_id)], day_offset) for day_offset in day_offsets]

    entries = await member.list_items(f"/exercises/{bench_press_id}/history")

    assert [entry["logId"] for entry in entries] == [log["id"] for log in reversed(logs)]
