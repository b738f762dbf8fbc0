from collections.abc import Mapping, Sequence
from typing import ClassVar

from topset.core.schemas import Schema


class FieldError(Schema):
    field: str
    code: str
    message: str


class ErrorOutput(Schema):
    code: str
    message: str
    field_errors: list[FieldError]


class ApiError(Exception):
    """An expected failure. Subclasses set the HTTP status and the stable `code` that the app maps to its own text."""

    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"

    def __init__(
        self, message: str, field_errors: Sequence[FieldError] = (), headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.body = ErrorOutput(code=self.code, message=message, field_errors=list(field_errors))
        self.headers = headers


class InvalidTokenError(ApiError):
    status_code = 401
    code = "invalid_token"

    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class AccessDeniedError(ApiError):
    status_code = 403
    code = "access_denied"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"

    def __init__(self, *field_errors: FieldError) -> None:
        super().__init__(f"{field_errors[0].field}: {field_errors[0].message}", field_errors)


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
