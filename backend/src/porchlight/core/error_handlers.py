"""Gives every failure the one error envelope."""

from collections.abc import Mapping

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import Response
from limits.errors import StorageError
from sqlalchemy import exc
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from porchlight.core.errors import ApiError, ErrorCode, ErrorResponse, convert_validation_errors

logger = structlog.get_logger()

_CODE_BY_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED, 413: ErrorCode.PAYLOAD_TOO_LARGE}
_OUTAGE_ERRORS = (OSError, StorageError, exc.InterfaceError, exc.OperationalError, exc.TimeoutError)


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


def build_error_response(error: ApiError, headers: Mapping[str, str] | None = None) -> Response:
    content = ErrorResponse(error=error.body).model_dump_json()
    return Response(content, error.status_code, headers, media_type="application/json")


async def handle_exception(_request: Request, exception: Exception) -> Response:
    headers = exception.headers if isinstance(exception, HTTPException) else None
    return build_error_response(convert_exception(exception), headers)


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413 and is_plain_text(message):
                is_replaced = True
                reason = f"request body exceeds {scope[MAX_BODY_SIZE_SCOPE_KEY]} bytes"
                await build_error_response(ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, reason))(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def is_plain_text(response_start: Message) -> bool:
    return Headers(raw=response_start["headers"]).get("content-type", "").startswith("text/plain")


def add_error_handlers(app: FastAPI) -> None:
    for exception_type in (ApiError, RequestValidationError, HTTPException, *_OUTAGE_ERRORS, Exception):
        app.add_exception_handler(exception_type, handle_exception)
    app.add_middleware(BodyLimitErrorMiddleware)
