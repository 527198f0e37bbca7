"""SQLAlchemy engine and declarative base."""

import enum
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10

UserForeignKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32),
    }


def create_engine(database_url: str, pool_size: int = 1) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # asyncpg parses the URL itself, because SQLAlchemy does not translate libpq options such as sslmode.
        connect_args={"dsn": database_url, "timeout": CONNECT_TIMEOUT_SECONDS},
        # Bound parameters include e-mail addresses and share codes, which must not reach a logged exception.
        hide_parameters=True,
    )


@asynccontextmanager
async def open_standalone_session(database_url: str) -> AsyncIterator[AsyncSession]:
    """Yields a session on its own engine, for a command-line task. It commits if the block succeeds."""
    engine = create_engine(database_url)
    try:
        async with AsyncSession(engine) as session, session.begin():
            yield session
    finally:
        await engine.dispose()
