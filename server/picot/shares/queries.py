"""The queries that shares and the library have in common."""

from sqlalchemy import Subquery, and_, func, select, union_all
from sqlalchemy.orm import load_only

from picot.accounts.models import UserRow
from picot.auth.sessions import Caller
from picot.billing.plans import Plan
from picot.library.models import LibraryEntryRow
from picot.shares.models import ShareRow
from picot.shares.schemas import SharedPatternSummary
from picot.sync.models import RecordRow

PATTERN_NAME = RecordRow.attributes["name"].as_string()

SELECT_ACTIVE_SHARES = (
    select(ShareRow, UserRow, RecordRow)
    .join(UserRow, UserRow.id == ShareRow.owner_id)
    .join(
        RecordRow,
        and_(
            RecordRow.owner_id == ShareRow.owner_id,
            RecordRow.entity == "pattern",
            RecordRow.entity_id == ShareRow.pattern_id,
        ),
    )
    .where(ShareRow.revoked_at.is_(None))
)

# For lists: it loads the pattern's name instead of its content.
SELECT_ACTIVE_SHARE_SUMMARIES = SELECT_ACTIVE_SHARES.add_columns(PATTERN_NAME).options(
    load_only(RecordRow.version, RecordRow.updated_at, raiseload=True)
)


def select_library(caller: Caller) -> Subquery:
    """Selects `share_id` and `added_at` of the shares that `caller` has saved or was invited to.

    Invites are matched by address at query time, so they include those sent before the account existed.
    """
    sources = union_all(
        select(LibraryEntryRow.share_id, LibraryEntryRow.added_at).where(
            LibraryEntryRow.user_id == caller.user_id
        ),
        select(ShareRow.id, ShareRow.created_at).where(
            ShareRow.recipient_email == caller.email,
            ShareRow.owner_id != caller.user_id,
            ~ShareRow.is_invite_dismissed,
        ),
    ).subquery()
    return (
        select(sources.c.share_id, func.min(sources.c.added_at).label("added_at"))
        .group_by(sources.c.share_id)
        .subquery()
    )


def summarize_share(
    share: ShareRow, owner: UserRow, pattern: RecordRow, caller: Caller | None
) -> SharedPatternSummary:
    is_invited = caller is not None and caller.email == share.recipient_email
    return SharedPatternSummary(
        share_id=share.id,
        kind=share.kind,
        code=share.code,
        pattern_id=share.pattern_id,
        version=pattern.version,
        updated_at=pattern.updated_at,
        has_watermark=owner.effective_plan is not Plan.PREMIUM,
        sender_email=owner.email if is_invited else None,
    )
