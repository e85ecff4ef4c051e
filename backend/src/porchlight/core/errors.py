from collections.abc import Iterable, Mapping
from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from porchlight.core.schemas import ApiModel


class ErrorCode(StrEnum):
    UNAUTHORIZED = auto()
    UPGRADE_REQUIRED = auto()
    ACCOUNT_SUSPENDED = auto()
    PROFILE_REQUIRED = auto()
    PROFILE_UNDER_REVIEW = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    CONFLICT = auto()
    PAYLOAD_TOO_LARGE = auto()
    INVALID_REQUEST = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    INVALID_AUTHORIZATION_CODE = auto()

    UNDERAGE = auto()
    BIRTH_DATE_LOCKED = auto()
    MEDIA_UNAVAILABLE = auto()
    INVALID_IMAGE = auto()
    STORAGE_LIMIT_REACHED = auto()
    LOCATION_LIMIT_REACHED = auto()

    ALREADY_MATCHED = auto()

    CONVERSATION_READ_ONLY = auto()
    MESSAGE_LIMIT_REACHED = auto()
    CONTACT_LIMIT_REACHED = auto()

    ALREADY_REPORTED = auto()
    REPORT_LIMIT_REACHED = auto()
    MODERATOR_REQUIRED = auto()
    CALLS_UNAVAILABLE = auto()
    CALL_IN_PROGRESS = auto()
    CALL_LIMIT_REACHED = auto()
    ROOM_MESSAGE_LIMIT_REACHED = auto()

    IMPOSSIBLE_SCORE = auto()

    GIFT_LIMIT_REACHED = auto()

    RECEIPT_INVALID = auto()
    RECEIPT_EXPIRED = auto()
    RECEIPT_IN_USE = auto()
    BROWSING_LOCKED = auto()
    PROFILE_HIDDEN = auto()
    PROMOTION_LIMIT_REACHED = auto()


class FieldError(ApiModel):
    field: str
    reason: str


class ErrorDetails(ApiModel):
    available_at: datetime | None = None
    fields: list[FieldError] = []


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    details: ErrorDetails


class ErrorResponse(ApiModel):
    error: ErrorBody


class ApiError(Exception):
    """A refusal that reaches the client as an HTTP response or as a socket `error` event."""

    def __init__(self, status_code: int, code: ErrorCode, message: str, details: ErrorDetails | None = None) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorBody(code=code, message=message, details=details or ErrorDetails())


class NotFoundError(ApiError):
    """The resource is missing or not visible. The two cases must be indistinguishable."""

    def __init__(self, resource_name: str) -> None:
        super().__init__(404, ErrorCode.NOT_FOUND, f"{resource_name} not found")


class UpgradeRequiredError(ApiError):
    def __init__(self, feature_name: str) -> None:
        super().__init__(403, ErrorCode.UPGRADE_REQUIRED, f"{feature_name} requires an upgraded member")


class LimitError(ApiError):
    def __init__(self, code: ErrorCode, message: str, available_at: datetime) -> None:
        super().__init__(429, code, message, ErrorDetails(available_at=available_at))


class InvalidRequestError(ApiError):
    def __init__(self, *field_errors: FieldError) -> None:
        message = "; ".join(f"{error.field}: {error.reason}" for error in field_errors)
        super().__init__(422, ErrorCode.INVALID_REQUEST, message, ErrorDetails(fields=list(field_errors)))


def convert_validation_errors(errors: Iterable[Mapping[str, Any]]) -> InvalidRequestError:
    """Convert pydantic's `errors`, whose locations start with the request part or the event type. Omit the input."""
    field_errors = []
    for error in errors:
        location = error["loc"][1:] or error["loc"] or ["event"]
        field_errors.append(FieldError(field=".".join(map(str, location)), reason=error["msg"]))
    return InvalidRequestError(*field_errors)
