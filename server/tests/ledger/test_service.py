from tests.api_user import generate_id, get_error


def test_repeated_client_request_id_returns_the_first_result(owner):
    account = owner.create_account()
    request_id = generate_id()
    first = owner.create_transaction(account, clientRequestId=request_id, amountMinor=100)

    second = owner.create_transaction(account, clientRequestId=request_id, amountMinor=200)

    assert second == first
    assert owner.sync()["transactions"] == [first]


def test_patches_to_different_fields_both_survive(owner):
    account = owner.create_account(name="Old name", archived=False)

    owner.patch("accounts", account, archived=True)
    patched = owner.patch("accounts", account, name="New name").json

    assert (patched["name"], patched["archived"]) == ("New name", True)


def test_patch_does_not_revive_a_deleted_record(owner):
    account = owner.create_account()
    owner.delete("accounts", account)

    response = owner.patch("accounts", account, name="New name")

    assert get_error(response) == (410, "record_deleted", None)


def test_reference_to_a_record_of_another_user_is_forbidden(owner, other_user):
    response = other_user.post_transaction(owner.create_account())

    assert get_error(response) == (403, "forbidden", "accountId")
