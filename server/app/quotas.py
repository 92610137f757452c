"""Request quotas, counted in PostgreSQL so that all workers share them."""

import asyncio
import logging
import math
from contextlib import suppress
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from app.client_key import create_client_key
from app.config import Settings
from app.database import Database
from app.errors import ServiceError
from app.models import RequestCounter
from app.quota_statements import (
    Quota,
    build_cleanup_statement,
    build_increment_statement,
    build_reset_delay_query,
)
from app.schemas import ErrorCode

logger = logging.getLogger(__name__)

CLEANUP_INTERVAL_SECONDS = 600


class RateLimiter:
    def __init__(self, database: Database, settings: Settings) -> None:
        self._database = database
        self._secret = settings.rate_limit_secret.get_secret_value()
        quotas = [
            Quota("client_minute", settings.rate_limit_client_per_minute, timedelta(minutes=1)),
            Quota("client_day", settings.rate_limit_client_per_day, timedelta(days=1)),
            Quota("total_day", settings.rate_limit_total_per_day, timedelta(days=1)),
        ]
        self._increment_statement = build_increment_statement(quotas)
        self._reset_delay_query = build_reset_delay_query(quotas)

    async def consume_quota(self, client_address: str) -> None:
        """Count one request against every quota, or count nothing and raise `rate_limited`."""
        client_key = create_client_key(client_address, self._secret)
        counter_keys = {
            "client_minute": f"client_minute:{client_key}",
            "client_day": f"client_day:{client_key}",
            "total_day": "total_day",
        }
        async with self._database.connect() as connection:
            # IntegrityError means that a concurrent request took the last unit of a quota.
            with suppress(IntegrityError):
                if await connection.scalar(self._increment_statement, counter_keys):
                    return
            reset_delay = await connection.scalar(self._reset_delay_query, counter_keys)
        raise create_rate_limit_error(reset_delay)

    async def is_available(self) -> bool:
        """Return whether the database answers and has been migrated."""
        try:
            async with self._database.connect() as connection:
                await connection.execute(select(RequestCounter.key).limit(1))
        except ServiceError as error:
            logger.warning("Health check failed: %s", error.message)
            return False
        return True

    async def delete_expired_counters(self) -> None:
        async with self._database.connect() as connection:
            await connection.execute(build_cleanup_statement())

    async def run_cleanup_loop(self) -> None:
        while True:
            try:
                await self.delete_expired_counters()
            except ServiceError as error:
                logger.warning("Expired counters were not deleted: %s", error.message)
            await asyncio.sleep(CLEANUP_INTERVAL_SECONDS)


def create_rate_limit_error(reset_delay: timedelta | None) -> ServiceError:
    # The window can end between the rejected increment and the query for reset_delay.
    retry_seconds = max(1, math.ceil(reset_delay.total_seconds())) if reset_delay else 1
    return ServiceError(
        ErrorCode.RATE_LIMITED,
        f"Request quota exhausted; retry after {retry_seconds} seconds",
        headers={"Retry-After": str(retry_seconds)},
    )
