"""Priority sync: a WebSocket that tells a Premium user's devices when to pull."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, WebSocketException
from pydantic import ValidationError

from picot.auth.sessions import Caller, authenticate_token
from picot.billing.plans import Plan
from picot.concurrency import cancel_tasks, wait_for_event
from picot.context import AppContext
from picot.errors import ErrorReason
from picot.sync.schemas import LiveCredentials

CLOSE_UNAUTHORIZED = 4401
CLOSE_PLAN_LIMIT = 4403
TOKEN_TIMEOUT_SECONDS = 10
REAUTHORIZATION_INTERVAL_SECONDS = 60


async def serve_connection(websocket: WebSocket, context: AppContext) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        token = await receive_token(websocket)
        tasks = [
            asyncio.create_task(send_notifications(websocket, context, token)),
            asyncio.create_task(wait_for_disconnect(websocket)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            await cancel_tasks(tasks)


async def receive_text(websocket: WebSocket) -> str:
    """Unlike `WebSocket.receive_text`, returns an empty string for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            return LiveCredentials.model_validate_json(await receive_text(websocket)).token
    except (TimeoutError, ValidationError) as error:
        raise WebSocketException(CLOSE_UNAUTHORIZED, ErrorReason.UNAUTHORIZED) from error


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)


async def authorize_token(context: AppContext, token: str) -> Caller:
    caller = await authenticate_token(context, token)
    if caller is None:
        raise WebSocketException(CLOSE_UNAUTHORIZED, ErrorReason.UNAUTHORIZED)
    if caller.plan is not Plan.PREMIUM:
        raise WebSocketException(CLOSE_PLAN_LIMIT, ErrorReason.PLAN_LIMIT)
    return caller


async def send_notifications(websocket: WebSocket, context: AppContext, token: str) -> None:
    caller = await authorize_token(context, token)
    with context.change_listener.subscribe_to_user(caller.user_id) as changed:
        await websocket.send_json({"type": "ready"})
        while True:
            await wait_for_event(changed, REAUTHORIZATION_INTERVAL_SECONDS)
            await authorize_token(context, token)
            if changed.is_set():
                changed.clear()
                await websocket.send_json({"type": "changed"})
