"""Few distinct ids, dates and values, so that edits, backdates, stale writes and ties are frequent."""

from operator import itemgetter
from uuid import uuid4

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from test.factories.workouts import build_log, build_set, build_timestamp, put_log
from test.personal_bests.reference import compute_exact_value

SET_VALUES = [(87.5, 10), (100, 5), (72, 8), (76, 6), (85.25, 9), (95, 5), (105, 5), (100, 13), (0, 8)]
SETS = st.tuples(st.sampled_from(["Bench press", "Deadlift"]), st.sampled_from(SET_VALUES))
OPERATIONS = st.fixed_dictionaries(
    {
        "action": st.sampled_from(["save", "save", "delete", "repeat"]),
        "index": st.integers(0, 3),
        "start_day": st.integers(0, 3),
        "update_day": st.integers(0, 5),
        "sets": st.lists(SETS, min_size=1, max_size=4),
    }
)


def build_write(operation, log_ids, exercise_ids, earlier_writes):
    """Return a log body. One without sets stands for a deletion."""
    if operation["action"] == "repeat" and earlier_writes:
        return earlier_writes[-1 - operation["index"] % len(earlier_writes)]
    sets = [build_set(exercise_ids[name], *values) for name, values in operation["sets"]]
    return build_log(
        [] if operation["action"] == "delete" else sets,
        operation["start_day"],
        id=log_ids[operation["index"]],
        updatedAt=build_timestamp(operation["update_day"]),
    )


async def send_write(member, write):
    if write["sets"]:
        return await put_log(member, write)
    return await member.delete(f"/logs/{write['id']}", params={"updatedAt": write["updatedAt"]})


def compute_expected_bests(writes):
    # The sort is stable, so the later arrival wins a tie.
    latest_writes = {write["id"]: write for write in sorted(writes, key=itemgetter("updatedAt"))}
    best_values, expected_bests = {}, {}
    for log in sorted(latest_writes.values(), key=itemgetter("startedAt", "id")):
        for entry in log["sets"]:
            value = compute_exact_value(entry)
            if value > best_values.get(entry["exerciseId"], 0):
                best_values[entry["exerciseId"]] = value
                expected_bests[entry["exerciseId"]] = (entry["id"], float(value), log["startedAt"])
    return expected_bests


@seed(1)
@settings(
    max_examples=25,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(operations=st.lists(OPERATIONS, min_size=8, max_size=16))
async def test_stored_personal_bests_always_equal_a_brute_force_result(create_client, exercise_ids, operations):
    # Examples share one database, so each one uses a new member and new log ids.
    member = await create_client()
    log_ids = sorted(str(uuid4()) for _ in range(4))
    writes = []
    for operation in operations:
        writes.append(build_write(operation, log_ids, exercise_ids, writes))
        await send_write(member, writes[-1])

        stored_bests = {
            item["exerciseId"]: (item["setId"], item["value"], item["achievedAt"])
            for item in await member.list_items("/personal-bests")
        }
        assert stored_bests == compute_expected_bests(writes)
