"""Password hashing, verification and replacement."""

import asyncio
import unicodedata
from datetime import timedelta

from passlib.context import CryptContext
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from picot.accounts.models import UserRow
from picot.accounts.schemas import PasswordUpdate
from picot.accounts.service import find_user, lock_user
from picot.auth.models import AuthSessionRow, SignInMethod
from picot.auth.sessions import Caller
from picot.clock import get_current_time
from picot.errors import ApiError, ErrorReason
from picot.rate_limits.policy import RateLimitPolicy
from picot.rate_limits.service import limit_failures

RECOVERY_WINDOW = timedelta(minutes=15)

crypt_context = CryptContext(schemes=["argon2"])


def normalize_password(password: str) -> str:
    """Keyboards differ in how they encode accented letters."""
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(crypt_context.hash, normalize_password(password))


async def verify_password(
    session: AsyncSession, rate_limits: RateLimitPolicy, email: str, password: str
) -> UserRow:
    """An unknown `email` and an account without a password fail like a wrong `password`."""
    user = await find_user(session, email)
    password_hash = user.password_hash if user else None
    async with limit_failures(
        session, rate_limits.get_sign_in_limit(), rate_limits.get_password_limit(email)
    ):
        # For a hash of None, passlib verifies a dummy hash, so the duration reveals nothing.
        is_match = await asyncio.to_thread(crypt_context.verify, normalize_password(password), password_hash)
        if user is None or not is_match:
            raise ApiError(ErrorReason.WRONG_PASSWORD, "The e-mail address and password do not match.")
    return user


async def require_recent_code_sign_in(session: AsyncSession, caller: Caller) -> None:
    auth_session = await session.get(AuthSessionRow, caller.session_id)
    if (
        auth_session is None
        or auth_session.method is not SignInMethod.CODE
        or auth_session.created_at + RECOVERY_WINDOW <= get_current_time()
    ):
        raise ApiError(
            ErrorReason.REAUTHENTICATION_REQUIRED,
            "Replacing a password requires currentPassword or a recent sign-in by code.",
            field="currentPassword",
        )


async def update_password(
    session: AsyncSession, rate_limits: RateLimitPolicy, caller: Caller, update: PasswordUpdate
) -> UserRow:
    if update.current_password is not None:
        await verify_password(session, rate_limits, caller.email, update.current_password)
    password_hash = await hash_password(update.password)

    user = await lock_user(session, caller.user_id)
    if user.password_hash is not None:
        if update.current_password is None:
            await require_recent_code_sign_in(session, caller)
        await session.execute(
            delete(AuthSessionRow).where(
                AuthSessionRow.user_id == user.id, AuthSessionRow.id != caller.session_id
            )
        )
    user.password_hash = password_hash
    await session.commit()
    return user
