"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from picot.clock import get_current_time, get_seconds_until
from picot.errors import ApiError, ErrorReason
from picot.rate_limits.models import RateLimitRow


@dataclass(frozen=True)
class RateLimit:
    key_hash: bytes
    max_attempt_count: int
    window: timedelta


class RateLimitError(ApiError):
    def __init__(self, expires_at: datetime) -> None:
        seconds = get_seconds_until(expires_at)
        super().__init__(
            ErrorReason.TOO_MANY_ATTEMPTS,
            f"Rate limit exceeded. Retry in {seconds} s.",
            retry_after_seconds=seconds,
        )


async def record_attempt(session: AsyncSession, *limits: RateLimit) -> None:
    """Counts one attempt against all `limits` and commits. Raises, uncommitted, if one is exceeded."""
    now = get_current_time()
    is_expired = RateLimitRow.expires_at <= now
    for limit in limits:
        result = await session.execute(
            insert(RateLimitRow)
            .values(key_hash=limit.key_hash, attempt_count=1, expires_at=now + limit.window)
            .on_conflict_do_update(
                index_elements=[RateLimitRow.key_hash],
                set_={
                    "attempt_count": case((is_expired, 1), else_=RateLimitRow.attempt_count + 1),
                    "expires_at": case((is_expired, now + limit.window), else_=RateLimitRow.expires_at),
                },
            )
            .returning(RateLimitRow.attempt_count, RateLimitRow.expires_at)
        )
        attempt_count, expires_at = result.one()
        if attempt_count > limit.max_attempt_count:
            raise RateLimitError(expires_at)
    await session.commit()


async def revert_attempt(session: AsyncSession, *limits: RateLimit) -> None:
    """Subtracts the attempt that `record_attempt` counted, and commits."""
    for limit in limits:
        await session.execute(
            update(RateLimitRow)
            .where(RateLimitRow.key_hash == limit.key_hash, RateLimitRow.attempt_count > 0)
            .values(attempt_count=RateLimitRow.attempt_count - 1)
        )
    await session.commit()


@asynccontextmanager
async def limit_failures(session: AsyncSession, *limits: RateLimit) -> AsyncIterator[None]:
    """Counts the block only if it raises. It counts first, so parallel guesses cannot exceed a limit."""
    await record_attempt(session, *limits)
    yield
    await revert_attempt(session, *limits)


async def check_limit(session: AsyncSession, limit: RateLimit) -> None:
    """Raises if `limit` is exhausted, without counting an attempt."""
    expires_at = await session.scalar(
        select(RateLimitRow.expires_at).where(
            RateLimitRow.key_hash == limit.key_hash,
            RateLimitRow.attempt_count >= limit.max_attempt_count,
            RateLimitRow.expires_at > get_current_time(),
        )
    )
    if expires_at is not None:
        raise RateLimitError(expires_at)
