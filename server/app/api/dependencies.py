from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from app.llm import LlmClient
from app.quotas import RateLimiter


@dataclass(frozen=True)
class Services:
    """What the routes use. `llm_client` is None when no model is configured."""

    rate_limiter: RateLimiter
    llm_client: LlmClient | None


async def get_services(request: Request) -> Services:
    services: Services = request.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]
