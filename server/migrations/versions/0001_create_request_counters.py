"""Create request_counters."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "request_counters",
        sa.Column("key", sa.Text(), primary_key=True),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("request_limit", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("request_count <= request_limit", name="request_count_within_limit"),
    )


def downgrade() -> None:
    op.drop_table("request_counters")
