"""The recipient's side of a share: opening it by its code."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from picot.auth.sessions import Caller
from picot.errors import ApiError, ErrorReason
from picot.rate_limits.policy import RateLimitPolicy
from picot.rate_limits.service import check_limit, record_attempt
from picot.shares.models import ShareRow
from picot.shares.queries import SELECT_ACTIVE_SHARES, select_library, summarize_share
from picot.shares.schemas import SharedPattern
from picot.sync.payloads import PatternPayload
from picot.sync.records import decode_payload


class ShareUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorReason.SHARE_UNAVAILABLE, "This share is no longer available.")


async def is_known_code(session: AsyncSession, caller: Caller, code: str) -> bool:
    """True if `caller` owns the share or has it in the library, even if it was revoked."""
    is_in_library = ShareRow.id.in_(select(select_library(caller).c.share_id))
    is_known = exists().where(ShareRow.code == code, is_in_library | (ShareRow.owner_id == caller.user_id))
    return bool(await session.scalar(select(is_known)))


async def load_shared_pattern(
    session: AsyncSession, rate_limits: RateLimitPolicy, caller: Caller | None, code: str
) -> SharedPattern:
    """Only failed look-ups count toward the rate limit, and codes that `caller` already knows are exempt.

    An exhausted limit refuses valid codes too. Otherwise it would not slow down guessing.
    """
    row = (await session.execute(SELECT_ACTIVE_SHARES.where(ShareRow.code == code))).one_or_none()
    if caller is None or not await is_known_code(session, caller, code):
        limit = rate_limits.get_share_lookup_limit()
        if row is None:
            await record_attempt(session, limit)
        else:
            await check_limit(session, limit)
    if row is None:
        raise ShareUnavailableError

    share, owner, pattern = row
    return SharedPattern(
        **summarize_share(share, owner, pattern, caller).model_dump(),
        is_owner=caller is not None and caller.user_id == owner.id,
        pattern=PatternPayload.model_validate({**decode_payload(pattern), "referenceImageKey": None}),
    )
