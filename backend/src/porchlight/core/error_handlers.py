"""Gives every failure the one error envelope."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import Response
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from porchlight.core.errors import ApiError, ErrorCode, ErrorResponse, convert_validation_errors

logger = structlog.get_logger()

_CODE_BY_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED, 413: ErrorCode.PAYLOAD_TOO_LARGE}
_OUTAGE_ERRORS = (OSError, exc.InterfaceError, exc.OperationalError, exc.TimeoutError)


def convert_exception(exception: Exception) -> ApiError:
    """Return the error that a client receives for `exception`, and log the exception if it is not a refusal."""
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        return convert_validation_errors(exception.errors())
    if isinstance(exception, HTTPException):
        code = _CODE_BY_STATUS.get(exception.status_code, ErrorCode.INVALID_REQUEST)
        return ApiError(exception.status_code, code, exception.detail)
    logger.error("unhandled_exception", exc_info=exception)
    if isinstance(exception, _OUTAGE_ERRORS):
        return ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "a backing service is unavailable")
    return ApiError(500, ErrorCode.INTERNAL_ERROR, "internal server error")


async def handle_exception(_request: Request, exception: Exception) -> Response:
    error = convert_exception(exception)
    headers = exception.headers if isinstance(exception, HTTPException) else None
    content = ErrorResponse(error=error.body).model_dump_json()
    return Response(content, error.status_code, headers, media_type="application/json")


def add_error_handlers(app: FastAPI) -> None:
    for exception_type in (ApiError, RequestValidationError, HTTPException, *_OUTAGE_ERRORS, Exception):
        app.add_exception_handler(exception_type, handle_exception)
