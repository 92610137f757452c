import logging
import traceback
from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.errors import create_error_response
from app.schemas import ErrorCode

logger = logging.getLogger(__name__)

# Fits MAX_TEXT_LENGTH characters at 12 bytes each, the size of an escaped surrogate pair.
MAX_BODY_BYTES = 128 * 1024


class BodyLimitMiddleware:
    """Stops reading a body at `MAX_BODY_BYTES`.

    Starlette's RequestBodyLimitMiddleware answers in plain text, not with an `ErrorResponse`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    f"Request body exceeds {MAX_BODY_BYTES} bytes",
                )
            return message

        await self._app(scope, receive_within_limit, send)


class UnexpectedErrorMiddleware:
    """Logs an unexpected exception without its message, which can quote user text.

    An exception handler cannot do this: Starlette re-raises after it, and Uvicorn logs the message.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        try:
            await self._app(scope, receive, send)
        except Exception as error:
            stack_trace = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Unexpected %s\n%s", type(error).__name__, stack_trace)
            response = create_error_response(ErrorCode.INTERNAL_ERROR, "Internal server error")
            await response(scope, receive, send)
