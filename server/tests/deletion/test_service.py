import pytest
from sqlalchemy import Text, cast, select

from tests.api_user import ApiUser, get_error, require_success
from tests.auth.test_email_codes import request_code, verify_code
from tests.family.sharing import create_active_link, create_link, get_family, set_pin
from tests.passkeys.authenticator import Authenticator, fetch_creation_options, post_passkey
from tests.receipts.photos import upload_receipt
from twoshores.extensions import Base, db

# Every other table must hold a row of the user after fill_every_table.
TABLES_WITHOUT_USER_DATA = {"backfill_days", "client_requests", "currencies", "daily_rates"}
TABLES_KEPT_BY_DATA_DELETION = {
    "email_codes",
    "family_links",
    "invite_mails",
    "passkey_challenges",
    "passkeys",
    "processed_requests",
    "profiles",
    "sessions",
    "users",
}


def fill_every_table(user):
    set_pin(user)
    account, parent = user.create_account(shared=True), user.create_category()
    category = user.create_category(name="Fruit", parentId=parent["id"])
    user.create_budget(category)
    user.create_recurring_rule(account)
    transaction = user.create_transaction(
        account,
        categoryId=category["id"],
        payeeName="Bank",
        loanId=user.create_loan(account)["id"],
        interestMinor=10,
    )
    require_success(upload_receipt(user, transaction))
    user.delete("accounts", user.create_account())
    create_link(user, "invitee@example.com")
    require_success(post_passkey(user, Authenticator()))
    fetch_creation_options(user)
    request_code(user.client, user.email)


def find_user_rows(user):
    """Return, by table name, the text of each row that holds the user's uid or address."""
    rows_by_table = {}
    with user.client.application.app_context():
        for table in Base.metadata.sorted_tables:
            rows = db.session.scalars(select(cast(table.table_valued(), Text)).select_from(table))
            if user_rows := {row for row in rows if user.uid in row or user.email in row}:
                rows_by_table[table.name] = user_rows
    return rows_by_table


@pytest.fixture
def filled_owner(owner):
    fill_every_table(owner)
    return owner


def test_fixture_fills_every_table(filled_owner):
    assert Base.metadata.tables.keys() - find_user_rows(filled_owner) == TABLES_WITHOUT_USER_DATA


def test_account_deletion_leaves_nothing_in_any_table(app, filled_owner, other_user):
    create_active_link(filled_owner, other_user)
    other_user.client.delete(f"/family/{create_link(other_user, filled_owner.email)['id']}")
    create_active_link(other_user, filled_owner)
    create_link(ApiUser.create(app, "third@example.com"), filled_owner.email)

    response = filled_owner.client.delete("/account")

    assert (response.status_code, find_user_rows(filled_owner)) == (204, {})


def test_every_device_learns_that_the_account_was_deleted(owner):
    tablet = owner.add_session()

    owner.client.delete("/account")

    assert get_error(tablet.client.get("/sync")) == (401, "account_deleted", None)


def test_address_of_a_deleted_account_signs_in_as_a_new_user(client, owner, mailbox):
    owner.client.delete("/account")
    request_code(client, owner.email)

    result = require_success(verify_code(client, mailbox.get_latest_code(), owner.email))

    assert result["uid"] != owner.uid


@pytest.mark.parametrize("path", ["/data", "/account"])
def test_deletion_leaves_other_users_unchanged(filled_owner, other_user, path):
    fill_every_table(other_user)
    expected_rows = find_user_rows(other_user)

    filled_owner.client.delete(path)

    assert find_user_rows(other_user) == expected_rows


def test_data_deletion_empties_every_table_of_records(filled_owner):
    response = filled_owner.client.delete("/data")

    rows_by_table = find_user_rows(filled_owner)
    assert (response.status_code, rows_by_table.keys()) == (204, TABLES_KEPT_BY_DATA_DELETION)
    assert len(rows_by_table["processed_requests"]) == 1


def test_data_deletion_keeps_the_profile_and_family_links(filled_owner):
    expected = (filled_owner.sync()["profile"], get_family(filled_owner))

    filled_owner.client.delete("/data")

    assert (filled_owner.sync()["profile"], get_family(filled_owner)) == expected


def test_next_sync_after_data_deletion_is_a_reset(filled_owner):
    previous_page = filled_owner.sync()
    filled_owner.client.delete("/data")
    new_account = filled_owner.create_account()

    page = filled_owner.sync(previous_page["nextCursor"])

    assert (page["isReset"], page["resetCount"], page["tombstones"]) == (True, 1, [])
    assert (page["profile"], page["accounts"]) == (previous_page["profile"], [new_account])


def test_reset_is_reported_once(owner):
    cursor = owner.sync()["nextCursor"]
    owner.client.delete("/data")
    cursor = owner.sync(cursor)["nextCursor"]
    owner.create_account()

    page = owner.sync(cursor)

    assert (page["isReset"], page["isCursorUnknown"], page["profile"]) == (False, False, None)


def test_write_queued_before_data_deletion_is_refused(owner):
    owner.client.delete("/data")

    response = owner.put("accounts", name="Cash", type="cash", currency="EUR", resetCount=0)

    assert get_error(response) == (409, "data_reset", "resetCount")


@pytest.mark.parametrize("path", ["/data", "/account"])
def test_deletion_needs_no_profile(app, path):
    assert ApiUser.create(app, "new@example.com").client.delete(path).status_code == 204
