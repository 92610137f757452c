"""Request and response bodies. The app's TypeScript types are generated from them."""

from enum import StrEnum

from pydantic import BaseModel, Field, field_validator

MAX_TEXT_LENGTH = 10_000


class AssistantMode(StrEnum):
    REPORT = "report"
    MESSAGE = "message"
    IMPROVE = "improve"
    TRANSLATE = "translate"


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


class AssistantRequest(BaseModel):
    mode: AssistantMode
    text: str = Field(min_length=1, max_length=MAX_TEXT_LENGTH, description="The source text.")
    language: Language = Field(description="The language of the result.")

    @field_validator("text")
    @classmethod
    def reject_blank_text(cls, text: str) -> str:
        if text.isspace():
            raise ValueError("text must contain a non-whitespace character")
        return text


class AssistantResponse(BaseModel):
    text: str = Field(description="The result, as plain text.")


class AssistantStatus(StrEnum):
    """`not_configured`: the server has no model. `unavailable`: a temporary failure."""

    AVAILABLE = "available"
    NOT_CONFIGURED = "not_configured"
    UNAVAILABLE = "unavailable"


class HealthResponse(BaseModel):
    assistant: AssistantStatus


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    TEXT_TOO_LONG = "text_too_long"
    RATE_LIMITED = "rate_limited"
    NOT_CONFIGURED = "not_configured"
    UNAVAILABLE = "unavailable"
    MODEL_TIMEOUT = "model_timeout"
    MODEL_REFUSED = "model_refused"
    MODEL_TRUNCATED = "model_truncated"
    MODEL_ERROR = "model_error"
    INTERNAL_ERROR = "internal_error"


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str = Field(description="Technical English, for developers. Never holds user text.")
