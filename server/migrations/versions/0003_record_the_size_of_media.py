"""Record the size of media"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # Existing files get size 0, so that no account starts out over its quota.
    op.add_column("media", sa.Column("byte_count", sa.Integer(), server_default="0", nullable=False))


def downgrade() -> None:
    op.drop_column("media", "byte_count")
