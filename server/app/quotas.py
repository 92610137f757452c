"""Request quotas, counted in PostgreSQL so that all workers share them.

A window opens with the first request that it counts. All times come from the database's clock.
"""

import asyncio
import logging
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import and_, bindparam, case, delete, func, or_, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.exc import IntegrityError

from app.client_key import create_client_key
from app.config import Settings
from app.database import Database
from app.errors import ServiceError
from app.models import RequestCounter
from app.schemas import ErrorCode

logger = logging.getLogger(__name__)

CLEANUP_INTERVAL_SECONDS = 600
IS_EXPIRED = RequestCounter.expires_at <= func.now()


@dataclass(frozen=True)
class Quota:
    name: str
    request_limit: int
    window: timedelta


def build_increment_statement(quotas: list[Quota]) -> Insert:
    """Increment all counters, or none if the table's check constraint rejects one.

    Takes each counter's key as a parameter named after its quota. Rows are locked in the order of
    `quotas`, which is the same for all requests, so concurrent statements cannot deadlock.
    """
    statement = insert(RequestCounter).values(
        [
            {
                "key": bindparam(quota.name),
                "request_count": 1,
                "request_limit": quota.request_limit,
                "expires_at": func.now() + quota.window,
            }
            for quota in quotas
        ]
    )
    return statement.on_conflict_do_update(
        index_elements=[RequestCounter.key],
        set_={
            "request_count": case((IS_EXPIRED, 1), else_=RequestCounter.request_count + 1),
            "request_limit": statement.excluded.request_limit,
            "expires_at": case(
                (IS_EXPIRED, statement.excluded.expires_at), else_=RequestCounter.expires_at
            ),
        },
    )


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
        self._reset_delay_query = select(func.max(RequestCounter.expires_at) - func.now()).where(
            or_(
                *(
                    and_(
                        RequestCounter.key == bindparam(quota.name),
                        RequestCounter.request_count >= quota.request_limit,
                    )
                    for quota in quotas
                )
            )
        )

    async def consume_quota(self, client_address: str) -> None:
        """Count one request against every quota, or count nothing and raise `rate_limited`."""
        client_key = create_client_key(client_address, self._secret)
        counter_keys = {
            "client_minute": f"client_minute:{client_key}",
            "client_day": f"client_day:{client_key}",
            "total_day": "total_day",
        }
        async with self._database.connect() as connection:
            try:
                await connection.execute(self._increment_statement, counter_keys)
            except IntegrityError:
                reset_delay = await connection.scalar(self._reset_delay_query, counter_keys)
                raise create_rate_limit_error(reset_delay) from None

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
        # Skipping locked rows avoids a deadlock with an increment, which is renewing them anyway.
        expired_keys = (
            select(RequestCounter.key).where(IS_EXPIRED).with_for_update(skip_locked=True)
        )
        async with self._database.connect() as connection:
            await connection.execute(
                delete(RequestCounter).where(RequestCounter.key.in_(expired_keys))
            )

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
