import asyncio
from collections.abc import Sequence
from contextlib import suppress


async def wait_for_event(event: asyncio.Event, timeout_seconds: float) -> None:
    """Returns when `event` is set or after `timeout_seconds`."""
    with suppress(TimeoutError):
        async with asyncio.timeout(timeout_seconds):
            await event.wait()


async def cancel_tasks(tasks: Sequence[asyncio.Task[None]]) -> None:
    """Cancels `tasks` and waits for their cleanup."""
    for task in tasks:
        task.cancel()
    await asyncio.gather(*tasks, return_exceptions=True)
