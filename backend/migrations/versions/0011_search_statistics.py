"""A covering index and finer statistics for a member search that also filters by pass validity."""

from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_index("ix_memberships_validity", "memberships", ["member_id"], postgresql_include=["status", "end_date"])
    # The planner tests a LIKE pattern against the histogram, and the default 100 values misjudge a name severalfold.
    op.execute("ALTER TABLE users ALTER search_text SET STATISTICS 1000")


def downgrade() -> None:
    op.execute("ALTER TABLE users ALTER search_text SET STATISTICS -1")
    op.drop_index("ix_memberships_validity")
