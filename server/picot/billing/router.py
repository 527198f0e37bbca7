from fastapi import APIRouter

from picot.accounts.schemas import User
from picot.accounts.service import lock_user, serialize_user
from picot.auth.dependencies import CurrentCaller
from picot.billing.plans import Plan, get_effective_plan
from picot.billing.schemas import ReceiptSubmission
from picot.context import Context, DatabaseSession

router = APIRouter(tags=["billing"])


@router.post("/billing/receipts")
async def submit_receipt(
    body: ReceiptSubmission, caller: CurrentCaller, session: DatabaseSession, context: Context
) -> User:
    """Sets the plan that the receipt proves. An expired receipt leaves the current plan unchanged."""
    subscription = await context.receipt_verifier.verify_receipt(body.receipt, caller.user_id)
    user = await lock_user(session, caller.user_id)
    if get_effective_plan(subscription.plan, subscription.expires_at) is not Plan.FREE:
        user.plan = subscription.plan
        user.plan_expires_at = subscription.expires_at
    await session.commit()
    return serialize_user(user)
