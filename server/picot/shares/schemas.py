from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from picot.schemas import ApiModel, EmailAddress, NormalizedCode
from picot.sync.payloads import PatternPayload

CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def check_code_format(code: str) -> str:
    if len(code) != CODE_LENGTH or not set(code) <= set(CODE_ALPHABET):
        raise ValueError(f"must be {CODE_LENGTH} characters of {CODE_ALPHABET}")
    return code


class ShareKind(StrEnum):
    EMAIL = auto()
    LINK = auto()
    CODE = auto()


class ShareRequest(ApiModel):
    id: UUID
    pattern_id: UUID
    kind: ShareKind
    code: Annotated[NormalizedCode, AfterValidator(check_code_format)]
    recipient_email: EmailAddress | None = Field(default=None, description="For the kind `email` only.")


class Share(ApiModel):
    id: UUID
    pattern_id: UUID
    pattern_name: str
    kind: ShareKind
    code: str
    url: str
    recipient_email: str | None
    created_at: datetime


class SharedPatternSummary(ApiModel):
    share_id: UUID
    kind: ShareKind
    code: str
    pattern_id: UUID
    version: int = Field(description="The pattern's version.")
    updated_at: datetime
    has_watermark: bool = Field(description="False while the owner's plan is Premium.")
    sender_email: str | None = Field(description="Set only for the invited recipient of an e-mail invite.")


class SharedPattern(SharedPatternSummary):
    is_owner: bool
    pattern: PatternPayload = Field(description="`referenceImageKey` is always null.")
