"""Turns every failure into an `ErrorResponse`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.schemas import ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.TEXT_TOO_LONG: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.NOT_CONFIGURED: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.MODEL_TIMEOUT: HTTPStatus.GATEWAY_TIMEOUT,
    ErrorCode.MODEL_REFUSED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.MODEL_TRUNCATED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.MODEL_ERROR: HTTPStatus.BAD_GATEWAY,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
}


class ServiceError(Exception):
    """An expected failure. `message` is returned and logged, so it must hold no user text."""

    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers


def create_error_response(
    code: ErrorCode,
    message: str,
    *,
    status_code: int | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message).model_dump()
    return JSONResponse(body, status_code or STATUS_BY_ERROR_CODE[code], headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ServiceError)
    async def handle_service_error(_request: Request, error: ServiceError) -> JSONResponse:
        response = create_error_response(error.code, error.message, headers=error.headers)
        if response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
            logger.warning("%s: %s", error.code, error.message)
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI's default response echoes the input; this one names only fields and rules.
        issues = error.errors()
        message = "; ".join(f"{'.'.join(map(str, i['loc']))}: {i['msg']}" for i in issues)
        is_too_long = any(issue["type"] == "string_too_long" for issue in issues)
        code = ErrorCode.TEXT_TOO_LONG if is_too_long else ErrorCode.INVALID_REQUEST
        return create_error_response(code, message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        is_too_long = error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        code = ErrorCode.TEXT_TOO_LONG if is_too_long else ErrorCode.INVALID_REQUEST
        return create_error_response(
            code, error.detail, status_code=error.status_code, headers=error.headers
        )
