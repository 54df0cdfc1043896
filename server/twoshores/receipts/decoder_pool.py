"""Running conversions off the event loop, a few at a time."""

from http import HTTPStatus
from threading import BoundedSemaphore
from typing import IO

from gevent import get_hub, monkey
from gevent.util import wrap_errors

from twoshores.errors import ApiError, ErrorCode
from twoshores.receipts.images import ReceiptFiles, convert_photo

# The limit bounds the memory of a process. A queued upload waits in a temporary file.
MAX_CONCURRENT_CONVERSIONS = 2
QUEUE_TIMEOUT_SECONDS = 10

conversion_semaphore = BoundedSemaphore(MAX_CONCURRENT_CONVERSIONS)


def run_conversion(file: IO[bytes]) -> ReceiptFiles:
    if not conversion_semaphore.acquire(timeout=QUEUE_TIMEOUT_SECONDS):
        message = f"No image decoder became available in {QUEUE_TIMEOUT_SECONDS} seconds"
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.UNAVAILABLE, message)
    try:
        return convert_in_native_thread(file)
    finally:
        conversion_semaphore.release()


def convert_in_native_thread(file: IO[bytes]) -> ReceiptFiles:
    # Without gevent, the request already has a native thread of its own.
    if not monkey.is_module_patched("threading"):
        return convert_photo(file)
    # The pool logs a traceback for each exception, so a refusal is returned as a value.
    result: ReceiptFiles | ApiError = get_hub().threadpool.apply(
        wrap_errors(ApiError, convert_photo), (file,)
    )
    if isinstance(result, ApiError):
        raise result
    return result
