"""Food entries and nutrition targets."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "food_entries",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("meal", sa.String(32), nullable=False),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("grams", sa.Float, nullable=False),
        sa.Column("kcal", sa.Float, nullable=False),
        sa.Column("is_kcal_automatic", sa.Boolean, nullable=False),
        sa.Column("protein_g", sa.Float, nullable=False),
        sa.Column("carbs_g", sa.Float, nullable=False),
        sa.Column("fat_g", sa.Float, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_food_entries_by_date", "member_id", "date", "id"),
    )
    op.create_table(
        "nutrition_targets",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("coach_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("kcal", sa.Integer, nullable=False),
        sa.Column("protein_g", sa.Integer, nullable=False),
        sa.Column("carbs_g", sa.Integer, nullable=False),
        sa.Column("fat_g", sa.Integer, nullable=False),
        sa.Column("valid_from", sa.Date, nullable=False),
        sa.UniqueConstraint("member_id", "valid_from"),
    )


def downgrade() -> None:
    op.drop_table("nutrition_targets")
    op.drop_table("food_entries")
