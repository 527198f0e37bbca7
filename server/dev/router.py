"""Routes for end-to-end tests."""

from fastapi import APIRouter

from dev.mailer import ConsoleMailer
from picot.accounts.service import get_or_create_user
from picot.auth.models import SignInMethod
from picot.auth.schemas import SignInResult
from picot.auth.sessions import start_session
from picot.billing.plans import Plan
from picot.context import Context, DatabaseSession
from picot.mail import MailMessage
from picot.schemas import ApiModel, EmailAddress

router = APIRouter(include_in_schema=False)


class DevUserRequest(ApiModel):
    email: EmailAddress
    plan: Plan = Plan.FREE


@router.get("/dev/messages")
async def list_messages(context: Context, email: EmailAddress | None = None) -> list[MailMessage]:
    messages = await ConsoleMailer(context.settings).read_messages()
    return [message for message in messages if email is None or message.to == email]


@router.post("/dev/users")
async def upsert_user(body: DevUserRequest, session: DatabaseSession, context: Context) -> SignInResult:
    user = await get_or_create_user(session, body.email)
    user.plan = body.plan
    user.plan_expires_at = None
    return await start_session(session, context.settings, user, SignInMethod.CODE)
