import secrets

from pydantic import Field, PositiveInt, SecretStr

from app.config import Settings


class DevSettings(Settings):
    """Defaults with which the server runs on a developer's machine without a `.env`."""

    # No host and no user: the local socket, as the current OS user.
    database_url: str = Field(default="postgresql:///faena_dev", repr=False)
    # All interfaces, so that a phone on the same network can connect.
    bind_address: str = "0.0.0.0"
    # A local endpoint that serves a single model accepts any name.
    llm_model: str | None = "default"
    rate_limit_secret: SecretStr = Field(default_factory=lambda: SecretStr(secrets.token_hex(32)))
    rate_limit_client_per_minute: PositiveInt = 60
