from collections.abc import Mapping, Sequence
from typing import Protocol
from uuid import UUID

from topset.core.errors import FieldError, InvalidInputError
from topset.exercises.models import ExerciseUnit

REQUIRED_FIELDS = {ExerciseUnit.KG_REPS: "reps", ExerciseUnit.TIME_S: "seconds", ExerciseUnit.DISTANCE_M: "meters"}


class ExerciseEntry(Protocol):
    """A set of a log or an item of a plan."""

    exercise_id: UUID


def validate_entries(entries: Sequence[ExerciseEntry], units: Mapping[UUID, ExerciseUnit], field_path: str) -> None:
    """Require an exercise in `units` for each of `entries`, and the field that its unit needs."""
    errors = []
    for index, entry in enumerate(entries):
        entry_path = f"{field_path}.{index}"
        unit = units.get(entry.exercise_id)
        if unit is None:
            message = f"exerciseId must identify an exercise, got {entry.exercise_id}"
            errors.append(FieldError(field=f"{entry_path}.exerciseId", code="not_found", message=message))
        elif getattr(entry, REQUIRED_FIELDS[unit]) is None:
            message = f"{REQUIRED_FIELDS[unit]} is required for an exercise with unit {unit}"
            errors.append(FieldError(field=f"{entry_path}.{REQUIRED_FIELDS[unit]}", code="missing", message=message))
    if errors:
        raise InvalidInputError(*errors)
