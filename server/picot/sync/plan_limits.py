"""Enforces the Free plan. Limits apply to creation, restoration and growth, so a downgrade locks nothing."""

from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from picot.billing.plans import (
    FREE_MAX_PALETTE_COUNT,
    FREE_MAX_PATTERN_COUNT,
    FREE_MAX_PATTERN_DIMENSION,
    PlanLimit,
)
from picot.errors import ApiError, ErrorReason
from picot.sync.models import RecordRow
from picot.sync.payloads import PatternPayload, PdfBrandingPayload
from picot.sync.records import find_record
from picot.sync.schemas import Change, Entity

COUNT_LIMITS: dict[Entity, tuple[PlanLimit, int]] = {
    "pattern": (PlanLimit.PATTERN_COUNT, FREE_MAX_PATTERN_COUNT),
    "palette": (PlanLimit.PALETTE_COUNT, FREE_MAX_PALETTE_COUNT),
}


async def check_free_limits(
    session: AsyncSession, owner_id: UUID, upsert: Change, *, adds_record: bool
) -> None:
    """`adds_record` is true if `upsert` creates or restores its record."""
    if adds_record and upsert.entity in COUNT_LIMITS:
        await check_record_count(session, owner_id, upsert.entity)
    payload = upsert.payload
    if (
        isinstance(payload, PatternPayload)
        and max(payload.width, payload.height) > FREE_MAX_PATTERN_DIMENSION
    ):
        check_pattern_growth(payload, await load_active_attributes(session, owner_id, upsert))
    if isinstance(payload, PdfBrandingPayload):
        check_branding_additions(payload, await load_active_attributes(session, owner_id, upsert))


async def load_active_attributes(session: AsyncSession, owner_id: UUID, change: Change) -> dict[str, Any]:
    """Returns no attributes for a missing or deleted record."""
    record = await find_record(session, owner_id, change.entity, change.entity_id)
    return record.attributes if record is not None and record.deleted_at is None else {}


async def check_record_count(session: AsyncSession, owner_id: UUID, entity: Entity) -> None:
    limit, max_count = COUNT_LIMITS[entity]
    result = await session.execute(
        select(func.count()).where(
            RecordRow.owner_id == owner_id, RecordRow.entity == entity, RecordRow.deleted_at.is_(None)
        )
    )
    if result.scalar_one() >= max_count:
        raise ApiError(ErrorReason.PLAN_LIMIT, f"The Free plan allows {max_count} {entity}s.", limit=limit)


def check_pattern_growth(pattern: PatternPayload, stored_attributes: dict[str, Any]) -> None:
    for name, dimension in (("width", pattern.width), ("height", pattern.height)):
        if dimension > max(FREE_MAX_PATTERN_DIMENSION, stored_attributes.get(name, 0)):
            raise ApiError(
                ErrorReason.PLAN_LIMIT,
                f"The Free plan allows a {name} of {FREE_MAX_PATTERN_DIMENSION}, not {dimension}.",
                limit=PlanLimit.PATTERN_SIZE,
            )


def check_branding_additions(branding: PdfBrandingPayload, stored_attributes: dict[str, Any]) -> None:
    """Each field may be cleared or left unchanged."""
    for name, value in branding.model_dump(mode="json", by_alias=True).items():
        if value and value != stored_attributes.get(name):
            raise ApiError(
                ErrorReason.PLAN_LIMIT, f"Setting {name} requires a paid plan.", limit=PlanLimit.PDF_BRANDING
            )
