from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from picot.database import Base


class RateLimitRow(Base):
    __tablename__ = "rate_limits"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
