"""Answers an unhandled exception with the shared error body."""

import logging
import traceback

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from picot.error_handlers import build_error_response
from picot.errors import ErrorBody, ErrorReason

logger = logging.getLogger(__name__)

INTERNAL_ERROR = ErrorBody(
    reason=ErrorReason.SERVICE_DOWN, message="The server failed to handle the request."
)


class UnhandledErrorMiddleware:
    """Unlike an exception handler, it runs inside the CORS middleware, so a browser can read its response."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        has_response_started = False

        async def send_message(message: Message) -> None:
            nonlocal has_response_started
            has_response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_message)
        except Exception as error:
            # The message is not logged, because PostgreSQL quotes row values in it.
            stack_trace = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Unhandled %s\n%s", type(error).__name__, stack_trace)
            if not has_response_started:
                await build_error_response(INTERNAL_ERROR, 500)(scope, receive, send)
