from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from picot.auth.sessions import Caller
from picot.library.models import LibraryEntryRow
from picot.library.schemas import LibraryEntry
from picot.rate_limits.policy import RateLimitPolicy
from picot.shares.lookup import ShareUnavailableError, load_shared_pattern
from picot.shares.models import ShareRow
from picot.shares.queries import SELECT_ACTIVE_SHARE_SUMMARIES, select_library, summarize_share


async def list_entries(session: AsyncSession, caller: Caller) -> list[LibraryEntry]:
    library = select_library(caller)
    rows = await session.execute(
        SELECT_ACTIVE_SHARE_SUMMARIES.join(library, library.c.share_id == ShareRow.id)
        .add_columns(library.c.added_at)
        .order_by(library.c.added_at.desc())
    )
    return [
        LibraryEntry(
            **summarize_share(share, owner, pattern, caller).model_dump(),
            pattern_name=pattern_name,
            added_at=added_at,
        )
        for share, owner, pattern, pattern_name, added_at in rows
    ]


async def add_entry(
    session: AsyncSession, rate_limits: RateLimitPolicy, caller: Caller, share_id: UUID, code: str
) -> None:
    shared_pattern = await load_shared_pattern(session, rate_limits, caller, code)
    if shared_pattern.share_id != share_id:
        raise ShareUnavailableError
    if shared_pattern.is_owner:
        return
    try:
        await session.execute(
            insert(LibraryEntryRow).values(user_id=caller.user_id, share_id=share_id).on_conflict_do_nothing()
        )
    except IntegrityError as error:
        # One of the two accounts was deleted after the look-up.
        raise ShareUnavailableError from error
    await session.commit()


async def remove_entry(session: AsyncSession, caller: Caller, share_id: UUID) -> None:
    await session.execute(
        update(ShareRow).filter_by(id=share_id, recipient_email=caller.email).values(is_invite_dismissed=True)
    )
    await session.execute(delete(LibraryEntryRow).filter_by(user_id=caller.user_id, share_id=share_id))
    await session.commit()
