from uuid import uuid4


def build_exercise(**overrides):
    return {"name": f"Exercise {uuid4().hex}", "muscleGroup": "Legs", "unit": "kg_reps"} | overrides
