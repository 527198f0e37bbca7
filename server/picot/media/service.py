import asyncio
from io import BytesIO
from uuid import UUID

from PIL import Image
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from picot.accounts.service import lock_user
from picot.billing.plans import Plan
from picot.body_limit import MEGABYTE
from picot.context import AppContext
from picot.errors import ApiError, ErrorReason
from picot.media.models import MediaRow
from picot.settings import Settings
from picot.sync.notifications import publish_change


def detect_content_type(content: bytes) -> str:
    """Checks the structure of `content` without decoding its pixels."""
    try:
        with Image.open(BytesIO(content), formats=["PNG", "JPEG"]) as image:
            image.verify()
    # Pillow reports corrupt input with many exception types, SyntaxError and IndexError among them.
    except Exception as error:
        raise ApiError(ErrorReason.UNSUPPORTED_MEDIA, "The body is not a valid PNG or JPEG image.") from error
    return "image/png" if image.format == "PNG" else "image/jpeg"


async def check_quota(
    session: AsyncSession, settings: Settings, owner_id: UUID, key: UUID, byte_count: int
) -> None:
    """A file that is already stored under `key` is not counted, because the upload replaces it."""
    used_bytes = await session.scalar(
        select(func.sum(MediaRow.byte_count)).where(MediaRow.owner_id == owner_id, MediaRow.key != key)
    )
    if (used_bytes or 0) + byte_count > settings.media_megabytes_per_user * MEGABYTE:
        raise ApiError(
            ErrorReason.QUOTA_EXCEEDED,
            f"The upload exceeds the account's media quota of {settings.media_megabytes_per_user} MB.",
        )


async def store_media(
    session: AsyncSession, context: AppContext, owner_id: UUID, key: UUID, content: bytes
) -> None:
    content_type = await asyncio.to_thread(detect_content_type, content)
    values = {"content_type": content_type, "byte_count": len(content), "orphaned_at": None}
    owner = await lock_user(session, owner_id)
    await check_quota(session, context.settings, owner_id, key, len(content))
    result = await session.execute(
        insert(MediaRow)
        .values(owner_id=owner_id, key=key, **values)
        .on_conflict_do_update(index_elements=[MediaRow.owner_id, MediaRow.key], set_=values)
        .returning(MediaRow.file_id)
    )
    await context.storage.write_file(result.scalar_one(), content)
    if owner.effective_plan is Plan.PREMIUM:
        # The other devices have already pulled the record that refers to `key`, and found no file.
        await publish_change(session, owner_id)
    await session.commit()


async def get_media(session: AsyncSession, owner_id: UUID, key: UUID) -> MediaRow:
    media = await session.scalar(select(MediaRow).filter_by(owner_id=owner_id, key=key))
    if media is None:
        raise ApiError(ErrorReason.NOT_FOUND, f"Media {key} does not exist.")
    return media
