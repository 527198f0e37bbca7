from typing import Annotated

from fastapi import APIRouter, Query, Response, WebSocket

from picot.auth.dependencies import CurrentCaller
from picot.context import Context, DatabaseSession
from picot.errors import STATUS_BY_REASON, ErrorBody
from picot.sync.live import serve_connection
from picot.sync.pull import CURSOR_PATTERN, Cursor, pull_page
from picot.sync.push import apply_changes
from picot.sync.schemas import PullPage, PushRequest, PushResult

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def pull_changes(
    caller: CurrentCaller,
    context: Context,
    since: Annotated[str, Query(pattern=CURSOR_PATTERN, description="The last page's `cursor`.")] = "0",
) -> PullPage:
    """Returns the records changed after `since`, deleted ones included: at most 1 MB, or one record."""
    return await pull_page(context, caller, Cursor.parse(since))


@router.post(
    "/sync/push",
    responses={
        403: {"model": PushResult, "description": "A change exceeds a plan limit."},
        409: {"model": PushResult, "description": "A change has a version conflict."},
        422: {
            "model": PushResult | ErrorBody,
            "description": "A change is malformed, or (ErrorBody) the body has no `changes` array.",
        },
    },
)
async def push_changes(
    body: PushRequest, caller: CurrentCaller, session: DatabaseSession, response: Response
) -> PushResult:
    """Validates and applies the changes one by one, and stops at the first refusal."""
    result = await apply_changes(session, caller.user_id, body.changes)
    if result.refusal is not None:
        response.status_code = STATUS_BY_REASON[result.refusal.reason]
    return result


@router.websocket("/sync/live")
async def stream_notifications(websocket: WebSocket, context: Context) -> None:
    """The client sends `{"token": ...}`, then pulls on each `{"type": "ready" | "changed"}` message.

    Close codes: 4401 for an invalid token or ended session, 4403 for a plan other than Premium.
    """
    await serve_connection(websocket, context)
