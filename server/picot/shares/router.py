from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from picot.auth.dependencies import CurrentCaller, OptionalCaller
from picot.context import Context, DatabaseSession
from picot.rate_limits.policy import RateLimits
from picot.schemas import normalize_code
from picot.shares import service
from picot.shares.lookup import load_shared_pattern
from picot.shares.schemas import Share, SharedPattern, ShareRequest

router = APIRouter(tags=["shares"])


@router.post("/shares", status_code=201)
async def create_share(
    body: ShareRequest,
    caller: CurrentCaller,
    session: DatabaseSession,
    context: Context,
    rate_limits: RateLimits,
) -> Share:
    """Shares a pushed pattern. A retry returns the same share. An invite whose mail fails is not kept."""
    return await service.create_share(session, context, rate_limits, caller, body)


@router.get("/shares")
async def list_shares(caller: CurrentCaller, session: DatabaseSession, context: Context) -> list[Share]:
    """Returns the user's active shares, newest first."""
    return await service.list_shares(session, context.settings, caller.user_id)


@router.delete("/shares/{id}", status_code=204)
async def revoke_share(
    share_id: Annotated[UUID, Path(alias="id")], caller: CurrentCaller, session: DatabaseSession
) -> None:
    await service.revoke_share(session, caller.user_id, share_id)


@router.get("/shares/code/{code}")
async def get_shared_pattern(
    code: str, caller: OptionalCaller, session: DatabaseSession, rate_limits: RateLimits
) -> SharedPattern:
    """Needs no token, and treats an invalid one as signed out. Case, spaces and hyphens are ignored."""
    return await load_shared_pattern(session, rate_limits, caller, normalize_code(code))
