"""Routes for test logins and end-to-end tests. They need no session."""

from decimal import Decimal
from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from pydantic import Field
from sqlalchemy import delete

from dev.mail_catcher import CaughtMessage, MailCatcher
from twoshores.auth.sessions import create_session
from twoshores.auth.users import find_or_create_user
from twoshores.errors import NotFoundError
from twoshores.extensions import db
from twoshores.rates.models import Currency, DailyRate
from twoshores.schemas import ApiSchema, CalendarDate, Email, Name


class MailQuery(ApiSchema):
    to: str | None = None


class Mailbox(ApiSchema):
    messages: list[CaughtMessage]


class LoginInput(ApiSchema):
    email: Email
    device_name: Name = "Test device"
    app_name: Name = "Two Shores"


class Login(ApiSchema):
    token: str
    uid: UUID


class EuroRate(ApiSchema):
    rate_date: CalendarDate
    units_per_euro: Decimal = Field(gt=0)


class RatesInput(ApiSchema):
    rates: list[EuroRate]


def create_dev_blueprint(mail_catcher: MailCatcher) -> APIBlueprint:
    blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)

    @blueprint.get("/mail")
    @blueprint.input(MailQuery, location="query", arg_name="query")
    @blueprint.output(Mailbox)
    def get_mail(query: MailQuery) -> Mailbox:
        return Mailbox(messages=mail_catcher.list_messages(query.to))

    @blueprint.post("/login")
    @blueprint.input(LoginInput, arg_name="body")
    @blueprint.output(Login)
    def post_login(body: LoginInput) -> Login:
        uid = find_or_create_user(body.email)
        return Login(token=create_session(uid, body.device_name, body.app_name), uid=uid)

    @blueprint.put("/rates/<currency>")
    @blueprint.input(RatesInput, arg_name="body")
    @blueprint.output({}, status_code=HTTPStatus.NO_CONTENT.value)
    def put_rates(currency: str, body: RatesInput) -> None:
        replace_rates(currency, body.rates)

    return blueprint


def replace_rates(currency: str, rates: list[EuroRate]) -> None:
    # The row lock serializes parallel tests that replace the same currency.
    if db.session.get(Currency, currency, with_for_update=True) is None:
        raise NotFoundError(f"Currency {currency} is not in the sample feed")
    db.session.execute(delete(DailyRate).filter_by(currency=currency))
    rates_by_date = {rate.rate_date: rate for rate in rates}
    db.session.add_all(
        DailyRate(currency=currency, **rate.model_dump()) for rate in rates_by_date.values()
    )
    db.session.commit()
