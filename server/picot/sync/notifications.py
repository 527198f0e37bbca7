"""Carries "this user's records changed" between workers with PostgreSQL LISTEN/NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import asyncpg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from picot.concurrency import wait_for_event

logger = logging.getLogger(__name__)

CHANNEL = "picot_changes"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 30


async def publish_change(session: AsyncSession, user_id: UUID) -> None:
    """PostgreSQL delivers the notification when the transaction of `session` commits."""
    await session.execute(select(func.pg_notify(CHANNEL, str(user_id))))


class ChangeListener:
    """Holds one LISTEN connection per worker, and sets the events of the notified user's subscribers."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_user_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_to_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        event = asyncio.Event()
        events = self._events_by_user_id.setdefault(str(user_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[str(user_id)]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnect()
            except Exception as error:
                logger.warning("The LISTEN connection failed: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnect(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            command_timeout=KEEPALIVE_INTERVAL_SECONDS,
            server_settings={"application_name": "picot-listener"},
        )
        try:
            disconnected = asyncio.Event()
            connection.add_termination_listener(lambda _connection: disconnected.set())
            await connection.add_listener(
                CHANNEL, lambda _connection, _pid, _channel, user_id: self._notify_subscribers(str(user_id))
            )
            # Notifications sent while there was no connection are lost, so every subscriber pulls once.
            for user_id in self._events_by_user_id:
                self._notify_subscribers(user_id)
            while not disconnected.is_set():
                await connection.execute("SELECT 1")
                await wait_for_event(disconnected, KEEPALIVE_INTERVAL_SECONDS)
        finally:
            connection.terminate()

    def _notify_subscribers(self, user_id: str) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()
