"""Refuses an oversized request body before it is buffered."""

from fastapi import HTTPException
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
MAX_REQUEST_BYTES = 10 * MEGABYTE


def limit_body_size(scope: Scope, receive: Receive, max_bytes: int) -> Receive:
    """Wraps `receive` to raise a 413 once the declared or the received length exceeds `max_bytes`."""
    received_bytes = 0

    def check_length(byte_count: int) -> None:
        if byte_count > max_bytes:
            # FastAPI converts any other exception type raised during body parsing to a 400.
            raise HTTPException(413, f"The request body exceeds {max_bytes // MEGABYTE} MB.")

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        check_length(int(Headers(scope=scope).get("content-length", 0)))
        message = await receive()
        received_bytes += len(message.get("body", b""))
        check_length(received_bytes)
        return message

    return receive_within_limit


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = limit_body_size(scope, receive, MAX_REQUEST_BYTES)
        await self.app(scope, receive, send)
