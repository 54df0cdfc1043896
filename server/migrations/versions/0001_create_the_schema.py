"""Create the schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "backfill_days",
        sa.Column("rate_date", sa.Date(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_complete", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("rate_date", name=op.f("pk_backfill_days")),
    )
    op.create_table(
        "client_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client_requests")),
    )
    op.create_index(
        op.f("ix_client_requests_key_created_at"),
        "client_requests",
        ["key", "created_at"],
        unique=False,
    )
    op.create_table(
        "currencies",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("countries", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_currencies")),
    )
    op.create_table(
        "email_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_sent", sa.Boolean(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_codes")),
    )
    op.create_index(
        op.f("ix_email_codes_email_created_at"),
        "email_codes",
        ["email", "created_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reset_count", sa.Integer(), nullable=False),
        sa.Column("reset_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("uid", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("opening_balance_minor", sa.BigInteger(), nullable=False),
        sa.Column("is_liability", sa.Boolean(), nullable=False),
        sa.Column("shared", sa.Boolean(), nullable=False),
        sa.Column("private", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "NOT (shared AND private)", name=op.f("ck_accounts_private_is_not_shared")
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["users.uid"], name=op.f("fk_accounts_owner_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("owner_uid", "id", name=op.f("uq_accounts_owner_uid_id")),
    )
    op.create_index(
        op.f("ix_accounts_owner_uid_updated_at"),
        "accounts",
        ["owner_uid", "updated_at"],
        unique=False,
    )
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("icon", sa.Text(), nullable=True),
        sa.Column("color", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_uid", "parent_id"],
            ["categories.owner_uid", "categories.id"],
            name=op.f("fk_categories_owner_uid_parent_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["users.uid"], name=op.f("fk_categories_owner_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
        sa.UniqueConstraint("owner_uid", "id", name=op.f("uq_categories_owner_uid_id")),
    )
    op.create_index(
        op.f("ix_categories_owner_uid_parent_id"),
        "categories",
        ["owner_uid", "parent_id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_categories_owner_uid_updated_at"),
        "categories",
        ["owner_uid", "updated_at"],
        unique=False,
    )
    op.create_table(
        "daily_rates",
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("rate_date", sa.Date(), nullable=False),
        sa.Column("units_per_euro", sa.Numeric(), nullable=False),
        sa.CheckConstraint("units_per_euro > 0", name=op.f("ck_daily_rates_positive_rate")),
        sa.ForeignKeyConstraint(
            ["currency"], ["currencies.code"], name=op.f("fk_daily_rates_currency")
        ),
        sa.PrimaryKeyConstraint("currency", "rate_date", name=op.f("pk_daily_rates")),
    )
    op.create_table(
        "family_links",
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("viewer_uid", sa.Uuid(), nullable=True),
        sa.Column("invite_email", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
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
    op.create_table(
        "passkey_challenges",
        sa.Column("challenge", sa.LargeBinary(), nullable=False),
        sa.Column("owner_uid", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_uid"],
            ["users.uid"],
            name=op.f("fk_passkey_challenges_owner_uid"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("challenge", name=op.f("pk_passkey_challenges")),
    )
    op.create_index(
        op.f("ix_passkey_challenges_owner_uid"), "passkey_challenges", ["owner_uid"], unique=False
    )
    op.create_table(
        "passkeys",
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["users.uid"], name=op.f("fk_passkeys_owner_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_owner_uid"), "passkeys", ["owner_uid"], unique=False)
    op.create_table(
        "processed_requests",
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("client_request_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("first_stamp", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_stamp", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_uid"],
            ["users.uid"],
            name=op.f("fk_processed_requests_owner_uid"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "owner_uid", "client_request_id", name=op.f("pk_processed_requests")
        ),
    )
    op.create_index(
        op.f("ix_processed_requests_owner_uid_last_stamp"),
        "processed_requests",
        ["owner_uid", "last_stamp"],
        unique=False,
    )
    op.create_table(
        "profiles",
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("host_currency", sa.Text(), nullable=False),
        sa.Column("home_currency", sa.Text(), nullable=True),
        sa.Column("pin_hash", sa.Text(), nullable=True),
        sa.Column("pin_salt", sa.Text(), nullable=True),
        sa.Column("pin_length", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "host_currency <> home_currency", name=op.f("ck_profiles_distinct_currencies")
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["users.uid"], name=op.f("fk_profiles_owner_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_uid", name=op.f("pk_profiles")),
    )
    op.create_table(
        "sessions",
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("app_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["users.uid"], name=op.f("fk_sessions_owner_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_owner_uid"), "sessions", ["owner_uid"], unique=False)
    op.create_table(
        "tombstones",
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["users.uid"], name=op.f("fk_tombstones_owner_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_uid", "id", "type", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_owner_uid_updated_at"),
        "tombstones",
        ["owner_uid", "updated_at"],
        unique=False,
    )
    op.create_table(
        "budgets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("limit_minor", sa.BigInteger(), nullable=False),
        sa.Column("month", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("limit_minor > 0", name=op.f("ck_budgets_positive_limit")),
        sa.ForeignKeyConstraint(
            ["owner_uid", "category_id"],
            ["categories.owner_uid", "categories.id"],
            name=op.f("fk_budgets_owner_uid_category_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["users.uid"], name=op.f("fk_budgets_owner_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_budgets")),
        sa.UniqueConstraint(
            "owner_uid",
            "category_id",
            "currency",
            "month",
            name=op.f("uq_budgets_owner_uid_category_id_currency_month"),
            postgresql_nulls_not_distinct=True,
        ),
        sa.UniqueConstraint("owner_uid", "id", name=op.f("uq_budgets_owner_uid_id")),
    )
    op.create_index(
        op.f("ix_budgets_owner_uid_category_id"),
        "budgets",
        ["owner_uid", "category_id"],
        unique=False,
        postgresql_where=sa.text("category_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_budgets_owner_uid_updated_at"),
        "budgets",
        ["owner_uid", "updated_at"],
        unique=False,
    )
    op.create_table(
        "loans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("principal_minor", sa.BigInteger(), nullable=False),
        sa.Column("annual_rate_pct", sa.Numeric(), nullable=False),
        sa.Column("term_months", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("prior_installment_count", sa.Integer(), nullable=False),
        sa.Column("opening_balance_minor", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "principal_minor > 0 AND term_months > 0", name=op.f("ck_loans_positive_terms")
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid", "account_id"],
            ["accounts.owner_uid", "accounts.id"],
            name=op.f("fk_loans_owner_uid_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["users.uid"], name=op.f("fk_loans_owner_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_loans")),
        sa.UniqueConstraint("owner_uid", "id", name=op.f("uq_loans_owner_uid_id")),
    )
    op.create_index(
        op.f("ix_loans_owner_uid_account_id"),
        "loans",
        ["owner_uid", "account_id"],
        unique=False,
        postgresql_where=sa.text("account_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_loans_owner_uid_updated_at"), "loans", ["owner_uid", "updated_at"], unique=False
    )
    op.create_table(
        "payees",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("last_category_id", sa.Uuid(), nullable=True),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_uid", "last_category_id"],
            ["categories.owner_uid", "categories.id"],
            name=op.f("fk_payees_owner_uid_last_category_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["users.uid"], name=op.f("fk_payees_owner_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payees")),
        sa.UniqueConstraint("owner_uid", "id", name=op.f("uq_payees_owner_uid_id")),
        sa.UniqueConstraint(
            "owner_uid", "normalized_name", name=op.f("uq_payees_owner_uid_normalized_name")
        ),
    )
    op.create_index(
        op.f("ix_payees_owner_uid_last_category_id"),
        "payees",
        ["owner_uid", "last_category_id"],
        unique=False,
        postgresql_where=sa.text("last_category_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payees_owner_uid_updated_at"), "payees", ["owner_uid", "updated_at"], unique=False
    )
    op.create_table(
        "recurring_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("frequency", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("next_due", sa.Date(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("to_account_id", sa.Uuid(), nullable=True),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("to_amount_minor", sa.BigInteger(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("payee_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("is_remittance", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(type = 'transfer') = (to_account_id IS NOT NULL)",
            name=op.f("ck_recurring_rules_destination"),
        ),
        sa.CheckConstraint(
            "account_id <> to_account_id", name=op.f("ck_recurring_rules_distinct_accounts")
        ),
        sa.CheckConstraint(
            "amount_minor > 0 AND to_amount_minor > 0",
            name=op.f("ck_recurring_rules_positive_amounts"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid", "account_id"],
            ["accounts.owner_uid", "accounts.id"],
            name=op.f("fk_recurring_rules_owner_uid_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid", "category_id"],
            ["categories.owner_uid", "categories.id"],
            name=op.f("fk_recurring_rules_owner_uid_category_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid", "payee_id"],
            ["payees.owner_uid", "payees.id"],
            name=op.f("fk_recurring_rules_owner_uid_payee_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid", "to_account_id"],
            ["accounts.owner_uid", "accounts.id"],
            name=op.f("fk_recurring_rules_owner_uid_to_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid"],
            ["users.uid"],
            name=op.f("fk_recurring_rules_owner_uid"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recurring_rules")),
        sa.UniqueConstraint("owner_uid", "id", name=op.f("uq_recurring_rules_owner_uid_id")),
    )
    op.create_index(
        op.f("ix_recurring_rules_owner_uid_account_id"),
        "recurring_rules",
        ["owner_uid", "account_id"],
        unique=False,
        postgresql_where=sa.text("account_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_recurring_rules_owner_uid_category_id"),
        "recurring_rules",
        ["owner_uid", "category_id"],
        unique=False,
        postgresql_where=sa.text("category_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_recurring_rules_owner_uid_payee_id"),
        "recurring_rules",
        ["owner_uid", "payee_id"],
        unique=False,
        postgresql_where=sa.text("payee_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_recurring_rules_owner_uid_to_account_id"),
        "recurring_rules",
        ["owner_uid", "to_account_id"],
        unique=False,
        postgresql_where=sa.text("to_account_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_recurring_rules_owner_uid_updated_at"),
        "recurring_rules",
        ["owner_uid", "updated_at"],
        unique=False,
    )
    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("is_adjustment", sa.Boolean(), nullable=False),
        sa.Column("loan_id", sa.Uuid(), nullable=True),
        sa.Column("interest_minor", sa.BigInteger(), nullable=True),
        sa.Column("is_prepayment", sa.Boolean(), nullable=False),
        sa.Column("recurring_id", sa.Uuid(), nullable=True),
        sa.Column("receipt_id", sa.Uuid(), nullable=True),
        sa.Column("client_request_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("to_account_id", sa.Uuid(), nullable=True),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("to_amount_minor", sa.BigInteger(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("payee_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("is_remittance", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(type = 'transfer') = (to_account_id IS NOT NULL)",
            name=op.f("ck_transactions_destination"),
        ),
        sa.CheckConstraint(
            "account_id <> to_account_id", name=op.f("ck_transactions_distinct_accounts")
        ),
        sa.CheckConstraint(
            "amount_minor > 0 AND to_amount_minor > 0",
            name=op.f("ck_transactions_positive_amounts"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid", "account_id"],
            ["accounts.owner_uid", "accounts.id"],
            name=op.f("fk_transactions_owner_uid_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid", "category_id"],
            ["categories.owner_uid", "categories.id"],
            name=op.f("fk_transactions_owner_uid_category_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid", "loan_id"],
            ["loans.owner_uid", "loans.id"],
            name=op.f("fk_transactions_owner_uid_loan_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid", "payee_id"],
            ["payees.owner_uid", "payees.id"],
            name=op.f("fk_transactions_owner_uid_payee_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid", "recurring_id"],
            ["recurring_rules.owner_uid", "recurring_rules.id"],
            name=op.f("fk_transactions_owner_uid_recurring_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid", "to_account_id"],
            ["accounts.owner_uid", "accounts.id"],
            name=op.f("fk_transactions_owner_uid_to_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["users.uid"], name=op.f("fk_transactions_owner_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
        sa.UniqueConstraint("owner_uid", "id", name=op.f("uq_transactions_owner_uid_id")),
    )
    op.create_index(
        op.f("ix_transactions_owner_uid_account_id"),
        "transactions",
        ["owner_uid", "account_id"],
        unique=False,
        postgresql_where=sa.text("account_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_transactions_owner_uid_category_id"),
        "transactions",
        ["owner_uid", "category_id"],
        unique=False,
        postgresql_where=sa.text("category_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_transactions_owner_uid_loan_id"),
        "transactions",
        ["owner_uid", "loan_id"],
        unique=False,
        postgresql_where=sa.text("loan_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_transactions_owner_uid_payee_id"),
        "transactions",
        ["owner_uid", "payee_id"],
        unique=False,
        postgresql_where=sa.text("payee_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_transactions_owner_uid_recurring_id"),
        "transactions",
        ["owner_uid", "recurring_id"],
        unique=False,
        postgresql_where=sa.text("recurring_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_transactions_owner_uid_to_account_id"),
        "transactions",
        ["owner_uid", "to_account_id"],
        unique=False,
        postgresql_where=sa.text("to_account_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_transactions_owner_uid_updated_at"),
        "transactions",
        ["owner_uid", "updated_at"],
        unique=False,
    )
    op.create_table(
        "receipts",
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("image", sa.LargeBinary(), nullable=False),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_uid", "transaction_id"],
            ["transactions.owner_uid", "transactions.id"],
            name=op.f("fk_receipts_owner_uid_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["users.uid"], name=op.f("fk_receipts_owner_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_uid", "transaction_id", name=op.f("pk_receipts")),
    )


def downgrade() -> None:
    op.drop_table("receipts")
    op.drop_index(op.f("ix_transactions_owner_uid_updated_at"), table_name="transactions")
    op.drop_index(
        op.f("ix_transactions_owner_uid_to_account_id"),
        table_name="transactions",
        postgresql_where=sa.text("to_account_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_transactions_owner_uid_recurring_id"),
        table_name="transactions",
        postgresql_where=sa.text("recurring_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_transactions_owner_uid_payee_id"),
        table_name="transactions",
        postgresql_where=sa.text("payee_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_transactions_owner_uid_loan_id"),
        table_name="transactions",
        postgresql_where=sa.text("loan_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_transactions_owner_uid_category_id"),
        table_name="transactions",
        postgresql_where=sa.text("category_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_transactions_owner_uid_account_id"),
        table_name="transactions",
        postgresql_where=sa.text("account_id IS NOT NULL"),
    )
    op.drop_table("transactions")
    op.drop_index(op.f("ix_recurring_rules_owner_uid_updated_at"), table_name="recurring_rules")
    op.drop_index(
        op.f("ix_recurring_rules_owner_uid_to_account_id"),
        table_name="recurring_rules",
        postgresql_where=sa.text("to_account_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_recurring_rules_owner_uid_payee_id"),
        table_name="recurring_rules",
        postgresql_where=sa.text("payee_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_recurring_rules_owner_uid_category_id"),
        table_name="recurring_rules",
        postgresql_where=sa.text("category_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_recurring_rules_owner_uid_account_id"),
        table_name="recurring_rules",
        postgresql_where=sa.text("account_id IS NOT NULL"),
    )
    op.drop_table("recurring_rules")
    op.drop_index(op.f("ix_payees_owner_uid_updated_at"), table_name="payees")
    op.drop_index(
        op.f("ix_payees_owner_uid_last_category_id"),
        table_name="payees",
        postgresql_where=sa.text("last_category_id IS NOT NULL"),
    )
    op.drop_table("payees")
    op.drop_index(op.f("ix_loans_owner_uid_updated_at"), table_name="loans")
    op.drop_index(
        op.f("ix_loans_owner_uid_account_id"),
        table_name="loans",
        postgresql_where=sa.text("account_id IS NOT NULL"),
    )
    op.drop_table("loans")
    op.drop_index(op.f("ix_budgets_owner_uid_updated_at"), table_name="budgets")
    op.drop_index(
        op.f("ix_budgets_owner_uid_category_id"),
        table_name="budgets",
        postgresql_where=sa.text("category_id IS NOT NULL"),
    )
    op.drop_table("budgets")
    op.drop_index(op.f("ix_tombstones_owner_uid_updated_at"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_sessions_owner_uid"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_table("profiles")
    op.drop_index(
        op.f("ix_processed_requests_owner_uid_last_stamp"), table_name="processed_requests"
    )
    op.drop_table("processed_requests")
    op.drop_index(op.f("ix_passkeys_owner_uid"), table_name="passkeys")
    op.drop_table("passkeys")
    op.drop_index(op.f("ix_passkey_challenges_owner_uid"), table_name="passkey_challenges")
    op.drop_table("passkey_challenges")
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
    op.drop_table("daily_rates")
    op.drop_index(op.f("ix_categories_owner_uid_updated_at"), table_name="categories")
    op.drop_index(
        op.f("ix_categories_owner_uid_parent_id"),
        table_name="categories",
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.drop_table("categories")
    op.drop_index(op.f("ix_accounts_owner_uid_updated_at"), table_name="accounts")
    op.drop_table("accounts")
    op.drop_table("users")
    op.drop_index(op.f("ix_email_codes_email_created_at"), table_name="email_codes")
    op.drop_table("email_codes")
    op.drop_table("currencies")
    op.drop_index(op.f("ix_client_requests_key_created_at"), table_name="client_requests")
    op.drop_table("client_requests")
    op.drop_table("backfill_days")
