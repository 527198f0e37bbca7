"""The interface that a store's billing implements."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from picot.billing.plans import Plan
from picot.errors import ApiError, ErrorReason


@dataclass(frozen=True)
class Subscription:
    plan: Plan
    expires_at: datetime


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str, user_id: UUID) -> Subscription:
        """Raises an `ApiError` unless `receipt` proves a purchase by `user_id`."""


class UnavailableReceiptVerifier:
    """The verifier of a deployment that has no store billing."""

    async def verify_receipt(self, receipt: str, user_id: UUID) -> Subscription:
        raise ApiError(ErrorReason.PURCHASES_UNAVAILABLE, "This server has no store billing.")
