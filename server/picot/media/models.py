from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from picot.database import Base


class MediaRow(Base):
    __tablename__ = "media"
    __table_args__ = (UniqueConstraint("owner_id", "key"),)

    file_id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null after account deletion, until the purge job deletes the file.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    key: Mapped[UUID]
    content_type: Mapped[str]
    byte_count: Mapped[int] = mapped_column(server_default="0")
    # When the purge job first found that no record refers to `key`.
    orphaned_at: Mapped[datetime | None]
