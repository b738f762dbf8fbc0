"""Measurements, goals and progress photos."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "measurements",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("metric", sa.String(32), nullable=False),
        sa.Column("value", sa.Float, nullable=False),
        sa.Column("taken_at", TIMESTAMP, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("provider", sa.String),
        sa.Column("external_id", sa.String),
        sa.UniqueConstraint("member_id", "provider", "external_id"),
        sa.Index(
            "ix_measurements_by_time",
            "member_id",
            "metric",
            "taken_at",
            "created_at",
            "id",
            postgresql_include=["value"],
        ),
    )
    op.create_table(
        "measurement_tombstones",
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("provider", sa.String, primary_key=True),
        sa.Column("external_id", sa.String, primary_key=True),
    )
    op.create_table(
        "goals",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("metric", sa.String, nullable=False),
        sa.Column("exercise_id", sa.Uuid, sa.ForeignKey("exercises.id"), index=True),
        sa.Column("start_value", sa.Float, nullable=False),
        sa.Column("target_value", sa.Float, nullable=False),
        sa.Column("direction", sa.String(32), nullable=False),
        sa.Column("deadline", sa.Date),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("starts_at", TIMESTAMP, nullable=False),
        sa.Column("abandoned_at", TIMESTAMP),
        sa.Index("ix_goals_by_time", "member_id", "created_at", "id"),
    )
    op.create_table(
        "progress_photos",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("image_id", sa.Uuid, nullable=False),
        sa.Column("pose", sa.String(32), nullable=False),
        sa.Column("taken_at", TIMESTAMP, nullable=False),
        sa.Index("ix_progress_photos_by_time", "member_id", "taken_at", "id"),
    )


def downgrade() -> None:
    op.drop_table("progress_photos")
    op.drop_table("goals")
    op.drop_table("measurement_tombstones")
    op.drop_table("measurements")
