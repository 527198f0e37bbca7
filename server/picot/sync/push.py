"""Validates and applies a device's changes in order, up to the first refusal."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from picot.billing.plans import Plan
from picot.errors import ApiError, ErrorReason, convert_validation_error
from picot.sync.notifications import publish_change
from picot.sync.schemas import AcceptedChange, Change, PushResult, Refusal
from picot.sync.writer import RecordWriter, VersionConflictError

MAX_ECHOED_ID_LENGTH = 64

change_adapter: TypeAdapter[Change] = TypeAdapter(Change)


async def apply_changes(session: AsyncSession, user_id: UUID, raw_changes: Sequence[object]) -> PushResult:
    writer = await RecordWriter.begin_push(session, user_id, len(raw_changes))
    accepted: list[AcceptedChange] = []
    refusal = None
    for raw_change in raw_changes:
        try:
            change = parse_change(raw_change, user_id)
            accepted.append(AcceptedChange(id=change.id, version=await writer.apply_change(change)))
        except ApiError as error:
            refusal = build_refusal(get_raw_id(raw_change), error)
            break
    if accepted and writer.plan is Plan.PREMIUM:
        await publish_change(session, user_id)
    await session.commit()
    return PushResult(accepted=accepted, refusal=refusal)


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


def get_raw_id(raw_change: object) -> str:
    """Returns an empty string if `raw_change` has no id that can be echoed."""
    raw_id = raw_change.get("id") if isinstance(raw_change, dict) else None
    return raw_id[:MAX_ECHOED_ID_LENGTH] if isinstance(raw_id, str) and raw_id.isascii() else ""


def build_refusal(change_id: str, error: ApiError) -> Refusal:
    record = error.record if isinstance(error, VersionConflictError) else None
    return Refusal(**error.body.model_dump(), change_id=change_id, record=record)
