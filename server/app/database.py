import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from app.config import DatabaseSettings
from app.errors import ServiceError
from app.schemas import ErrorCode


def parse_database_url(database_url: str) -> URL:
    """Accept the `postgres://` and `postgresql://` addresses that hosts hand out."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def disable_synchronous_commit(connection: DBAPIConnection, _pool_entry: object) -> None:
    """All requests update the daily total, so waiting for the disk would serialize them.

    A database crash can lose the counts of its last second.
    """
    cursor = connection.cursor()
    cursor.execute("SET synchronous_commit = off")
    cursor.close()


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        self._timeout_seconds = settings.database_timeout_seconds
        self._engine = create_async_engine(
            parse_database_url(settings.database_url),
            # Each statement is its own transaction, so no row lock waits on the event loop.
            isolation_level="AUTOCOMMIT",
            max_overflow=0,
            pool_pre_ping=True,
        )
        event.listen(self._engine.sync_engine, "connect", disable_synchronous_commit)

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        """Lend a connection; raise `unavailable` if the block fails in the driver or times out."""
        try:
            async with asyncio.timeout(self._timeout_seconds), self._engine.connect() as connection:
                yield connection
        except TimeoutError as error:
            message = f"Database call exceeded {self._timeout_seconds:g} seconds"
            raise ServiceError(ErrorCode.UNAVAILABLE, message) from error
        except DBAPIError as error:
            message = f"Database call failed with {type(error.orig).__name__}"
            raise ServiceError(ErrorCode.UNAVAILABLE, message) from error

    async def close(self) -> None:
        await self._engine.dispose()
