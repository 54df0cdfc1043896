import pytest

from tests.api_user import get_error


@pytest.fixture
def loan(owner, account):
    return owner.create_loan(account)


def test_creation_records_no_transaction(owner, loan):
    page = owner.sync()

    assert (page["loans"], page["transactions"]) == ([loan], [])


@pytest.mark.parametrize(
    ("rate", "expected"),
    [("0", "0"), ("100", "100"), ("8.3750", "8.375"), (7.1, "7.1"), ("-0", "0"), ("0e-20000", "0")],
)
def test_annual_rate_is_stored_as_a_plain_decimal(owner, account, rate, expected):
    owner.create_loan(account, annualRatePct=rate)

    assert owner.sync()["loans"][0]["annualRatePct"] == expected


def test_currency_must_be_that_of_the_account(owner, loan):
    response = owner.patch("loans", loan, currency="INR")

    assert get_error(response) == (422, "currency_mismatch", "currency")


def test_currency_is_fixed_once_a_payment_exists(owner, account, inr_account, loan):
    owner.create_transaction(account, loanId=loan["id"])

    response = owner.patch("loans", loan, currency="INR", accountId=inr_account["id"])

    assert get_error(response) == (409, "currency_in_use", "currency")


def test_prior_installments_cannot_exceed_the_term(owner, loan):
    response = owner.patch("loans", loan, priorInstallmentCount=13)

    assert get_error(response) == (422, "invalid_input", "priorInstallmentCount")


def test_payment_must_be_in_the_currency_of_the_loan(owner, inr_account, loan):
    response = owner.post_transaction(inr_account, loanId=loan["id"])

    assert get_error(response) == (422, "currency_mismatch", "currency")


@pytest.mark.parametrize("fields", [{"type": "income"}, {"isAdjustment": True}])
def test_payment_must_be_an_expense(owner, account, loan, fields):
    response = owner.post_transaction(account, loanId=loan["id"], **fields)

    assert get_error(response) == (422, "invalid_input", "loanId")


def test_rate_change_keeps_the_interest_of_earlier_payments(owner, account, loan):
    owner.create_transaction(account, loanId=loan["id"], amountMinor=106619, interestMinor=12000)

    owner.patch("loans", loan, annualRatePct="14")

    assert owner.sync()["transactions"][0]["interestMinor"] == 12000


def test_deletion_keeps_payments_as_plain_expenses(owner, account, loan):
    owner.create_transaction(account, loanId=loan["id"], interestMinor=100, isPrepayment=True)
    cursor = owner.sync()["nextCursor"]

    owner.delete("loans", loan)

    (row,) = owner.sync(cursor)["transactions"]
    assert (row["loanId"], row["interestMinor"], row["isPrepayment"]) == (None, None, False)
