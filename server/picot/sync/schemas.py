from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation
from typing_extensions import TypeAliasType

from picot.errors import ErrorBody
from picot.schemas import ApiModel
from picot.sync.payloads import PalettePayload, PatternPayload, PdfBrandingPayload, WeaveProgressPayload

MAX_SAFE_INTEGER = 2**53 - 1
# More than fit in the 1 MB that the app sends in one push.
MAX_CHANGE_COUNT = 10_000

Entity = Literal["pattern", "palette", "weaveProgress", "pdfBranding"]


class BaseChange(ApiModel):
    id: UUID = Field(description="Idempotency key: a retry of an accepted change returns its first result.")
    entity_id: UUID
    op: Literal["upsert", "delete"] = Field(
        description="An upsert needs a payload and restores a deleted record. A delete may carry a payload."
    )
    base_version: int = Field(ge=0, le=MAX_SAFE_INTEGER, description="0 for a new record.")
    force: bool = Field(default=False, description="Skips the check of `baseVersion`.")
    reviewed_version: int | None = Field(
        default=None,
        ge=0,
        le=MAX_SAFE_INTEGER,
        description="Limits `force` to this version, which the user chose to discard, or to a purged record.",
    )
    queued_at: datetime = Field(description="The device's clock, which never affects ordering.")


class PatternChange(BaseChange):
    entity: Literal["pattern"]
    payload: PatternPayload | None = None


class PaletteChange(BaseChange):
    entity: Literal["palette"]
    payload: PalettePayload | None = None


class WeaveProgressChange(BaseChange):
    """`entityId` is a pattern id. The pattern may be another user's, or not pushed yet."""

    entity: Literal["weaveProgress"]
    payload: WeaveProgressPayload | None = None


class PdfBrandingChange(BaseChange):
    """`entityId` is the user's id."""

    entity: Literal["pdfBranding"]
    payload: PdfBrandingPayload | None = None


Change = Annotated[
    PatternChange | PaletteChange | WeaveProgressChange | PdfBrandingChange, Field(discriminator="entity")
]


class BaseRecord(ApiModel):
    entity_id: UUID
    version: int
    updated_at: datetime
    deleted_at: datetime | None


class PatternRecord(BaseRecord):
    entity: Literal["pattern"]
    payload: PatternPayload


class PaletteRecord(BaseRecord):
    entity: Literal["palette"]
    payload: PalettePayload


class WeaveProgressRecord(BaseRecord):
    entity: Literal["weaveProgress"]
    payload: WeaveProgressPayload


class PdfBrandingRecord(BaseRecord):
    entity: Literal["pdfBranding"]
    payload: PdfBrandingPayload


SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[
        PatternRecord | PaletteRecord | WeaveProgressRecord | PdfBrandingRecord, Field(discriminator="entity")
    ],
)


class PushRequest(ApiModel):
    # The items stay raw JSON here. `parse_change` validates them one by one.
    changes: list[SkipValidation[Change]] = Field(max_length=MAX_CHANGE_COUNT)


class AcceptedChange(ApiModel):
    id: UUID
    version: int = Field(description="0 after a delete without payload of a record that the server lacks.")


class Refusal(ErrorBody):
    change_id: str = Field(description="Empty if the change has no usable id.")
    record: SyncRecord | None = Field(
        default=None, description="On a version conflict, the server's record, or null if it was purged."
    )


class PushResult(ApiModel):
    accepted: list[AcceptedChange]
    refusal: Refusal | None


class PullPage(ApiModel):
    records: list[SyncRecord]
    cursor: str = Field(description="Opaque. Send it as `since` in the next pull.")
    has_more: bool
    is_full_pull: bool = Field(
        description="True on the first page of a full pull only. That page and the following ones, up to "
        "`hasMore: false`, list every record that the server holds; any other record was purged."
    )
    is_rolled_back: bool = Field(
        description="True if `since` is ahead of the database, which was therefore restored from an older "
        "backup. The page starts a full pull, and the device must push what the server lacks."
    )


class LiveCredentials(ApiModel):
    token: str = Field(max_length=1024)
