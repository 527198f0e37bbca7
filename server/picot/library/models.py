from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from picot.clock import get_current_time
from picot.database import Base, UserForeignKey


class LibraryEntryRow(Base):
    __tablename__ = "library_entries"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    share_id: Mapped[UUID] = mapped_column(
        ForeignKey("shares.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    added_at: Mapped[datetime] = mapped_column(default=get_current_time)
