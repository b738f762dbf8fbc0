"""Limits of a workout log. Plans and the schedule share them, because their values prefill a log."""

MAX_TITLE_LENGTH = 120
MAX_SET_COUNT = 200
MAX_WEIGHT_KG = 1000
MAX_REPS = 1000
MAX_SECONDS = 86_400
MAX_METERS = 1_000_000
