"""Session tokens. A token is a JWT that names a session row, so deleting the row ends the session."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from picot.accounts.models import UserRow
from picot.accounts.service import serialize_user
from picot.auth.models import AuthSessionRow, SignInMethod
from picot.auth.schemas import SignInResult
from picot.billing.plans import Plan, get_effective_plan
from picot.clock import get_current_time
from picot.context import AppContext
from picot.settings import Settings

SESSION_LIFETIME = timedelta(days=180)
JWT_ALGORITHM = "HS256"

SELECT_SESSION_USER = (
    select(UserRow.id, UserRow.email, UserRow.plan, UserRow.plan_expires_at, UserRow.sync_sequence)
    .join(AuthSessionRow)
    .where(AuthSessionRow.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Caller:
    """The authenticated user, as read at the start of the request."""

    session_id: UUID
    user_id: UUID
    email: str
    plan: Plan
    sync_sequence: int


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), JWT_ALGORITHM)


async def start_session(
    session: AsyncSession, settings: Settings, user: UserRow, method: SignInMethod
) -> SignInResult:
    session_id = uuid4()
    expires_at = get_current_time() + SESSION_LIFETIME
    session.add(AuthSessionRow(id=session_id, user_id=user.id, method=method, expires_at=expires_at))
    await session.commit()
    claims = {"sid": str(session_id), "exp": expires_at}
    token = jwt.encode(claims, load_signing_key(settings.secret_key), JWT_ALGORITHM)
    return SignInResult(token=token, user=serialize_user(user))


async def end_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(AuthSessionRow).where(AuthSessionRow.id == session_id))
    await session.commit()


def decode_session_id(settings: Settings, token: str) -> UUID | None:
    """Returns None if `token` is invalid or expired."""
    try:
        claims = jwt.decode(token, load_signing_key(settings.secret_key), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sid"])


async def is_account_deleted(context: AppContext, token: str) -> bool:
    """Tells whether the session of `token` ended because its account was deleted."""
    session_id = decode_session_id(context.settings, token)
    statement = select(exists().where(AuthSessionRow.id == session_id, AuthSessionRow.user_id.is_(None)))
    async with context.autocommit_engine.connect() as connection:
        return bool(await connection.scalar(statement))


async def find_caller(context: AppContext, token: str) -> Caller | None:
    """Returns None if `token` is invalid or expired, or its session has ended."""
    session_id = decode_session_id(context.settings, token)
    if session_id is None:
        return None
    async with context.autocommit_engine.connect() as connection:
        user = (await connection.execute(SELECT_SESSION_USER, {"session_id": session_id})).one_or_none()
    if user is None:
        return None
    plan = get_effective_plan(user.plan, user.plan_expires_at)
    return Caller(session_id, user.id, user.email, plan, user.sync_sequence)
