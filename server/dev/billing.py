from contextlib import suppress
from datetime import UTC, datetime
from uuid import UUID

from picot.billing.plans import Plan
from picot.billing.verifier import Subscription
from picot.errors import ApiError, ErrorReason


class FakeReceiptVerifier:
    """Accepts the receipts of the app's FakeBilling."""

    async def verify_receipt(self, receipt: str, user_id: UUID) -> Subscription:
        with suppress(ValueError, OverflowError):
            prefix, plan, expiry = receipt.split(":", maxsplit=2)
            if prefix == "fake":
                return Subscription(Plan(plan), datetime.fromisoformat(expiry).astimezone(UTC))
        raise ApiError(
            ErrorReason.INVALID_RECEIPT,
            "receipt: must have the form fake:<plan>:<ISO expiry>",
            field="receipt",
        )
