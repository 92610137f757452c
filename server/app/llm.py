"""The client of a chat-completions endpoint."""

import asyncio
from http import HTTPStatus
from typing import Protocol

import aiohttp
from pydantic import BaseModel, Field, HttpUrl, ValidationError

from app.config import Settings
from app.errors import ServiceError
from app.schemas import ErrorCode


class LlmClient(Protocol):
    async def generate_text(self, system_prompt: str, source_text: str) -> str:
        """Return a complete, non-empty reply, or raise `ServiceError`."""


class CompletionMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage = CompletionMessage()
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


def parse_completion(response_body: bytes) -> str:
    """Return the text of a chat completion that the model finished normally."""
    try:
        choice = Completion.model_validate_json(response_body).choices[0]
    except ValidationError:
        # The ValidationError quotes the reply, so it is not chained.
        raise ServiceError(ErrorCode.MODEL_ERROR, "Model reply is not a chat completion") from None

    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise ServiceError(ErrorCode.MODEL_REFUSED, "Model refused or filtered the request")
    if choice.finish_reason == "length":
        raise ServiceError(ErrorCode.MODEL_TRUNCATED, "Model reply reached the token limit")
    if choice.finish_reason != "stop":
        raise ServiceError(ErrorCode.MODEL_ERROR, "Model reply has no finish_reason 'stop'")

    text = (choice.message.content or "").strip()
    if not text:
        raise ServiceError(ErrorCode.MODEL_ERROR, "Model reply has empty content")
    return text


class ChatCompletionsClient:
    def __init__(self, base_url: HttpUrl, settings: Settings) -> None:
        self._url = f"{str(base_url).rstrip('/')}/chat/completions"
        self._settings = settings
        api_key = settings.llm_api_key
        self._session = aiohttp.ClientSession(
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            # The quotas bound concurrency; a connection limit would only queue accepted requests.
            connector=aiohttp.TCPConnector(limit=0),
        )

    async def generate_text(self, system_prompt: str, source_text: str) -> str:
        request_body = {
            "model": self._settings.llm_model,
            "messages": [
                {"role": "system", "content": system_prompt},
                {"role": "user", "content": source_text},
            ],
            self._settings.llm_token_limit_field: self._settings.llm_token_limit,
        }
        timeout_seconds = self._settings.llm_timeout_seconds
        try:
            async with (
                asyncio.timeout(timeout_seconds),
                # A redirect would send the text to a host that nobody configured.
                self._session.post(self._url, json=request_body, allow_redirects=False) as response,
            ):
                response_body = await response.read()
        except TimeoutError:
            message = f"Model call exceeded {timeout_seconds:g} seconds"
            raise ServiceError(ErrorCode.MODEL_TIMEOUT, message) from None
        except aiohttp.ClientError as error:
            message = f"Model call failed with {type(error).__name__}"
            raise ServiceError(ErrorCode.MODEL_ERROR, message) from None

        if response.status != HTTPStatus.OK:
            message = f"Model endpoint answered HTTP {response.status}"
            raise ServiceError(ErrorCode.MODEL_ERROR, message)
        return parse_completion(response_body)

    async def close(self) -> None:
        await self._session.close()
