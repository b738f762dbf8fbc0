"""Training plans, their assignments and scheduled workouts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "training_plans",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("coach_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("description", sa.String),
        sa.Column("days", JSONB, nullable=False),
        sa.Column("next_day_index", sa.Integer, nullable=False),
    )
    op.create_table(
        "plan_assignments",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "plan_id", sa.Uuid, sa.ForeignKey("training_plans.id", ondelete="CASCADE"), nullable=False, index=True
        ),
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("active", sa.Boolean, nullable=False),
        sa.UniqueConstraint("member_id", "plan_id"),
    )
    op.create_table(
        "scheduled_workouts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("plan_id", sa.Uuid, sa.ForeignKey("training_plans.id", ondelete="SET NULL"), index=True),
        sa.Column("day_index", sa.Integer),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reminder_minutes", sa.Integer, nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("log_id", sa.Uuid, sa.ForeignKey("workout_logs.id", ondelete="SET NULL"), index=True),
        sa.Column("notification_id", sa.Uuid),
        sa.Index("ix_scheduled_workouts_by_time", "member_id", "starts_at", "id"),
        sa.Index("ix_scheduled_workouts_planned", "starts_at", postgresql_where=sa.text("status = 'planned'")),
    )


def downgrade() -> None:
    op.drop_table("scheduled_workouts")
    op.drop_table("plan_assignments")
    op.drop_table("training_plans")
