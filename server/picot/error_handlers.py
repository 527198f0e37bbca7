"""Converts exceptions to responses with the shared error body."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from picot.errors import STATUS_BY_REASON, ApiError, ErrorBody, ErrorReason, convert_validation_error

logger = logging.getLogger(__name__)

REASON_BY_HTTP_STATUS = {404: ErrorReason.NOT_FOUND, 413: ErrorReason.PAYLOAD_TOO_LARGE}


def build_error_response(body: ErrorBody, status_code: int | None = None) -> JSONResponse:
    return JSONResponse(
        body.model_dump(by_alias=True, exclude_none=True),
        status_code or STATUS_BY_REASON[body.reason],
        {"Retry-After": str(body.retry_after_seconds)} if body.retry_after_seconds else None,
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error.errors()[0]).body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        reason = REASON_BY_HTTP_STATUS.get(error.status_code, ErrorReason.INVALID_REQUEST)
        response = build_error_response(ErrorBody(reason=reason, message=error.detail), error.status_code)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(ClientDisconnect)
    async def handle_client_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        message = "The client disconnected before the request body was complete."
        return build_error_response(ErrorBody(reason=ErrorReason.INVALID_REQUEST, message=message))

    @app.exception_handler(OSError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_unavailable_storage(_request: Request, error: Exception) -> JSONResponse:
        message = "The database or the media directory is unavailable."
        logger.error("%s %r", message, error)
        return build_error_response(ErrorBody(reason=ErrorReason.SERVICE_DOWN, message=message))
