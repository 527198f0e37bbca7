from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from picot.database import Base, UserForeignKey
from picot.sync.schemas import Entity


class RecordRow(Base):
    """The latest state of one entity. The owner is part of the key, so ids never collide between users."""

    __tablename__ = "records"
    __table_args__ = (
        Index(None, "owner_id", "sequence"),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    owner_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    entity_id: Mapped[UUID] = mapped_column(primary_key=True)
    entity: Mapped[Entity] = mapped_column(Text, primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    sequence: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    # The payload without a pattern's cells.
    attributes: Mapped[dict[str, Any]] = mapped_column(JSONB)
    cells: Mapped[bytes | None]
    # The payload's reference photo or logo, which the purge job retains.
    media_key: Mapped[UUID | None]
    # The length of the payload as JSON, which sizes pull pages.
    byte_count: Mapped[int]


class AcceptedChangeRow(Base):
    """The result of an accepted change, returned again when the change is retried."""

    __tablename__ = "accepted_changes"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    accepted_at: Mapped[datetime] = mapped_column(index=True)
