"""Logging that keeps device ids, reply tokens and contact details out of every record."""

import logging
import time
import traceback
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.exc import OperationalError
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from raumfolio_server.errors import build_error_response

logger = logging.getLogger("raumfolio_server")


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logger.setLevel(logging.INFO)
    # A raw path can contain a reply token. Uvicorn prints it in the access log, and in the
    # error log for a WebSocket handshake.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(lambda record: "WebSocket" not in str(record.msg))


def format_redacted_error(error: BaseException) -> str:
    """Return the type and stack of error. Database and SMTP messages can quote user data."""
    return f"{type(error).__name__}\n{''.join(traceback.format_tb(error.__traceback__))}"


@contextmanager
def log_job_error(job_name: str) -> Iterator[None]:
    """Log and suppress the error of a periodic job. Celery would log its message."""
    try:
        yield
    except Exception as error:
        logger.error("Job %s failed: %s", job_name, format_redacted_error(error))


class RequestLogMiddleware:
    """Logs each request by its route template, and turns an unhandled error into a 5xx."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            logger.error("Unhandled %s", format_redacted_error(error))
            if status_code is None:
                response = (
                    build_error_response(503, "The database is unavailable.")
                    if isinstance(error, OperationalError)
                    else build_error_response(500, "Internal server error.")
                )
                await response(scope, receive, send_and_record_status)

        route_path = scope["route"].path if "route" in scope else "-"
        duration_ms = (time.perf_counter() - start_time) * 1000
        logger.info("%s %s %s %.0f ms", scope["method"], route_path, status_code, duration_ms)
