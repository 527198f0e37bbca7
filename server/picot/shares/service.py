"""The owner's side of a share: creating, listing and revoking it."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from picot.accounts.service import lock_user
from picot.auth.sessions import Caller
from picot.clock import get_current_time
from picot.context import AppContext
from picot.errors import ApiError, ErrorReason
from picot.mail import MailDeliveryError, MailMessage
from picot.rate_limits.policy import RateLimitPolicy
from picot.rate_limits.service import record_attempt, revert_attempt
from picot.settings import Settings
from picot.shares.models import ShareRow
from picot.shares.queries import SELECT_ACTIVE_SHARE_SUMMARIES
from picot.shares.schemas import Share, ShareKind, ShareRequest
from picot.sync.records import find_record


def serialize_share(settings: Settings, share: ShareRow, pattern_name: str) -> Share:
    return Share(
        id=share.id,
        pattern_id=share.pattern_id,
        pattern_name=pattern_name,
        kind=share.kind,
        code=share.code,
        url=f"{str(settings.web_app_url).rstrip('/')}/s/{share.code}",
        recipient_email=share.recipient_email,
        created_at=share.created_at,
    )


def build_invite_message(share: Share, sender_email: str, recipient_email: str) -> MailMessage:
    """The subject is constant, so that no user text reaches a header."""
    single_line_name = " ".join(share.pattern_name.split())
    return MailMessage(
        to=recipient_email,
        subject="A bead pattern was shared with you on Picot",
        text=(
            f'{sender_email} shared the bead pattern "{single_line_name}" with you.\n\n'
            f"Open it here:\n{share.url}\n\n"
            f"Or enter this code in Picot: {share.code}\n\n"
            "Sign in with this e-mail address to find it in your Library.\n"
        ),
    )


async def create_share(
    session: AsyncSession,
    context: AppContext,
    rate_limits: RateLimitPolicy,
    caller: Caller,
    request: ShareRequest,
) -> Share:
    if (request.kind is ShareKind.EMAIL) != (request.recipient_email is not None):
        raise ApiError(
            ErrorReason.INVALID_REQUEST,
            "recipientEmail: required for the kind email, and not allowed for other kinds",
            field="recipientEmail",
        )
    # The lock excludes a concurrent deletion of the pattern, which must revoke this share too.
    await lock_user(session, caller.user_id)
    pattern = await find_record(session, caller.user_id, "pattern", request.pattern_id)
    if pattern is None or pattern.deleted_at is not None:
        raise ApiError(
            ErrorReason.NOT_FOUND, f"Pattern {request.pattern_id} does not exist.", field="patternId"
        )

    row, is_new = await insert_share(session, caller.user_id, request)
    share = serialize_share(context.settings, row, pattern.attributes["name"])
    if is_new and request.recipient_email is not None:
        limit = rate_limits.get_invite_limit(caller.email)
        # This commits the share, so that no lock is held during the SMTP exchange.
        await record_attempt(session, limit)
        try:
            await context.mailer.send_message(
                build_invite_message(share, caller.email, request.recipient_email)
            )
        except MailDeliveryError:
            await session.delete(row)
            await revert_attempt(session, limit)
            raise
    await session.commit()
    return share


async def insert_share(session: AsyncSession, owner_id: UUID, request: ShareRequest) -> tuple[ShareRow, bool]:
    """Returns the row and whether it is new. A retry of `request` finds the row of its first attempt."""
    values = {**request.model_dump(), "owner_id": owner_id}
    new_share = await session.scalar(
        insert(ShareRow).values(values).on_conflict_do_nothing().returning(ShareRow)
    )
    if new_share is not None:
        return new_share, True
    existing_share = await session.scalar(select(ShareRow).filter_by(**values, revoked_at=None))
    if existing_share is None:
        raise ApiError(ErrorReason.CODE_TAKEN, "The code or id is in use. Generate both again.", field="code")
    return existing_share, False


async def list_shares(session: AsyncSession, settings: Settings, owner_id: UUID) -> list[Share]:
    rows = await session.execute(
        SELECT_ACTIVE_SHARE_SUMMARIES.where(ShareRow.owner_id == owner_id).order_by(
            ShareRow.created_at.desc()
        )
    )
    return [serialize_share(settings, share, pattern_name) for share, _owner, _pattern, pattern_name in rows]


async def revoke_share(session: AsyncSession, owner_id: UUID, share_id: UUID) -> None:
    share = await session.scalar(select(ShareRow).filter_by(id=share_id, owner_id=owner_id).with_for_update())
    if share is None:
        raise ApiError(ErrorReason.NOT_FOUND, f"Share {share_id} does not exist.")
    share.revoked_at = share.revoked_at or get_current_time()
    await session.commit()


async def revoke_pattern_shares(session: AsyncSession, owner_id: UUID, pattern_id: UUID) -> None:
    await session.execute(
        update(ShareRow)
        .filter_by(owner_id=owner_id, pattern_id=pattern_id, revoked_at=None)
        .values(revoked_at=get_current_time())
    )
