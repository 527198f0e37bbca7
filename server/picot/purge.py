"""The periodic job that deletes data past its retention."""

import asyncio
import logging
from datetime import datetime, timedelta

from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from picot.accounts.models import UserRow
from picot.auth.codes import CODE_LIFETIME
from picot.auth.models import AuthSessionRow, SignInCodeRow
from picot.clock import get_current_time
from picot.context import AppContext
from picot.media.models import MediaRow
from picot.media.storage import FileStorage
from picot.rate_limits.models import RateLimitRow
from picot.sync.models import AcceptedChangeRow, RecordRow

logger = logging.getLogger(__name__)

PURGE_INTERVAL = timedelta(hours=1)
DELETION_RETENTION = timedelta(days=30)
# A device can retry a change whose response it lost this much later without conflicting with itself.
ACCEPTED_CHANGE_RETENTION = timedelta(days=365)
ADVISORY_LOCK_KEY = int.from_bytes(b"pico")


async def purge_periodically(context: AppContext) -> None:
    while True:
        try:
            await run_purge(context, get_current_time())
        except Exception:
            logger.exception("The purge job failed")
        await asyncio.sleep(PURGE_INTERVAL.total_seconds())


async def run_purge(context: AppContext, now: datetime) -> None:
    """Does nothing while another worker holds the advisory lock."""
    # The lock has its own transaction, because the steps commit separately to keep row locks short.
    async with context.engine.begin() as lock_connection, context.create_session() as session:
        if await lock_connection.scalar(select(func.pg_try_advisory_xact_lock(ADVISORY_LOCK_KEY))):
            await purge_deleted_records(session, now)
            await purge_media(session, context.storage, now)
            await purge_expired_rows(session, now)


async def purge_deleted_records(session: AsyncSession, now: datetime) -> None:
    is_expired = RecordRow.deleted_at <= now - DELETION_RETENTION
    for owner_id in (await session.scalars(select(RecordRow.owner_id).where(is_expired).distinct())).all():
        owner = await session.get(UserRow, owner_id, with_for_update=True)
        if owner is not None:
            sequences = await session.scalars(
                delete(RecordRow)
                .where(RecordRow.owner_id == owner_id, is_expired)
                .returning(RecordRow.sequence)
            )
            owner.purged_sequence = max([owner.purged_sequence, *sequences])
        await session.commit()


async def purge_media(session: AsyncSession, storage: FileStorage, now: datetime) -> None:
    """Deletes the media of deleted accounts, and media that has been unreferenced for `DELETION_RETENTION`.

    The delay covers an upload whose pattern is not pushed yet, and a removed photo that an undo brings back.
    """
    is_referenced = exists().where(
        RecordRow.owner_id == MediaRow.owner_id, RecordRow.media_key == MediaRow.key
    )
    is_marked = MediaRow.orphaned_at.is_not(None)
    await session.execute(update(MediaRow).where(is_marked, is_referenced).values(orphaned_at=None))
    await session.execute(update(MediaRow).where(~is_marked, ~is_referenced).values(orphaned_at=now))
    file_ids = await session.scalars(
        delete(MediaRow)
        .where(MediaRow.owner_id.is_(None) | (MediaRow.orphaned_at <= now - DELETION_RETENTION))
        .returning(MediaRow.file_id)
    )
    # The commit comes last, so that the next run finds the files that an interrupted run left.
    for file_id in file_ids:
        await storage.delete_file(file_id)
    await session.commit()


async def purge_expired_rows(session: AsyncSession, now: datetime) -> None:
    for statement in (
        delete(SignInCodeRow).where(SignInCodeRow.created_at <= now - CODE_LIFETIME),
        delete(AuthSessionRow).where(AuthSessionRow.expires_at <= now),
        delete(RateLimitRow).where(RateLimitRow.expires_at <= now),
        delete(AcceptedChangeRow).where(AcceptedChangeRow.accepted_at <= now - ACCEPTED_CHANGE_RETENTION),
    ):
        await session.execute(statement)
        await session.commit()
