"""The error body that every route shares, and the exception that produces it."""

from enum import StrEnum, auto

from pydantic_core import ErrorDetails

from picot.billing.plans import PlanLimit
from picot.schemas import ApiModel


class ErrorReason(StrEnum):
    WRONG_CODE = auto()
    EXPIRED_CODE = auto()
    WRONG_PASSWORD = auto()
    INVALID_RECEIPT = auto()
    UNAUTHORIZED = auto()
    ACCOUNT_DELETED = auto()
    REAUTHENTICATION_REQUIRED = auto()
    PLAN_LIMIT = auto()
    NOT_FOUND = auto()
    SHARE_UNAVAILABLE = auto()
    VERSION_CONFLICT = auto()
    CODE_TAKEN = auto()
    PAYLOAD_TOO_LARGE = auto()
    UNSUPPORTED_MEDIA = auto()
    INVALID_REQUEST = auto()
    TOO_MANY_ATTEMPTS = auto()
    PURCHASES_UNAVAILABLE = auto()
    SERVICE_DOWN = auto()
    QUOTA_EXCEEDED = auto()


# 401 is reserved for a missing or ended session, because the app answers it with the sign-in screen.
STATUS_BY_REASON = {
    ErrorReason.WRONG_CODE: 400,
    ErrorReason.EXPIRED_CODE: 400,
    ErrorReason.WRONG_PASSWORD: 400,
    ErrorReason.INVALID_RECEIPT: 400,
    ErrorReason.UNAUTHORIZED: 401,
    ErrorReason.ACCOUNT_DELETED: 401,
    ErrorReason.REAUTHENTICATION_REQUIRED: 403,
    ErrorReason.PLAN_LIMIT: 403,
    ErrorReason.NOT_FOUND: 404,
    ErrorReason.SHARE_UNAVAILABLE: 404,
    ErrorReason.VERSION_CONFLICT: 409,
    ErrorReason.CODE_TAKEN: 409,
    ErrorReason.PAYLOAD_TOO_LARGE: 413,
    ErrorReason.UNSUPPORTED_MEDIA: 415,
    ErrorReason.INVALID_REQUEST: 422,
    ErrorReason.TOO_MANY_ATTEMPTS: 429,
    ErrorReason.PURCHASES_UNAVAILABLE: 501,
    ErrorReason.SERVICE_DOWN: 503,
    ErrorReason.QUOTA_EXCEEDED: 507,
}

MAX_VALIDATION_MESSAGE_LENGTH = 300


class ErrorBody(ApiModel):
    reason: ErrorReason
    message: str
    field: str | None = None
    limit: PlanLimit | None = None
    retry_after_seconds: int | None = None


class ApiError(Exception):
    def __init__(
        self,
        reason: ErrorReason,
        message: str,
        *,
        field: str | None = None,
        limit: PlanLimit | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorBody(
            reason=reason, message=message, field=field, limit=limit, retry_after_seconds=retry_after_seconds
        )


def convert_validation_error(details: ErrorDetails) -> ApiError:
    """Omits the first element of `details["loc"]`, which is a request part ("body") or a union tag."""
    if details["type"] == "json_invalid":
        return ApiError(ErrorReason.INVALID_REQUEST, "The request body is not valid JSON.")
    field = ".".join(str(part) for part in details["loc"][1:]) or None
    cause = details["msg"].removeprefix("Value error, ")[:MAX_VALIDATION_MESSAGE_LENGTH]
    return ApiError(ErrorReason.INVALID_REQUEST, f"{field}: {cause}" if field else cause, field=field)
