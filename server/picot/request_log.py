"""Logs one line per request, and answers unhandled exceptions."""

import logging
import time
import traceback

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from picot.error_handlers import build_error_response
from picot.errors import ErrorBody, ErrorReason

logger = logging.getLogger(__name__)

INTERNAL_ERROR = ErrorBody(
    reason=ErrorReason.SERVICE_DOWN, message="The server failed to handle the request."
)


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("picot").setLevel(logging.INFO)


class RequestLogMiddleware:
    """Logs the route template instead of the URL, which can hold a share code.

    Unhandled exceptions are answered here, inside the CORS middleware, so that a browser can read the
    response. Their messages are not logged, because PostgreSQL quotes row values in them.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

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
            stack_trace = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Unhandled %s\n%s", type(error).__name__, stack_trace)
            if status_code is None:
                await build_error_response(INTERNAL_ERROR, 500)(scope, receive, send_and_record_status)

        route_path = scope["route"].path if "route" in scope else "(unmatched)"
        duration_ms = (time.perf_counter() - start_time) * 1000
        logger.info("%s %s %s %.0f ms", scope["method"], route_path, status_code, duration_ms)
