"""Sets are compared by an integer score, because floating point turns exact ties into false personal bests."""

from topset.exercises.models import ExerciseUnit
from topset.workouts.schemas import SetValues

MAX_REPS_FOR_ESTIMATE = 12
SCORE_DIVISORS = {ExerciseUnit.KG_REPS: 30_000, ExerciseUnit.TIME_S: 1, ExerciseUnit.DISTANCE_M: 1000}


def compute_set_score(unit: ExerciseUnit, values: SetValues) -> int | None:
    """Return grams * (30 + reps), seconds or millimetres. None means that the set cannot be a personal best."""
    match unit:
        case ExerciseUnit.KG_REPS if values.weight_kg and values.reps and values.reps <= MAX_REPS_FOR_ESTIMATE:
            return round(values.weight_kg * 1000) * (30 + values.reps)
        case ExerciseUnit.TIME_S:
            return values.seconds
        case ExerciseUnit.DISTANCE_M if values.meters:
            return round(values.meters * 1000)
        case _:
            return None


def convert_score_to_value(unit: ExerciseUnit, score: int) -> float:
    """Return the estimated 1RM in kilograms, the seconds or the metres."""
    return score / SCORE_DIVISORS[unit]
