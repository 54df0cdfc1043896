"""A signed-in test client, with factories that create valid records through the API."""

from uuid import UUID, uuid4

from twoshores.auth.models import User
from twoshores.auth.sessions import create_session
from twoshores.extensions import db


def generate_id():
    return str(uuid4())


class ApiUser:
    def __init__(self, app, uid, email, token):
        self.uid = uid
        self.email = email
        self.token = token
        self.client = app.test_client()
        self.client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    @classmethod
    def create(cls, app, email):
        with app.app_context():
            user = User(email=email)
            db.session.add(user)
            db.session.flush()
            return cls(app, str(user.uid), email, create_session(user.uid, "Phone", "Two Shores"))

    def add_session(self, device_name="Tablet"):
        """Return the same user, signed in on another device."""
        app = self.client.application
        with app.app_context():
            token = create_session(UUID(self.uid), device_name, "Two Shores")
        return ApiUser(app, self.uid, self.email, token)

    def create_profile(self, host_currency="EUR", home_currency="INR"):
        body = {"hostCurrency": host_currency, "homeCurrency": home_currency}
        assert self.client.put("/profile", json=body).status_code == 200
        return self

    def put(self, path, record_id=None, **fields):
        body = {"clientRequestId": generate_id(), **fields}
        return self.client.put(f"/{path}/{record_id or generate_id()}", json=body)

    def patch(self, path, record, **fields):
        body = {"clientRequestId": generate_id(), **fields}
        return self.client.patch(f"/{path}/{record['id']}", json=body)

    def delete(self, path, record):
        return self.client.delete(f"/{path}/{record['id']}")

    def sync(self, since=None):
        return require_success(self.client.get("/sync", query_string={"since": since}))

    def post_transaction(self, account, **fields):
        body = {
            "id": generate_id(),
            "clientRequestId": generate_id(),
            "type": "expense",
            "accountId": account["id"],
            "amountMinor": 1250,
            "date": "2027-01-10",
        }
        return self.client.post("/transactions", json=body | fields)

    def create_transaction(self, account, **fields):
        return require_success(self.post_transaction(account, **fields))

    def create_account(self, **fields):
        defaults = {"name": "Main account", "type": "bank", "currency": "EUR"}
        return require_success(self.put("accounts", **defaults | fields))

    def create_category(self, **fields):
        defaults = {"name": "Groceries", "kind": "expense"}
        return require_success(self.put("categories", **defaults | fields))

    def create_budget(self, category, **fields):
        defaults = {"categoryId": category["id"], "currency": "EUR", "limitMinor": 40000}
        return require_success(self.put("budgets", **defaults | fields))

    def create_loan(self, account, **fields):
        defaults = {
            "name": "Car loan",
            "currency": account["currency"],
            "principalMinor": 1200000,
            "annualRatePct": "12",
            "termMonths": 12,
            "startDate": "2026-12-05",
            "accountId": account["id"],
        }
        return require_success(self.put("loans", **defaults | fields))

    def create_recurring_rule(self, account, **fields):
        defaults = {
            "template": {"type": "expense", "accountId": account["id"], "amountMinor": 115000},
            "frequency": "monthly",
            "startDate": "2027-01-01",
            "nextDue": "2027-01-01",
        }
        return require_success(self.put("recurring-rules", **defaults | fields))

    def create_one_record_per_type(self):
        """Return the records by the first segment of their URL path."""
        account, category = self.create_account(), self.create_category()
        return {
            "accounts": account,
            "budgets": self.create_budget(category),
            "categories": category,
            "loans": self.create_loan(account),
            "payees": require_success(self.put("payees", name=generate_id())),
            "recurring-rules": self.create_recurring_rule(account),
            "transactions": self.create_transaction(account),
        }


def require_success(response):
    assert response.status_code == 200, response.json
    return response.json


def get_error(response):
    """Return the status, code and field of an error response."""
    return response.status_code, response.json["code"], response.json["field"]
