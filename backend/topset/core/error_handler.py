import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from topset.core.errors import (
    ApiError,
    FieldError,
    InvalidInputError,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)


def build_field_error(details: ErrorDetails) -> FieldError:
    source, *path = details["loc"]
    # For malformed JSON, `path` holds a character offset instead of a field name.
    has_field_name = path and details["type"] != "json_invalid"
    field = ".".join(map(str, path)) if has_field_name else str(source)
    return FieldError(field=field, code=details["type"], message=details["msg"].removeprefix("Value error, "))


def convert_to_api_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            return InvalidInputError(*map(build_field_error, error.errors()))
        case HTTPException(status_code=400):
            return InvalidInputError(FieldError(field="body", code="body_invalid", message=error.detail))
        case HTTPException(status_code=404):
            return NotFoundError(error.detail)
        case HTTPException(status_code=405):
            return MethodNotAllowedError(error.detail, headers=error.headers)
        case HTTPException(status_code=413):
            return PayloadTooLargeError(error.detail)
        case OperationalError() | PoolTimeoutError():
            logger.warning("Database unavailable: %s", error)
            return ServiceUnavailableError("The database is unavailable; retry the request")
        case _:
            return ApiError("Unexpected server error")


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    api_error = convert_to_api_error(error)
    return JSONResponse(api_error.body.model_dump(by_alias=True), api_error.status_code, api_error.headers)


def register_error_handler(app: FastAPI) -> None:
    # Starlette re-raises, for the server's log, only what reaches the `Exception` entry.
    for error_class in (ApiError, RequestValidationError, HTTPException, OperationalError, PoolTimeoutError, Exception):
        app.add_exception_handler(error_class, handle_error)
