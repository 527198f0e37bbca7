from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from picot.auth.dependencies import CurrentCaller
from picot.context import DatabaseSession
from picot.library import service
from picot.library.schemas import LibraryEntry, LibraryEntryRequest
from picot.rate_limits.policy import RateLimits

router = APIRouter(tags=["library"])

ShareId = Annotated[UUID, Path(alias="shareId")]


@router.get("/library")
async def list_library(caller: CurrentCaller, session: DatabaseSession) -> list[LibraryEntry]:
    """Returns the active shares that the user saved or was invited to, newest first, without content."""
    return await service.list_entries(session, caller)


@router.put("/library/{shareId}", status_code=204)
async def add_library_entry(
    share_id: ShareId,
    body: LibraryEntryRequest,
    caller: CurrentCaller,
    session: DatabaseSession,
    rate_limits: RateLimits,
) -> None:
    """Idempotent. Adding the user's own share has no effect."""
    await service.add_entry(session, rate_limits, caller, share_id, body.code)


@router.delete("/library/{shareId}", status_code=204)
async def remove_library_entry(share_id: ShareId, caller: CurrentCaller, session: DatabaseSession) -> None:
    """Removes a saved share or an invite. Idempotent."""
    await service.remove_entry(session, caller, share_id)
