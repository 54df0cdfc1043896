from datetime import timedelta

import pytest

from tests.api_user import ApiUser, get_error, require_success

FIRST_PIN = {"pinHash": "a" * 64, "pinSalt": "first-salt", "pinLength": 4}
SECOND_PIN = {"pinHash": "b" * 64, "pinSalt": "second-salt", "pinLength": 6}
NO_PIN = dict.fromkeys(FIRST_PIN)
WRONG_PIN = (403, "wrong_pin", "currentPinHash")


def put_pin(user, pin, **fields):
    return user.client.put("/profile/pin", json=pin | fields)


def remove_pin(user, pin):
    return user.client.post("/profile/pin/remove", json={"currentPinHash": pin["pinHash"]})


def reset_pin(user, pin):
    return user.client.post("/profile/pin/reset", json=pin)


def get_synced_pin(user, since=None):
    profile = user.sync(since)["profile"]
    return {field: profile[field] for field in FIRST_PIN}


@pytest.fixture
def private_account(owner):
    require_success(put_pin(owner, FIRST_PIN))
    return owner.create_account(private=True, shared=True)


def test_new_pin_reaches_other_devices(owner):
    cursor = owner.sync()["nextCursor"]

    put_pin(owner, FIRST_PIN)

    assert get_synced_pin(owner, cursor) == FIRST_PIN


def test_pin_needs_a_profile(app):
    user = ApiUser.create(app, "new@example.com")

    assert get_error(put_pin(user, FIRST_PIN)) == (409, "profile_required", None)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("pinLength", 3),
        ("pinLength", 7),
        ("pinHash", ""),
        ("pinHash", "a" * 256),
        ("pinSalt", "\0"),
        ("currentPinHash", "é"),
    ],
)
def test_invalid_field_is_named(owner, field, value):
    assert get_error(put_pin(owner, FIRST_PIN, **{field: value})) == (422, "invalid_input", field)


def test_change_with_the_current_hash_succeeds_and_can_be_repeated(owner, private_account):
    responses = [put_pin(owner, SECOND_PIN, currentPinHash=FIRST_PIN["pinHash"]) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert get_synced_pin(owner) == SECOND_PIN


@pytest.mark.parametrize("current_hash", [None, "c" * 64])
def test_change_without_the_current_hash_is_refused(owner, private_account, current_hash):
    response = put_pin(owner, SECOND_PIN, currentPinHash=current_hash)

    assert (get_error(response), get_synced_pin(owner)) == (WRONG_PIN, FIRST_PIN)


def test_removal_syncs_private_accounts_as_ordinary_and_unshared(owner, private_account):
    owner.create_account(shared=True)
    cursor = owner.sync()["nextCursor"]

    remove_pin(owner, FIRST_PIN)

    accounts = owner.sync(cursor)["accounts"]
    assert [(row["id"], row["private"], row["shared"]) for row in accounts] == [
        (private_account["id"], False, False)
    ]
    assert get_synced_pin(owner, cursor) == NO_PIN


def test_removal_leaves_the_accounts_of_other_users_private(owner, other_user, private_account):
    put_pin(other_user, FIRST_PIN)

    remove_pin(other_user, FIRST_PIN)

    assert owner.sync()["accounts"] == [private_account]


def test_removal_can_be_repeated(owner, private_account):
    assert [remove_pin(owner, FIRST_PIN).status_code for _ in range(2)] == [200, 200]


def test_removal_with_a_wrong_hash_is_refused(owner, private_account):
    response = remove_pin(owner, SECOND_PIN)

    assert (get_error(response), owner.sync()["accounts"]) == (WRONG_PIN, [private_account])


def test_reset_after_a_fresh_sign_in_keeps_accounts_private(owner, private_account, advance_time):
    advance_time(timedelta(days=1))
    fresh_session = owner.add_session()
    advance_time(timedelta(seconds=290))

    reset_pin(fresh_session, SECOND_PIN)

    assert (get_synced_pin(owner), owner.sync()["accounts"]) == (SECOND_PIN, [private_account])


def test_reset_needs_its_own_session_to_be_fresh(owner, private_account, advance_time):
    advance_time(timedelta(seconds=301))
    owner.add_session()

    response = reset_pin(owner, SECOND_PIN)

    assert get_error(response) == (403, "fresh_sign_in_required", None)
    assert get_synced_pin(owner) == FIRST_PIN


def test_repeated_reset_e_mails_the_owner_once(owner, private_account, mailbox):
    for _ in range(2):
        require_success(reset_pin(owner, SECOND_PIN))

    assert [(message.recipient, message.subject) for message in mailbox.messages] == [
        ("owner@example.com", "Your Two Shores PIN was reset")
    ]


def test_reset_changes_nothing_if_the_e_mail_fails(owner, private_account, mailbox):
    mailbox.is_refusing = True

    response = reset_pin(owner, SECOND_PIN)

    assert (response.status_code, get_synced_pin(owner)) == (503, FIRST_PIN)
