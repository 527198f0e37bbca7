"""Session tokens. A token is a JWT that names a session row, and is valid while that row is unexpired."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from picot.accounts.models import UserRow
from picot.accounts.service import serialize_user
from picot.auth.models import AuthSessionRow, SignInMethod
from picot.auth.schemas import SignInResult
from picot.billing.plans import Plan, get_effective_plan
from picot.clock import get_current_time
from picot.context import AppContext
from picot.settings import Settings

SESSION_IDLE_TIMEOUT = timedelta(days=180)
# A request extends its session at most this often, so that most requests write nothing.
SESSION_EXTENSION_INTERVAL = timedelta(days=1)
JWT_ALGORITHM = "HS256"

SELECT_SESSION_USER = (
    select(UserRow.id, UserRow.email, UserRow.plan, UserRow.plan_expires_at, UserRow.sync_sequence)
    .join(AuthSessionRow)
    .add_columns(AuthSessionRow.expires_at)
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
    expires_at = get_current_time() + SESSION_IDLE_TIMEOUT
    session.add(AuthSessionRow(id=session_id, user_id=user.id, method=method, expires_at=expires_at))
    await session.commit()
    token = jwt.encode({"sid": str(session_id)}, load_signing_key(settings.secret_key), JWT_ALGORITHM)
    return SignInResult(token=token, user=serialize_user(user))


async def end_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(AuthSessionRow).where(AuthSessionRow.id == session_id))
    await session.commit()


def decode_session_id(settings: Settings, token: str) -> UUID | None:
    """Returns None if `token` is invalid."""
    try:
        # Tokens issued by release 1.0 have an `exp` claim, which must not end an extended session.
        claims = jwt.decode(
            token, load_signing_key(settings.secret_key), [JWT_ALGORITHM], {"verify_exp": False}
        )
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sid"])


async def is_account_deleted(context: AppContext, token: str) -> bool:
    """Tells whether the session of `token` ended because its account was deleted."""
    session_id = decode_session_id(context.settings, token)
    statement = select(exists().where(AuthSessionRow.id == session_id, AuthSessionRow.user_id.is_(None)))
    async with context.autocommit_engine.connect() as connection:
        return bool(await connection.scalar(statement))


async def authenticate_token(context: AppContext, token: str) -> Caller | None:
    """Extends the session of `token`. Returns None if `token` is invalid, or its session has ended."""
    session_id = decode_session_id(context.settings, token)
    if session_id is None:
        return None
    now = get_current_time()
    async with context.autocommit_engine.connect() as connection:
        row = (await connection.execute(SELECT_SESSION_USER, {"session_id": session_id})).one_or_none()
        if row is None or row.expires_at <= now:
            return None
        extended_expiry = now + SESSION_IDLE_TIMEOUT
        if extended_expiry - row.expires_at >= SESSION_EXTENSION_INTERVAL:
            await connection.execute(
                update(AuthSessionRow).filter_by(id=session_id).values(expires_at=extended_expiry)
            )
    plan = get_effective_plan(row.plan, row.plan_expires_at)
    return Caller(session_id, row.id, row.email, plan, row.sync_sequence)
