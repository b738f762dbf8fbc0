from test.access.matrix import SIGNED_IN, AccessCase
from test.factories.exercises import build_exercise


async def prepare_new_exercise(_actors):
    return {"json": build_exercise()}


CASES = [
    AccessCase("GET", "/exercises", SIGNED_IN),
    AccessCase("POST", "/exercises", {"coach", "other_coach"}, prepare_new_exercise),
]
