import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from app.api import assistant, health
from app.api.dependencies import Services
from app.config import Settings
from app.database import Database
from app.errors import register_error_handlers
from app.llm import ChatCompletionsClient, LlmClient
from app.middleware import BodyLimitMiddleware, UnexpectedErrorMiddleware
from app.quotas import RateLimiter


@asynccontextmanager
async def open_services(
    settings: Settings, llm_client: LlmClient | None
) -> AsyncIterator[Services]:
    async with AsyncExitStack() as stack:
        database = Database(settings)
        stack.push_async_callback(database.close)

        if llm_client is None and settings.llm_base_url:
            llm_client = ChatCompletionsClient(settings.llm_base_url, settings)
            stack.push_async_callback(llm_client.close)

        rate_limiter = RateLimiter(database, settings)
        task_group = await stack.enter_async_context(asyncio.TaskGroup())
        cleanup_task = task_group.create_task(rate_limiter.run_cleanup_loop())
        stack.callback(cleanup_task.cancel)

        yield Services(rate_limiter, llm_client)


def create_app(settings: Settings, llm_client: LlmClient | None = None) -> FastAPI:
    """Create the API. Without `llm_client`, it calls the endpoint that `settings` names."""

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, Services]]:
        async with open_services(settings, llm_client) as services:
            yield {"services": services}

    app = FastAPI(
        title="Faena API",
        version="1.0.0",
        lifespan=run_lifespan,
        # The contract is the committed openapi.json; the server exposes only its two routes.
        openapi_url=None,
        # Telemetry would export client addresses and exception messages.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.include_router(assistant.router)
    app.include_router(health.router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(UnexpectedErrorMiddleware)
    app.add_middleware(
        ProxyHeadersMiddleware, trusted_hosts=[str(proxy) for proxy in settings.trusted_proxies]
    )
    return app
