from uuid import uuid4

from test.access.matrix import MEMBER_AND_COACH, AccessCase, prepare_member_query
from test.factories.exercises import build_exercise
from test.factories.workouts import build_set, save_log


async def prepare_log_edit(actors):
    exercise = (await actors.coach.post("/exercises", json=build_exercise())).json()
    log = await save_log(actors.member, [build_set(exercise["id"])])
    return {"url": f"/logs/{log['id']}", "json": log}


async def prepare_log_url(actors):
    return {"url": (await prepare_log_edit(actors))["url"]}


async def prepare_series_url(actors):
    return {"url": f"/exercise-series/{uuid4()}"} | await prepare_member_query(actors)


async def prepare_history_url(actors):
    return {"url": f"/exercises/{uuid4()}/history"} | await prepare_member_query(actors)


CASES = [
    AccessCase("GET", "/logs", MEMBER_AND_COACH, prepare_member_query),
    AccessCase("GET", "/logs/{id}", MEMBER_AND_COACH, prepare_log_url),
    AccessCase("PUT", "/logs/{id}", {"member"}, prepare_log_edit),
    AccessCase("DELETE", "/logs/{id}", {"member"}, prepare_log_url),
    AccessCase("GET", "/personal-bests", MEMBER_AND_COACH, prepare_member_query),
    AccessCase("GET", "/exercise-series", MEMBER_AND_COACH, prepare_member_query),
    AccessCase("GET", "/exercise-series/{exerciseId}", MEMBER_AND_COACH, prepare_series_url),
    AccessCase("GET", "/exercises/{id}/history", MEMBER_AND_COACH, prepare_history_url),
]
