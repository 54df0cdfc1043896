import pytest
from sqlalchemy import create_engine

from twoshores.database_url import parse_database_url


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("postgresql://app@db:6432/money", {"user": "app", "host": "db", "port": "6432"}),
        ("postgres://db/money", {"host": "db", "dbname": "money"}),
        (" postgresql+psycopg://db/money\n", {"host": "db", "dbname": "money"}),
        ("postgresql:///money", {"host": None, "dbname": "money"}),
        ("postgresql:///money?host=/run/postgresql", {"host": "/run/postgresql"}),
        ("postgresql://app@/money?host=/run/postgresql", {"host": "/run/postgresql"}),
        ("postgresql://%2Frun%2Fpostgresql/money", {"host": "/run/postgresql"}),
        ("postgresql://[::1]:5432/money", {"host": "::1", "port": "5432"}),
        ("postgresql://a:5432,b:5433/money", {"host": "a,b", "port": "5432,5433"}),
        ("postgresql://app:p%40s%2Fs%25@db/money", {"password": "p@s/s%"}),
        ("postgresql://app:a#b?c:d+e$@db/money", {"password": "a#b?c:d+e$"}),
        ("postgresql://db/money?sslmode=require", {"sslmode": "require", "connect_timeout": "5"}),
        ("postgresql://db/money?connect_timeout=30", {"connect_timeout": "30"}),
    ],
)
def test_url_gives_the_connection_parameters(url, expected):
    engine = create_engine(parse_database_url(url))

    _, parameters = engine.dialect.create_connect_args(engine.url)

    assert {name: parameters.get(name) for name in expected} == expected


@pytest.mark.parametrize("password", ["hunter@2", "hunter/2", "hunter%zz", "12/hunter"])
def test_unencoded_password_is_refused_without_quoting_it(password):
    with pytest.raises(ValueError, match="percent-encode the password") as raised:
        parse_database_url(f"postgresql://app:{password}@db/money")

    assert "hunter" not in str(raised.value)


@pytest.mark.parametrize("url", ["sqlite:///money.db", "localhost/money"])
def test_other_scheme_is_refused(url):
    with pytest.raises(ValueError, match="must start with postgresql://"):
        parse_database_url(url)
