"""The exercise table and the built-in catalogue."""

from uuid import uuid4

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

CATALOGUE = {
    ("Chest", "kg_reps"): [
        "Bench press",
        "Incline bench press",
        "Dumbbell bench press",
        "Incline dumbbell press",
        "Chest press machine",
        "Cable fly",
        "Push-up",
        "Dip",
    ],
    ("Back", "kg_reps"): [
        "Deadlift",
        "Barbell row",
        "Dumbbell row",
        "Seated cable row",
        "T-bar row",
        "Lat pulldown",
        "Pull-up",
        "Chin-up",
        "Back extension",
    ],
    ("Back", "time_s"): ["Dead hang"],
    ("Shoulders", "kg_reps"): [
        "Overhead press",
        "Dumbbell shoulder press",
        "Push press",
        "Lateral raise",
        "Rear delt fly",
        "Face pull",
        "Shrug",
    ],
    ("Arms", "kg_reps"): [
        "Barbell curl",
        "Dumbbell curl",
        "Hammer curl",
        "Preacher curl",
        "Triceps pushdown",
        "Overhead triceps extension",
        "Skull crusher",
        "Close-grip bench press",
    ],
    ("Legs", "kg_reps"): [
        "Back squat",
        "Front squat",
        "Goblet squat",
        "Hack squat",
        "Bulgarian split squat",
        "Walking lunge",
        "Leg press",
        "Leg extension",
        "Leg curl",
        "Romanian deadlift",
        "Calf raise",
    ],
    ("Legs", "time_s"): ["Wall sit"],
    ("Glutes", "kg_reps"): ["Hip thrust", "Sumo deadlift", "Cable kickback", "Hip abduction"],
    ("Core", "kg_reps"): ["Hanging leg raise", "Cable crunch", "Ab wheel rollout"],
    ("Core", "time_s"): ["Plank", "Side plank"],
    ("Cardio", "distance_m"): ["Rowing machine", "Treadmill run", "Stationary bike", "Ski ergometer"],
    ("Cardio", "time_s"): ["Jump rope"],
    ("Full body", "kg_reps"): ["Power clean", "Kettlebell swing", "Thruster"],
    ("Full body", "distance_m"): ["Farmer's carry"],
}


def upgrade() -> None:
    exercises = op.create_table(
        "exercises",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("muscle_group", sa.String(32), nullable=False),
        sa.Column("unit", sa.String(32), nullable=False),
        sa.Column("is_archived", sa.Boolean, nullable=False),
        sa.Column("created_by", sa.Uuid, sa.ForeignKey("users.id")),
    )
    op.create_index("uq_exercises_lower_name", "exercises", [sa.text("lower(name)")], unique=True)
    op.bulk_insert(
        exercises,
        [
            {"id": uuid4(), "name": name, "muscle_group": muscle_group, "unit": unit, "is_archived": False}
            for (muscle_group, unit), names in CATALOGUE.items()
            for name in names
        ],
    )


def downgrade() -> None:
    op.drop_table("exercises")
