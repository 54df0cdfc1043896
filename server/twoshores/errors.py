"""The one error shape of the API."""

from enum import StrEnum
from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify, request
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import DBAPIError, IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from twoshores.schemas import ApiSchema


class ErrorCode(StrEnum):
    """Stable identifiers, which the app maps to its own wording."""

    # Any request
    INVALID_INPUT = "invalid_input"
    UNAUTHORIZED = "unauthorized"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    CONFLICT = "conflict"
    TOO_LARGE = "too_large"
    RATE_LIMITED = "rate_limited"
    UNAVAILABLE = "unavailable"

    # Sign-in
    ACCOUNT_DELETED = "account_deleted"
    INVALID_CODE = "invalid_code"
    INVALID_PASSKEY = "invalid_passkey"
    PASSKEY_EXISTS = "passkey_exists"
    MAIL_UNAVAILABLE = "mail_unavailable"

    # PIN
    WRONG_PIN = "wrong_pin"
    FRESH_SIGN_IN_REQUIRED = "fresh_sign_in_required"

    # Records
    RECORD_DELETED = "record_deleted"
    REFERENCE_NOT_FOUND = "reference_not_found"
    DATA_RESET = "data_reset"
    PROFILE_REQUIRED = "profile_required"
    PIN_REQUIRED = "pin_required"
    CURRENCY_IN_USE = "currency_in_use"
    CURRENCY_MISMATCH = "currency_mismatch"
    ACCOUNT_USED_BY_LOAN = "account_used_by_loan"
    BUDGET_EXISTS = "budget_exists"
    PAYEE_EXISTS = "payee_exists"

    # Family
    INVITE_TO_SELF = "invite_to_self"
    INVITE_NOT_PENDING = "invite_not_pending"
    VIEWER_LIMIT_REACHED = "viewer_limit_reached"

    # Receipts
    IMAGE_UNSUPPORTED = "image_unsupported"
    IMAGE_CORRUPT = "image_corrupt"
    IMAGE_TOO_MANY_PIXELS = "image_too_many_pixels"
    RECEIPT_STORAGE_FULL = "receipt_storage_full"

    # Rates
    CURRENCY_UNSUPPORTED = "currency_unsupported"
    RATE_UNAVAILABLE = "rate_unavailable"


DEFAULT_CODES: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.TOO_LARGE,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.UNAVAILABLE,
}


class ErrorBody(ApiSchema):
    code: ErrorCode
    message: str
    field: str | None = None


class ApiError(Exception):
    """A refused request. `attribute` is the snake_case name of the invalid field, if any."""

    def __init__(
        self, status: HTTPStatus, code: ErrorCode, message: str, attribute: str | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorBody(code=code, message=message, field=attribute and to_camel(attribute))


class InvalidFieldError(ApiError):
    def __init__(
        self, attribute: str, message: str, code: ErrorCode = ErrorCode.INVALID_INPUT
    ) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message, attribute)


class ConflictError(ApiError):
    def __init__(self, code: ErrorCode, message: str, attribute: str | None = None) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message, attribute)


class ForbiddenError(ApiError):
    def __init__(self, message: str, attribute: str | None = None) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, ErrorCode.FORBIDDEN, message, attribute)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, message)


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(render_http_error)
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(IntegrityError, render_integrity_error)
    app.register_error_handler(DBAPIError, render_database_error)
    app.register_error_handler(PoolTimeoutError, render_database_error)


def render_error(status: int, body: ErrorBody) -> Response:
    response = jsonify(body.model_dump(mode="json"))
    response.status_code = status
    return response


def render_api_error(error: ApiError) -> Response:
    return render_error(error.status, error.body)


def render_http_error(error: HTTPError) -> Response:
    """Render an error raised by Flask or by schema validation."""
    code = DEFAULT_CODES.get(error.status_code, ErrorCode.INVALID_INPUT)
    body = ErrorBody(code=code, message=str(error.message))
    # Validation errors have the detail {location: {field: [messages]}}.
    for messages_by_field in error.detail.values():
        field, messages = next(iter(messages_by_field.items()))
        body = ErrorBody(code=code, message=f"{field}: {messages[0]}", field=field)
    response = render_error(error.status_code, body)
    response.headers.update(error.headers)
    return response


def render_integrity_error(error: IntegrityError) -> Response:
    """A constraint decided a race, such as that of two users for one id."""
    log_database_error(error)
    body = ErrorBody(code=ErrorCode.CONFLICT, message="The write conflicts with a concurrent one")
    return render_error(HTTPStatus.CONFLICT, body)


def render_database_error(error: DBAPIError | PoolTimeoutError) -> Response:
    log_database_error(error)
    is_outage = isinstance(error, OperationalError | PoolTimeoutError)
    status = HTTPStatus.SERVICE_UNAVAILABLE if is_outage else HTTPStatus.INTERNAL_SERVER_ERROR
    body = ErrorBody(code=ErrorCode.UNAVAILABLE, message="The database request failed")
    return render_error(status, body)


def log_database_error(error: DBAPIError | PoolTimeoutError) -> None:
    """Log the error's class. Its message can quote a row, unless the connection failed."""
    cause = error.orig if isinstance(error, DBAPIError) else error
    reason = str(cause) if isinstance(error, OperationalError) else ""
    current_app.logger.error(
        "%s in %s %s", type(cause).__name__, request.endpoint, reason.partition("\n")[0]
    )
