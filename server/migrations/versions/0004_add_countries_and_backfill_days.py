"""Add countries and backfill days"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "currencies",
        sa.Column("countries", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
    )
    op.create_table(
        "backfill_days",
        sa.Column("rate_date", sa.Date(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_complete", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("rate_date", name=op.f("pk_backfill_days")),
    )


def downgrade() -> None:
    op.drop_table("backfill_days")
    op.drop_column("currencies", "countries")
