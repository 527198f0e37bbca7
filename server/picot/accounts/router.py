from fastapi import APIRouter

from picot.accounts.schemas import PasswordUpdate, User
from picot.accounts.service import lock_user, serialize_user
from picot.auth import passwords
from picot.auth.dependencies import CurrentCaller
from picot.context import DatabaseSession
from picot.rate_limits.policy import RateLimits

router = APIRouter(tags=["account"])


@router.get("/account")
async def get_account(caller: CurrentCaller, session: DatabaseSession) -> User:
    return serialize_user(await lock_user(session, caller.user_id))


@router.put("/account/password")
async def set_password(
    body: PasswordUpdate, caller: CurrentCaller, session: DatabaseSession, rate_limits: RateLimits
) -> User:
    """Sets the first password, or replaces the current one and ends the user's other sessions.

    Replacing needs `currentPassword`, unless this session was opened by an e-mail code in the last
    15 minutes. Otherwise the reason is `reauthentication_required`.
    """
    return serialize_user(await passwords.update_password(session, rate_limits, caller, body))


@router.delete("/account", status_code=204)
async def delete_account(caller: CurrentCaller, session: DatabaseSession) -> None:
    """Ends the user's sessions and deletes the records and shares. The next purge deletes the media."""
    await session.delete(await lock_user(session, caller.user_id))
    await session.commit()
