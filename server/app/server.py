"""Runs the API under Uvicorn, with the options that keep client addresses private."""

import gc
import sys
from typing import TypeVar

import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError

from app.config import Settings
from app.main import create_app

SettingsT = TypeVar("SettingsT", bound=Settings)

LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"uvicorn": {"level": "INFO"}},
}


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Return the settings, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        issues = [
            f"{str(issue['loc'][0]).upper()}: {issue['msg']}" if issue["loc"] else issue["msg"]
            for issue in error.errors()
        ]
        raise SystemExit(f"Invalid settings. {'; '.join(issues)}") from None


def create_worker_app() -> FastAPI:
    app = create_app(Settings())
    # Otherwise each full collection scans all imported modules and stalls the requests in flight.
    gc.freeze()
    return app


def run_server(app: FastAPI | str, settings: Settings) -> None:
    """Serve `app`: an instance, or the import path of a factory, which several workers need."""
    is_factory = isinstance(app, str)
    uvicorn.run(
        app,
        factory=is_factory,
        workers=settings.worker_count if is_factory else 1,
        host=settings.bind_address,
        port=settings.port,
        # psycopg cannot use the default event loop of Windows.
        loop="asyncio:SelectorEventLoop" if sys.platform == "win32" else "auto",
        log_config=LOG_CONFIG,
        # Both of these log the client address.
        access_log=False,
        ws="none",
        # Uvicorn would trust forwarded headers from loopback; create_app applies TRUSTED_PROXIES.
        proxy_headers=False,
    )
