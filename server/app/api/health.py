from fastapi import APIRouter

from app.api.dependencies import ServicesDependency
from app.schemas import AssistantStatus, HealthResponse

router = APIRouter()


@router.get("/health", operation_id="getHealth")
async def get_health(services: ServicesDependency) -> HealthResponse:
    """Say whether the assistant is available. Calls no model and consumes no quota."""
    if services.llm_client is None:
        return HealthResponse(assistant=AssistantStatus.NOT_CONFIGURED)
    if not await services.rate_limiter.is_available():
        return HealthResponse(assistant=AssistantStatus.UNAVAILABLE)
    return HealthResponse(assistant=AssistantStatus.AVAILABLE)
