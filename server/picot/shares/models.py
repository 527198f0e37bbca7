from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from picot.clock import get_current_time
from picot.database import Base, UserForeignKey
from picot.shares.schemas import ShareKind


class ShareRow(Base):
    """A revoked share keeps its row, so that nobody can register its code and take over the old link."""

    __tablename__ = "shares"
    __table_args__ = (Index(None, "owner_id", "pattern_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UserForeignKey]
    pattern_id: Mapped[UUID]
    kind: Mapped[ShareKind]
    code: Mapped[str] = mapped_column(unique=True)
    recipient_email: Mapped[str | None] = mapped_column(index=True)
    # True once the recipient has removed the invite from their library.
    is_invite_dismissed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]
