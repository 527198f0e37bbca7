from fastapi import APIRouter

from picot.accounts.service import get_or_create_user
from picot.auth.codes import consume_code, send_code
from picot.auth.dependencies import OptionalCaller
from picot.auth.models import SignInMethod
from picot.auth.passwords import verify_password
from picot.auth.schemas import (
    CodeCredentials,
    CodeRequest,
    CodeRequestResult,
    PasswordCredentials,
    SignInResult,
)
from picot.auth.sessions import end_session, start_session
from picot.context import Context, DatabaseSession
from picot.rate_limits.policy import RateLimits
from picot.rate_limits.service import limit_failures

router = APIRouter(tags=["auth"])


@router.post("/auth/code/request")
async def request_code(
    body: CodeRequest, session: DatabaseSession, context: Context, rate_limits: RateLimits
) -> CodeRequestResult:
    """Mails an 8-digit code. During the resend countdown it keeps the last code and returns the time left."""
    return CodeRequestResult(resend_after_seconds=await send_code(session, context, rate_limits, body.email))


@router.post("/auth/code/verify")
async def verify_code(
    body: CodeCredentials, session: DatabaseSession, context: Context, rate_limits: RateLimits
) -> SignInResult:
    """Opens a session. The first verified code of an address creates its account."""
    async with limit_failures(session, rate_limits.get_sign_in_limit()):
        await consume_code(session, context.settings, body.email, body.code)
        user = await get_or_create_user(session, body.email)
        return await start_session(session, context.settings, user, SignInMethod.CODE)


@router.post("/auth/password")
async def sign_in_with_password(
    body: PasswordCredentials, session: DatabaseSession, context: Context, rate_limits: RateLimits
) -> SignInResult:
    user = await verify_password(session, rate_limits, body.email, body.password)
    return await start_session(session, context.settings, user, SignInMethod.PASSWORD)


@router.post("/auth/signout", status_code=204)
async def sign_out(caller: OptionalCaller, session: DatabaseSession) -> None:
    """Ends the token's session. It also succeeds if the session has already ended."""
    if caller is not None:
        await end_session(session, caller.session_id)
