"""Converts between payloads and the columns of `RecordRow`."""

import base64
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from picot.sync.models import RecordRow
from picot.sync.payloads import PatternPayload, Payload, PdfBrandingPayload
from picot.sync.schemas import Entity, SyncRecord

record_adapter: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)


def get_media_key(payload: Payload) -> UUID | None:
    if isinstance(payload, PatternPayload):
        return payload.reference_image_key
    if isinstance(payload, PdfBrandingPayload):
        return payload.logo_key
    return None


def encode_payload(payload: Payload) -> dict[str, Any]:
    """Returns the values of the content columns."""
    attributes = payload.model_dump(mode="json", by_alias=True)
    byte_count = len(to_json(attributes))
    cells = base64.b64decode(attributes.pop("cells")) if isinstance(payload, PatternPayload) else None
    return {
        "attributes": attributes,
        "cells": cells,
        "media_key": get_media_key(payload),
        "byte_count": byte_count,
    }


def decode_payload(record: RecordRow) -> dict[str, Any]:
    if record.cells is None:
        return record.attributes
    return {**record.attributes, "cells": base64.b64encode(record.cells).decode()}


def serialize_record(record: RecordRow) -> SyncRecord:
    return record_adapter.validate_python(
        {
            "entity": record.entity,
            "entityId": record.entity_id,
            "version": record.version,
            "updatedAt": record.updated_at,
            "deletedAt": record.deleted_at,
            "payload": decode_payload(record),
        }
    )


async def find_record(
    session: AsyncSession, owner_id: UUID, entity: Entity, entity_id: UUID
) -> RecordRow | None:
    key = {"owner_id": owner_id, "entity": entity, "entity_id": entity_id}
    return await session.get(RecordRow, key, populate_existing=True)
