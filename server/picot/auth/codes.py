"""Single-use sign-in codes, sent by e-mail."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from picot.auth.models import SignInCodeRow
from picot.clock import get_current_time, get_seconds_until
from picot.context import AppContext
from picot.errors import ApiError, ErrorReason
from picot.hashing import compute_keyed_hash
from picot.mail import MailDeliveryError, MailMessage
from picot.rate_limits.policy import RateLimitPolicy
from picot.rate_limits.service import record_attempt, revert_attempt
from picot.settings import Settings

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=30)
MAX_FAILURE_COUNT = 5


def hash_code(settings: Settings, email: str, code: str) -> bytes:
    return compute_keyed_hash(settings.secret_key, "sign-in-code", email, code)


def build_code_message(email: str, code: str) -> MailMessage:
    return MailMessage(
        to=email,
        subject="Your Picot sign-in code",
        text=(
            f"Your Picot sign-in code is {code}\n\n"
            f"It works once, for the next {CODE_LIFETIME.seconds // 60} minutes.\n"
            "If you didn't ask for it, you can ignore this message.\n"
        ),
    )


async def send_code(
    session: AsyncSession, context: AppContext, rate_limits: RateLimitPolicy, email: str
) -> int:
    """Returns the seconds until a resend. Within `RESEND_INTERVAL` of a usable code, nothing is sent."""
    previous_code = await session.get(SignInCodeRow, email)
    if previous_code is not None and previous_code.failure_count < MAX_FAILURE_COUNT:
        remaining_seconds = get_seconds_until(previous_code.created_at + RESEND_INTERVAL)
        if remaining_seconds > 0:
            return remaining_seconds

    limits = rate_limits.get_code_request_limits(email)
    await record_attempt(session, *limits)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    # Sending precedes storing, so a delivery failure leaves the previous code valid.
    try:
        await context.mailer.send_message(build_code_message(email, code))
    except MailDeliveryError:
        await revert_attempt(session, *limits)
        raise

    values = {
        "code_hash": hash_code(context.settings, email, code),
        "failure_count": 0,
        "created_at": get_current_time(),
    }
    await session.execute(
        insert(SignInCodeRow)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCodeRow.email], set_=values)
    )
    await session.commit()
    return RESEND_INTERVAL.seconds


async def consume_code(session: AsyncSession, settings: Settings, email: str, code: str) -> None:
    """Deletes the stored code if `code` matches it. A mismatch is committed before the error is raised."""
    stored_code = await session.get(SignInCodeRow, email, with_for_update=True)
    if stored_code is None or stored_code.created_at + CODE_LIFETIME <= get_current_time():
        raise ApiError(ErrorReason.EXPIRED_CODE, "The code has expired or was already used.")
    if stored_code.failure_count >= MAX_FAILURE_COUNT:
        raise ApiError(
            ErrorReason.TOO_MANY_ATTEMPTS,
            f"The code was invalidated after {MAX_FAILURE_COUNT} failed attempts. Request a new code.",
        )
    if not hmac.compare_digest(stored_code.code_hash, hash_code(settings, email, code)):
        stored_code.failure_count += 1
        await session.commit()
        raise ApiError(ErrorReason.WRONG_CODE, "The code does not match.")
    await session.delete(stored_code)
