from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from picot.accounts.models import UserRow
from picot.accounts.schemas import User
from picot.billing.plans import Plan
from picot.errors import ApiError, ErrorReason


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorReason.ACCOUNT_DELETED, "The account was deleted.")


def serialize_user(user: UserRow) -> User:
    plan = user.effective_plan
    return User(
        id=user.id,
        email=user.email,
        plan=plan,
        plan_expires_at=None if plan is Plan.FREE else user.plan_expires_at,
        has_password=user.password_hash is not None,
        created_at=user.created_at,
    )


async def find_user(session: AsyncSession, email: str) -> UserRow | None:
    return (await session.scalars(select(UserRow).where(UserRow.email == email))).one_or_none()


async def get_or_create_user(session: AsyncSession, email: str) -> UserRow:
    # The no-op update makes RETURNING yield the row when it already exists.
    users = await session.scalars(
        insert(UserRow)
        .values(email=email)
        .on_conflict_do_update(index_elements=[UserRow.email], set_={"email": email})
        .returning(UserRow)
    )
    return users.one()


async def lock_user(session: AsyncSession, user_id: UUID) -> UserRow:
    """Serializes the transactions on one user's data, and excludes a concurrent account deletion."""
    user = await session.get(UserRow, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None:
        raise AccountDeletedError
    return user
