import asyncio
from io import BytesIO
from uuid import UUID

from PIL import Image
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from picot.accounts.service import lock_user
from picot.errors import ApiError, ErrorReason
from picot.media.models import MediaRow
from picot.media.storage import FileStorage


def detect_content_type(content: bytes) -> str:
    """Checks the structure of `content` without decoding its pixels."""
    try:
        with Image.open(BytesIO(content), formats=["PNG", "JPEG"]) as image:
            image.verify()
    # Pillow reports corrupt input with many exception types, SyntaxError and IndexError among them.
    except Exception as error:
        raise ApiError(ErrorReason.UNSUPPORTED_MEDIA, "The body is not a valid PNG or JPEG image.") from error
    return "image/png" if image.format == "PNG" else "image/jpeg"


async def store_media(
    session: AsyncSession, storage: FileStorage, owner_id: UUID, key: UUID, content: bytes
) -> None:
    values = {"content_type": await asyncio.to_thread(detect_content_type, content), "orphaned_at": None}
    await lock_user(session, owner_id)
    result = await session.execute(
        insert(MediaRow)
        .values(owner_id=owner_id, key=key, **values)
        .on_conflict_do_update(index_elements=[MediaRow.owner_id, MediaRow.key], set_=values)
        .returning(MediaRow.file_id)
    )
    await storage.write_file(result.scalar_one(), content)
    await session.commit()


async def get_media(session: AsyncSession, owner_id: UUID, key: UUID) -> MediaRow:
    media = await session.scalar(select(MediaRow).filter_by(owner_id=owner_id, key=key))
    if media is None:
        raise ApiError(ErrorReason.NOT_FOUND, f"Media {key} does not exist.")
    return media
