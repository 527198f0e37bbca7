import asyncio
import os
from contextlib import suppress
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os


class FileStorage:
    """Stores files under server-generated ids. Callers serialize access to one id with its row lock."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, file_id: UUID) -> Path:
        return self._directory / file_id.hex[:2] / file_id.hex

    async def write_file(self, file_id: UUID, content: bytes) -> None:
        """Replaces the file atomically, so a reader never sees partial `content`."""
        path = self.get_path(file_id)
        temporary_path = path.with_suffix(".tmp")
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, path)

    async def delete_file(self, file_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self.get_path(file_id))
