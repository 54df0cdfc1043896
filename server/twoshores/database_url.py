"""Reading DATABASE_URL as psql and pg_dump read it."""

import re

from psycopg import ProgrammingError
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import URL

SCHEME = re.compile(r"postgres(ql)?(\+psycopg2?)?://")
PORT_LIST = re.compile(r"[0-9,]*")
CONNECT_TIMEOUT_SECONDS = 5
# The URL may hold a password, so no message quotes it.
MALFORMED_MESSAGE = (
    "URL is malformed; check its parameter names, and percent-encode the password"
    " (@ is %40, / is %2F, % is %25, a space is %20)"
)


def parse_database_url(text: str) -> URL:
    """Convert a libpq connection URL to a SQLAlchemy URL, or raise ValueError."""
    scheme = SCHEME.match(text := text.strip())
    if scheme is None:
        raise ValueError("URL must start with postgresql://")
    try:
        conninfo = conninfo_to_dict(f"postgresql://{text[scheme.end() :]}")
    except ProgrammingError:
        raise ValueError(MALFORMED_MESSAGE) from None

    parameters = {name: str(value) for name, value in conninfo.items()}
    # libpq reads the text after an unencoded @ or / in a password as host, port or database.
    location = parameters.get("host", "") + parameters.get("dbname", "")
    if "@" in location or not PORT_LIST.fullmatch(parameters.get("port", "")):
        raise ValueError(MALFORMED_MESSAGE)
    return URL.create(
        "postgresql+psycopg",
        username=parameters.pop("user", None),
        password=parameters.pop("password", None),
        database=parameters.pop("dbname", None),
        query={"connect_timeout": str(CONNECT_TIMEOUT_SECONDS), **parameters},
    )


def validate_database_url(text: str) -> str:
    parse_database_url(text)
    return text
