"""Sliding-window limits, counted in PostgreSQL so that all processes share them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import InstrumentedAttribute

from twoshores.auth.hashing import compute_keyed_hash
from twoshores.auth.models import ClientRequest
from twoshores.clock import get_current_time
from twoshores.errors import ApiError, ErrorCode
from twoshores.extensions import db

CLIENT_WINDOW = timedelta(hours=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta


def acquire_lock(key: str) -> None:
    """Serialize the database transactions that pass the same `key`."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def enforce_rate_limit(
    limit: RateLimit, time_column: InstrumentedAttribute[datetime], condition: ColumnElement[bool]
) -> None:
    """Raise a 429 error if the rows that match `condition` have reached `limit`.

    The caller must hold a lock until it has committed its own row.
    """
    is_in_window = time_column > get_current_time() - limit.window
    row_count = db.session.execute(select(func.count()).where(condition, is_in_window)).scalar_one()
    if row_count >= limit.max_count:
        message = f"The limit is {limit.max_count} in {limit.window.total_seconds():.0f} seconds"
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, ErrorCode.RATE_LIMITED, message)


def count_client_request(action: str, client_ip: str, max_hourly_count: int) -> None:
    """Add a request of `client_ip` to the current transaction, or raise a 429 error."""
    key = compute_keyed_hash(action, get_client_network(client_ip))
    acquire_lock(key)
    limit = RateLimit(max_hourly_count, CLIENT_WINDOW)
    enforce_rate_limit(limit, ClientRequest.created_at, ClientRequest.key == key)
    db.session.add(ClientRequest(key=key))


def get_client_network(client_ip: str) -> str:
    """An IPv6 subscriber can use every address of a /64, so the prefix identifies the client."""
    try:
        address = IPv6Address(client_ip)
    except ValueError:
        return client_ip
    prefix = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or prefix)
