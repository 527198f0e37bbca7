from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from picot.auth.dependencies import CurrentCaller
from picot.body_limit import MAX_REQUEST_BYTES, MEGABYTE, limit_body_size
from picot.context import Context, DatabaseSession
from picot.media.service import get_media, store_media
from picot.rate_limits.policy import RateLimits
from picot.rate_limits.service import record_attempt

router = APIRouter(tags=["media"])

MAX_BYTES_BY_PURPOSE = {"reference": MAX_REQUEST_BYTES, "logo": 2 * MEGABYTE}
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}
IMAGE_CONTENT = {"image/jpeg": BINARY_CONTENT, "image/png": BINARY_CONTENT}


@router.put(
    "/media/{key}",
    status_code=204,
    openapi_extra={"requestBody": {"required": True, "content": IMAGE_CONTENT}},
)
async def upload_media(
    key: UUID,
    purpose: Literal["reference", "logo"],
    request: Request,
    caller: CurrentCaller,
    session: DatabaseSession,
    context: Context,
    rate_limits: RateLimits,
) -> None:
    """Stores the raw body: a PNG or JPEG of at most 10 MB, or 2 MB for a logo. Idempotent."""
    receive = limit_body_size(request.scope, request.receive, MAX_BYTES_BY_PURPOSE[purpose])
    content = await Request(request.scope, receive).body()
    await record_attempt(session, rate_limits.get_upload_limit(caller.user_id))
    await store_media(session, context, caller.user_id, key, content)


@router.get("/media/{key}", response_class=FileResponse, responses={200: {"content": IMAGE_CONTENT}})
async def download_media(
    key: UUID, caller: CurrentCaller, session: DatabaseSession, context: Context
) -> FileResponse:
    media = await get_media(session, caller.user_id, key)
    return FileResponse(
        context.storage.get_path(media.file_id),
        media_type=media.content_type,
        headers={"X-Content-Type-Options": "nosniff"},
    )
