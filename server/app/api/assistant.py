from fastapi import APIRouter, Request

from app.api.dependencies import ServicesDependency
from app.errors import ServiceError
from app.prompts import build_system_prompt
from app.schemas import AssistantRequest, AssistantResponse, ErrorCode, ErrorResponse

router = APIRouter()


@router.post(
    "/assistant",
    operation_id="runAssistant",
    responses={
        413: {"model": ErrorResponse, "description": "`text_too_long`"},
        422: {"model": ErrorResponse, "description": "`invalid_request`"},
        429: {
            "model": ErrorResponse,
            "description": "`rate_limited`",
            "headers": {
                "Retry-After": {
                    "description": "Seconds until every exhausted quota has reset.",
                    "schema": {"type": "integer"},
                }
            },
        },
        500: {"model": ErrorResponse, "description": "`internal_error`"},
        502: {
            "model": ErrorResponse,
            "description": "`model_refused`, `model_truncated` or `model_error`",
        },
        503: {"model": ErrorResponse, "description": "`not_configured` or `unavailable`"},
        504: {"model": ErrorResponse, "description": "`model_timeout`"},
    },
)
async def run_assistant(
    body: AssistantRequest, request: Request, services: ServicesDependency
) -> AssistantResponse:
    """Draft a report or a customer message from `text`, improve it or translate it."""
    if services.llm_client is None:
        raise ServiceError(ErrorCode.NOT_CONFIGURED, "LLM_BASE_URL is not set")

    await services.rate_limiter.consume_quota(request.client.host if request.client else "")

    system_prompt = build_system_prompt(body.mode, body.language)
    text = await services.llm_client.generate_text(system_prompt, body.text)
    return AssistantResponse(text=text)
