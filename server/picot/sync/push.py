"""Applies a device's changes in order, in one transaction under the user's row lock."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from picot.accounts.models import UserRow
from picot.accounts.service import lock_user
from picot.billing.plans import Plan
from picot.clock import get_current_time
from picot.errors import ApiError, ErrorReason, convert_validation_error
from picot.shares.service import revoke_pattern_shares
from picot.sync.models import AcceptedChangeRow, RecordRow
from picot.sync.notifications import publish_change
from picot.sync.plan_limits import check_free_limits
from picot.sync.records import encode_payload, find_record, serialize_record
from picot.sync.schemas import AcceptedChange, Change, PushResult, Refusal

MAX_ECHOED_ID_LENGTH = 64

change_adapter: TypeAdapter[Change] = TypeAdapter(Change)


class VersionConflictError(ApiError):
    def __init__(self, base_version: int, record: RecordRow | None) -> None:
        state = f"is at version {record.version}" if record else "does not exist"
        super().__init__(
            ErrorReason.VERSION_CONFLICT, f"baseVersion is {base_version}, but the record {state}."
        )
        self.record = serialize_record(record) if record else None


async def apply_changes(session: AsyncSession, user_id: UUID, raw_changes: Sequence[object]) -> PushResult:
    """Stops at the first refusal, and commits the changes before it."""
    user = await lock_user(session, user_id)
    result = PushResult(accepted=[], refusal=None)
    for raw_change in raw_changes:
        try:
            change = parse_change(raw_change, user_id)
            version = await apply_change(session, user, change)
        except ApiError as error:
            result.refusal = build_refusal(raw_change, error)
            break
        result.accepted.append(AcceptedChange(id=change.id, version=version))
    if result.accepted and user.effective_plan is Plan.PREMIUM:
        await publish_change(session, user_id)
    await session.commit()
    return result


def parse_change(raw_change: object, user_id: UUID) -> Change:
    try:
        change = change_adapter.validate_python(raw_change)
    except ValidationError as error:
        raise convert_validation_error(error.errors()[0]) from error
    if change.op == "upsert" and change.payload is None:
        raise ApiError(ErrorReason.INVALID_REQUEST, "payload: required for an upsert", field="payload")
    if change.entity == "pdfBranding" and change.entity_id != user_id:
        raise ApiError(ErrorReason.INVALID_REQUEST, "entityId: must be the user's id", field="entityId")
    return change


def build_refusal(raw_change: object, error: ApiError) -> Refusal:
    raw_id = raw_change.get("id") if isinstance(raw_change, dict) else None
    return Refusal(
        **error.body.model_dump(),
        change_id=raw_id[:MAX_ECHOED_ID_LENGTH] if isinstance(raw_id, str) and raw_id.isascii() else "",
        record=error.record if isinstance(error, VersionConflictError) else None,
    )


async def apply_change(session: AsyncSession, user: UserRow, change: Change) -> int:
    """Returns the record's new version. A refusal is raised before anything is written."""
    accepted_change = await session.get(AcceptedChangeRow, (user.id, change.id))
    if accepted_change is not None:
        return accepted_change.version

    record = await find_record(session, user.id, change.entity, change.entity_id)
    is_already_purged = change.op == "delete" and record is None
    if (
        change.base_version != (record.version if record else 0)
        and not change.force
        and not is_already_purged
    ):
        raise VersionConflictError(change.base_version, record)
    if change.op == "upsert" and user.effective_plan is Plan.FREE:
        await check_free_limits(
            session, user.id, change, adds_record=record is None or record.deleted_at is not None
        )

    now = get_current_time()
    if record is None and change.payload is not None:
        # No version exceeds its record's sequence number, so a recreated record never reuses a version.
        record = RecordRow(
            owner_id=user.id, entity=change.entity, entity_id=change.entity_id, version=user.purged_sequence
        )
        session.add(record)
    if record is not None:
        user.sync_sequence += 1
        record.sequence = user.sync_sequence
        record.version += 1
        record.updated_at = now
        record.deleted_at = now if change.op == "delete" else None
        if change.payload is not None:
            for column, value in encode_payload(change.payload).items():
                setattr(record, column, value)
    version = record.version if record else 0
    session.add(AcceptedChangeRow(user_id=user.id, change_id=change.id, version=version, accepted_at=now))
    if change.entity == "pattern" and change.op == "delete":
        await revoke_pattern_shares(session, user.id, change.entity_id)
    return version
