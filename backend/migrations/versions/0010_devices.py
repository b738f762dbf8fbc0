"""Links to wearable providers, and their OAuth flows in progress."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "device_links",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("provider", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("initial_range_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True)),
        sa.Column("last_imported_count", sa.Integer, nullable=False),
        sa.Column("last_skipped_count", sa.Integer, nullable=False),
        sa.Column("encrypted_tokens", sa.String),
        sa.UniqueConstraint("member_id", "provider"),
    )
    op.create_table(
        "device_authorizations",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("provider", sa.String(32), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code_verifier", sa.String, nullable=False),
        sa.Column("state_hash", sa.String, unique=True),
        sa.Column("completion_code_hash", sa.String, unique=True),
        sa.Column("encrypted_tokens", sa.String),
    )


def downgrade() -> None:
    op.drop_table("device_authorizations")
    op.drop_table("device_links")
