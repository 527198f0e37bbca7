"""The WebSockets connect to a second app instance, so each notification crosses PostgreSQL."""

import asyncio
import socket
from uuid import uuid4

import pytest
import uvicorn
from aiohttp import ClientSession, ClientWSTimeout
from sqlalchemy import text

from dev.billing import FakeReceiptVerifier
from dev.processes import LOOPBACK_HOST
from picot.app import create_app

TIMEOUT_SECONDS = 30


@pytest.fixture
def second_app(settings, mailer):
    return create_app(settings, mailer, FakeReceiptVerifier())


@pytest.fixture
def change_listener(second_app):
    return second_app.state.context.change_listener


@pytest.fixture
async def websocket(app, second_app, change_listener):
    server = uvicorn.Server(uvicorn.Config(second_app, log_config=None))
    with (
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
        change_listener.subscribe_to_user(uuid4()) as connected,
    ):
        server_task = asyncio.create_task(server.serve([listener]))
        # The listener notifies every subscriber once it has connected.
        await asyncio.wait_for(connected.wait(), TIMEOUT_SECONDS)
        url = f"ws://{LOOPBACK_HOST}:{listener.getsockname()[1]}/sync/live"
        async with (
            ClientSession() as http,
            http.ws_connect(url, timeout=ClientWSTimeout(ws_receive=TIMEOUT_SECONDS)) as websocket,
        ):
            yield websocket
        server.should_exit = True
        await server_task


@pytest.fixture
async def premium_websocket(user, set_plan, websocket):
    await set_plan(user, "premium")
    await websocket.send_json({"token": user.token})
    assert await websocket.receive_json() == {"type": "ready"}
    return websocket


@pytest.fixture
def zero_token_timeout(monkeypatch):
    monkeypatch.setattr("picot.sync.live.TOKEN_TIMEOUT_SECONDS", 0)


async def receive_close_code(websocket):
    await websocket.receive()
    return websocket.close_code


async def test_push_on_another_worker_is_announced(user, premium_websocket):
    await user.create_pattern()

    assert await premium_websocket.receive_json() == {"type": "changed"}


async def test_upload_is_announced(user, premium_websocket):
    await user.create_media()

    assert await premium_websocket.receive_json() == {"type": "changed"}


async def test_push_is_not_announced_to_other_users(user, other_user, premium_websocket, change_listener):
    with change_listener.subscribe_to_user(other_user.user_id) as other_user_event:
        await user.create_pattern()
        await premium_websocket.receive_json()

        assert not other_user_event.is_set()


async def test_plan_below_premium_is_refused(pro_user, websocket):
    await websocket.send_json({"token": pro_user.token})

    assert await receive_close_code(websocket) == 4403


@pytest.mark.parametrize("message", ['{"token": "invalid"}', '{"token": "é"}', "{}", "not JSON"])
async def test_first_message_needs_a_valid_token(websocket, message):
    await websocket.send_str(message)

    assert await receive_close_code(websocket) == 4401


async def test_binary_first_message_is_refused(websocket):
    await websocket.send_bytes(b"\xff")

    assert await receive_close_code(websocket) == 4401


async def test_connection_without_a_token_times_out(zero_token_timeout, websocket):
    assert await receive_close_code(websocket) == 4401


async def test_ended_session_is_closed_instead_of_notified(user, sign_in, premium_websocket):
    second_device = await sign_in()
    await user.post("/auth/signout")

    await second_device.create_pattern()

    assert await receive_close_code(premium_websocket) == 4401


async def test_lost_listen_connection_is_restored_and_triggers_a_pull(premium_websocket, execute_sql):
    await execute_sql(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = 'picot-listener'"
        )
    )

    assert await premium_websocket.receive_json() == {"type": "changed"}
