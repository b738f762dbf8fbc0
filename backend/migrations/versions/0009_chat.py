"""Chat threads, messages and images."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "chat_threads",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("member_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("coach_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("last_sequence", sa.Integer, nullable=False),
        sa.UniqueConstraint("member_id", "coach_id"),
    )
    op.create_table(
        "chat_images",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("path", sa.String, nullable=False, unique=True),
        sa.Column("thread_id", sa.Uuid, sa.ForeignKey("chat_threads.id"), nullable=False),
        sa.Column("uploader_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("uploaded_at", TIMESTAMP, nullable=False),
        sa.Column("is_attached", sa.Boolean, nullable=False),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("thread_id", sa.Uuid, sa.ForeignKey("chat_threads.id"), nullable=False),
        sa.Column("sequence", sa.Integer, nullable=False),
        sa.Column("sender_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("client_id", sa.String, nullable=False),
        sa.Column("text", sa.String),
        sa.Column("image_path", sa.String),
        sa.Column("sent_at", TIMESTAMP, nullable=False),
        sa.Column("read_at", TIMESTAMP),
        sa.Column("notification_id", sa.Uuid),
        sa.UniqueConstraint("thread_id", "sequence"),
        sa.UniqueConstraint("sender_id", "client_id"),
        sa.Index(
            "ix_messages_unread", "thread_id", "sender_id", "sequence", postgresql_where=sa.text("read_at IS NULL")
        ),
    )


def downgrade() -> None:
    op.drop_table("messages")
    op.drop_table("chat_images")
    op.drop_table("chat_threads")
