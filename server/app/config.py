"""Settings, read from the environment and from `.env` in the working directory."""

from typing import Annotated, Literal, Self

from pydantic import (
    Field,
    HttpUrl,
    IPvAnyNetwork,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url

# The app abandons a request after 20 seconds; the remaining 2 are for the database.
MAX_LLM_TIMEOUT_SECONDS = 18


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_timeout_seconds: PositiveFloat = 2

    @field_validator("database_url")
    @classmethod
    def reject_unparsable_url(cls, database_url: str) -> str:
        try:
            make_url(database_url)
        except ValueError:
            # The original message can quote part of the password.
            raise ValueError("expected postgresql://user:password@host:port/name") from None
        return database_url


class Settings(DatabaseSettings):
    bind_address: str = "127.0.0.1"
    port: int = Field(default=8000, ge=1, le=65535)
    worker_count: PositiveInt = 1
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = []

    llm_base_url: HttpUrl | None = None
    llm_model: str | None = None
    llm_api_key: SecretStr | None = None
    llm_timeout_seconds: float = Field(
        default=MAX_LLM_TIMEOUT_SECONDS, gt=0, le=MAX_LLM_TIMEOUT_SECONDS
    )
    llm_token_limit: PositiveInt = 4096
    llm_token_limit_field: Literal["max_tokens", "max_completion_tokens"] = "max_tokens"

    rate_limit_secret: SecretStr = Field(min_length=32)
    rate_limit_client_per_minute: PositiveInt = 10
    rate_limit_client_per_day: PositiveInt = 200
    rate_limit_total_per_day: PositiveInt = 2000

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_trusted_proxies(cls, value: object) -> object:
        if isinstance(value, str):
            return value.replace(",", " ").split()
        return value

    @model_validator(mode="after")
    def require_llm_model(self) -> Self:
        if self.llm_base_url and not self.llm_model:
            raise ValueError("LLM_MODEL is required when LLM_BASE_URL is set")
        return self
