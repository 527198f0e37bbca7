"""Keep the sessions of a deleted account"""

from alembic import op

revision = "0002"
down_revision = "0001"

FOREIGN_KEY_NAME = "fk_auth_sessions_user_id"


def replace_foreign_key(ondelete: str) -> None:
    op.drop_constraint(FOREIGN_KEY_NAME, "auth_sessions")
    op.create_foreign_key(FOREIGN_KEY_NAME, "auth_sessions", "users", ["user_id"], ["id"], ondelete=ondelete)


def upgrade() -> None:
    op.alter_column("auth_sessions", "user_id", nullable=True)
    replace_foreign_key("SET NULL")


def downgrade() -> None:
    op.execute("DELETE FROM auth_sessions WHERE user_id IS NULL")
    replace_foreign_key("CASCADE")
    op.alter_column("auth_sessions", "user_id", nullable=False)
