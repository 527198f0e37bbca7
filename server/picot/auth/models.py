from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from picot.clock import get_current_time
from picot.database import Base


class SignInMethod(StrEnum):
    CODE = auto()
    PASSWORD = auto()


class AuthSessionRow(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Null once the account is deleted. Until it expires, the row tells its device to erase its data.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    method: Mapped[SignInMethod]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]


class SignInCodeRow(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    failure_count: Mapped[int]
    created_at: Mapped[datetime]
