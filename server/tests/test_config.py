import pytest

from twoshores.config import load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://app:database-password@localhost/money",
    "SECRET_KEY": "0123456789abcdef0123456789abcdef",
    "PUBLIC_URL": "https://money.example.com",
    "MAIL_SERVER": "localhost",
    "MAIL_PORT": "587",
    "MAIL_DEFAULT_SENDER": "hello@example.com",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "hunter2"),
        ("DATABASE_URL", "mysql://app:hunter2@localhost/money"),
        ("MAIL_PORT", "70000"),
        ("PUBLIC_URL", "money.example.com"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as raised:
        load_settings()

    assert value not in str(raised.value)


def test_empty_variable_has_its_default(monkeypatch):
    monkeypatch.setenv("MAIL_USE_TLS", "")

    assert load_settings().mail_use_tls is True


def test_representation_omits_secrets():
    text = repr(load_settings())

    assert "database-password" not in text
    assert REQUIRED_VARIABLES["SECRET_KEY"] not in text
