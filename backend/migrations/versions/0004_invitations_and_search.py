"""Invitation and password reset codes, and the indexes of the member search."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

# Both are trusted extensions, so the database's owner can create them without being a superuser.
EXTENSIONS = ("pg_trgm", "unaccent")


def upgrade() -> None:
    op.create_table(
        "password_codes",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("code_hash", sa.String, nullable=False, unique=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True)),
        sa.Column("used_at", sa.DateTime(timezone=True)),
    )
    for extension in EXTENSIONS:
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    # Removes case, accents, hyphens and apostrophes. A generated column requires an IMMUTABLE function.
    op.execute(
        "CREATE FUNCTION fold_text(value text) RETURNS text IMMUTABLE STRICT PARALLEL SAFE "
        "RETURN btrim(translate(lower(unaccent('unaccent', value)), '-''', ''))"
    )
    search_expression = sa.Computed("fold_text(name || ' ' || email)", persisted=True)
    op.add_column("users", sa.Column("search_text", sa.Text(collation="C"), search_expression))
    op.create_index("ix_users_search_text_id", "users", ["search_text", "id"], postgresql_include=["role", "is_active"])
    op.create_index(
        "ix_users_search_trigrams",
        "users",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index("ix_users_role", "users", ["role"])
    op.create_index("ix_memberships_end_date", "memberships", ["end_date"])


def downgrade() -> None:
    op.drop_index("ix_memberships_end_date")
    op.drop_index("ix_users_role")
    op.drop_column("users", "search_text")
    op.execute("DROP FUNCTION fold_text")
    op.drop_table("password_codes")
