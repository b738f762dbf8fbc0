"""Workout logs, their sets and tombstones, and the derived series and personal bests."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"


def build_set_value_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("weight_kg", sa.Float),
        sa.Column("reps", sa.Integer),
        sa.Column("seconds", sa.Integer),
        sa.Column("meters", sa.Float),
    ]


def upgrade() -> None:
    op.create_table(
        "tombstones",
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("table_name", sa.String, primary_key=True),
        sa.Column("record_id", sa.Uuid, primary_key=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "workout_logs",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.String),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.String),
        sa.Column("scheduled_workout_id", sa.Uuid),
    )
    op.create_index("ix_workout_logs_by_time", "workout_logs", ["member_id", "started_at", "id"])
    op.create_table(
        "set_entries",
        sa.Column("log_id", sa.Uuid, sa.ForeignKey("workout_logs.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("exercise_id", sa.Uuid, sa.ForeignKey("exercises.id"), nullable=False, index=True),
        sa.Column("set_index", sa.Integer, nullable=False),
        sa.Column("est1rm", sa.Float),
        *build_set_value_columns(),
    )
    op.create_table(
        "series_points",
        sa.Column("log_id", sa.Uuid, sa.ForeignKey("workout_logs.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("exercise_id", sa.Uuid, sa.ForeignKey("exercises.id"), primary_key=True),
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("set_id", sa.Uuid, nullable=False),
        sa.Column("score", sa.Integer),
        sa.Column("weights_by_reps", JSONB, nullable=False),
        *build_set_value_columns(),
    )
    op.create_index("ix_series_points_by_time", "series_points", ["member_id", "exercise_id", "started_at", "log_id"])
    op.create_index(
        "ix_series_points_by_score",
        "series_points",
        ["member_id", "exercise_id", sa.text("score DESC"), "started_at", "log_id"],
    )
    op.create_table(
        "series_revisions",
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("exercise_id", sa.Uuid, sa.ForeignKey("exercises.id"), primary_key=True),
        sa.Column("revision", sa.Uuid, nullable=False),
    )
    op.create_table(
        "personal_bests",
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("exercise_id", sa.Uuid, sa.ForeignKey("exercises.id"), primary_key=True),
        sa.Column("unit", sa.String(32), nullable=False),
        sa.Column("score", sa.Integer, nullable=False),
        sa.Column("log_id", sa.Uuid, nullable=False),
        sa.Column("set_id", sa.Uuid, nullable=False),
        sa.Column("achieved_at", sa.DateTime(timezone=True), nullable=False),
        *build_set_value_columns(),
    )


def downgrade() -> None:
    for table_name in (
        "personal_bests",
        "series_revisions",
        "series_points",
        "set_entries",
        "workout_logs",
        "tombstones",
    ):
        op.drop_table(table_name)
