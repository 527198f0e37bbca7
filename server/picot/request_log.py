"""Logs one line per request."""

import logging
import time
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)


def configure_logging(level: int) -> None:
    """A successful request is logged at INFO, and any other at WARNING."""
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("picot").setLevel(level)


class RequestLogMiddleware:
    """Logs the route template instead of the URL, which can hold a share code."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_message(message: Message) -> None:
            if message["type"] == "http.response.start":
                status_code = message["status"]
                level = logging.INFO if status_code < HTTPStatus.BAD_REQUEST else logging.WARNING
                route_path = scope["route"].path if "route" in scope else "(unmatched)"
                duration_ms = (time.perf_counter() - start_time) * 1000
                logger.log(level, "%s %s %s %.0f ms", scope["method"], route_path, status_code, duration_ms)
            await send(message)

        await self.app(scope, receive, send_message)
