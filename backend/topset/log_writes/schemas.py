from topset.personal_bests.schemas import NewPersonalBestOutput
from topset.workouts.schemas import WorkoutLogOutput


class SavedWorkoutLogOutput(WorkoutLogOutput):
    new_personal_bests: list[NewPersonalBestOutput]
