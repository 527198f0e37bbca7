from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from picot.billing.plans import Plan
from picot.schemas import ApiModel, WithoutNul

MAX_PASSWORD_LENGTH = 256

Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH), WithoutNul]


class User(ApiModel):
    id: UUID
    email: str
    plan: Plan = Field(description="The effective plan: an expired plan counts as free.")
    plan_expires_at: datetime | None = Field(
        description="Null for the free plan and for a plan without expiry."
    )
    has_password: bool
    created_at: datetime


class PasswordUpdate(ApiModel):
    password: Annotated[str, Field(min_length=8, max_length=MAX_PASSWORD_LENGTH), WithoutNul]
    current_password: Password | None = None
