"""Announcements, notifications and socket connections."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("author_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("body", sa.String, nullable=False),
        sa.Column("published", sa.Boolean, nullable=False),
        sa.Column("published_at", TIMESTAMP),
        sa.Column("notification_id", sa.Uuid),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Index("ix_announcements_published_at_id", "published_at", "id"),
        sa.Index("ix_announcements_created_at_id", "created_at", "id"),
    )
    op.create_table(
        "announcement_reads",
        sa.Column("announcement_id", sa.Uuid, sa.ForeignKey("announcements.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("read_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("body", sa.String, nullable=False),
        sa.Column("url", sa.String, nullable=False),
        sa.Column("due_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "pending_deliveries",
        sa.Column("notification_id", sa.Uuid, sa.ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True, index=True),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP),
        sa.Index(
            "ix_pending_deliveries_next_attempt_at",
            "next_attempt_at",
            postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
        ),
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.String, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("platform", sa.String, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.String, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("token_expires_at", TIMESTAMP, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("socket_connections")
    op.drop_table("push_tokens")
    op.drop_table("pending_deliveries")
    op.drop_table("notifications")
    op.drop_table("announcement_reads")
    op.drop_table("announcements")
