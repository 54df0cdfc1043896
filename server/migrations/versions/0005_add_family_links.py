"""Add family links"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "family_links",
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("viewer_uid", sa.Uuid(), nullable=True),
        sa.Column("invite_email", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("view_checksum", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "status <> 'active' OR viewer_uid IS NOT NULL",
            name=op.f("ck_family_links_active_has_viewer"),
        ),
        sa.CheckConstraint(
            "status IN ('pending', 'active', 'revoked')", name=op.f("ck_family_links_known_status")
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["users.uid"], name=op.f("fk_family_links_owner_uid"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["viewer_uid"],
            ["users.uid"],
            name=op.f("fk_family_links_viewer_uid"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_family_links")),
    )
    op.create_index(
        op.f("ix_family_links_invite_email"), "family_links", ["invite_email"], unique=False
    )
    op.create_index(op.f("ix_family_links_owner_uid"), "family_links", ["owner_uid"], unique=False)
    op.create_index(
        op.f("ix_family_links_owner_uid_invite_email"),
        "family_links",
        ["owner_uid", "invite_email"],
        unique=True,
        postgresql_where=sa.text("status <> 'revoked'"),
    )
    op.create_index(
        op.f("ix_family_links_viewer_uid"), "family_links", ["viewer_uid"], unique=False
    )
    op.create_table(
        "invite_mails",
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["users.uid"], name=op.f("fk_invite_mails_owner_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite_mails")),
    )
    op.create_index(
        op.f("ix_invite_mails_owner_uid_sent_at"),
        "invite_mails",
        ["owner_uid", "sent_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_invite_mails_owner_uid_sent_at"), table_name="invite_mails")
    op.drop_table("invite_mails")
    op.drop_index(op.f("ix_family_links_viewer_uid"), table_name="family_links")
    op.drop_index(
        op.f("ix_family_links_owner_uid_invite_email"),
        table_name="family_links",
        postgresql_where=sa.text("status <> 'revoked'"),
    )
    op.drop_index(op.f("ix_family_links_owner_uid"), table_name="family_links")
    op.drop_index(op.f("ix_family_links_invite_email"), table_name="family_links")
    op.drop_table("family_links")
