from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from picot.billing.plans import Plan, get_effective_plan
from picot.clock import get_current_time
from picot.database import Base


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    plan_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The sequence number of the user's latest change. It is incremented only under this row's lock.
    sync_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    # The highest sequence number among the user's purged records.
    purged_sequence: Mapped[int] = mapped_column(BigInteger, default=0)

    @property
    def effective_plan(self) -> Plan:
        return get_effective_plan(self.plan, self.plan_expires_at)
