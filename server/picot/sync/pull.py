"""Pages through a user's records in sequence order."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate
from typing import Self
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from picot.accounts.service import lock_user
from picot.auth.sessions import Caller
from picot.context import AppContext
from picot.sync.models import RecordRow
from picot.sync.records import serialize_record
from picot.sync.schemas import PullPage

CURSOR_PATTERN = r"^([0-9]{1,18}(-[0-9]{1,18})?)?$"
MAX_PAGE_BYTES = 1_000_000
MAX_PAGE_RECORD_COUNT = 500
# An upper bound on the JSON around one payload.
RECORD_ENVELOPE_BYTES = 256


@dataclass(frozen=True)
class Cursor:
    # The last sequence number that the device has received.
    sequence: int
    # The user's sequence number when the device's full pull began. The device needs no deletion up to it,
    # which keeps the later pages of a full pull valid while `sequence` is still older than the purge.
    full_pull_sequence: int = 0

    @classmethod
    def parse(cls, text: str) -> Self:
        sequence, _, full_pull_sequence = text.partition("-")
        return cls(int(sequence or 0), int(full_pull_sequence or 0))

    @property
    def known_sequence(self) -> int:
        return max(self.sequence, self.full_pull_sequence)

    def __str__(self) -> str:
        if self.full_pull_sequence > self.sequence:
            return f"{self.sequence}-{self.full_pull_sequence}"
        return str(self.sequence)


def count_page_records(byte_counts: Sequence[int]) -> int:
    """Returns how many records fit in a page, and at least 1, so that an oversized record is sent alone."""
    totals = accumulate(
        byte_count + RECORD_ENVELOPE_BYTES for byte_count in byte_counts[:MAX_PAGE_RECORD_COUNT]
    )
    return max(1, sum(total <= MAX_PAGE_BYTES for total in totals))


async def pull_page(context: AppContext, caller: Caller, cursor: Cursor) -> PullPage:
    # Most pulls find nothing new, which the authentication query has already established.
    if cursor.sequence > 0 and cursor == Cursor(caller.sync_sequence):
        return PullPage(
            records=[], cursor=str(cursor), has_more=False, is_full_pull=False, is_rolled_back=False
        )
    async with context.create_session() as session:
        return await load_page(session, caller.user_id, cursor)


async def load_page(session: AsyncSession, user_id: UUID, cursor: Cursor) -> PullPage:
    # The lock keeps a push or a purge from committing between the queries below.
    user = await lock_user(session, user_id)
    is_rolled_back = cursor.known_sequence > user.sync_sequence
    is_full_pull = cursor.sequence == 0 or cursor.known_sequence < user.purged_sequence or is_rolled_back
    if is_full_pull:
        cursor = Cursor(0, user.sync_sequence)

    newer_records = (
        select(RecordRow)
        .where(RecordRow.owner_id == user_id, RecordRow.sequence > cursor.sequence)
        .order_by(RecordRow.sequence)
    )
    size_query = newer_records.with_only_columns(RecordRow.byte_count).limit(MAX_PAGE_RECORD_COUNT + 1)
    byte_counts = (await session.scalars(size_query)).all()
    records = (await session.scalars(newer_records.limit(count_page_records(byte_counts)))).all()
    await session.commit()

    has_more = len(records) < len(byte_counts)
    next_sequence = records[-1].sequence if has_more else user.sync_sequence
    return PullPage(
        records=[serialize_record(record) for record in records],
        cursor=str(Cursor(next_sequence, cursor.full_pull_sequence)),
        has_more=has_more,
        is_full_pull=is_full_pull,
        is_rolled_back=is_rolled_back,
    )
