"""Creates, migrates and drops the databases of the dev entry, the tests and the benchmark."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, NullPool, create_engine, text

from app.database import parse_database_url
from dev.settings import DevSettings

SERVER_DIRECTORY = Path(__file__).parents[1]
CONNECT_TIMEOUT_SECONDS = 5


def connect_to_database(url: URL) -> Connection:
    return create_engine(
        url,
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    ).connect()


def create_database_if_missing(database_url: str) -> None:
    url = parse_database_url(database_url)
    with connect_to_database(url.set(database="postgres")) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if url.database and not connection.scalar(query, {"name": url.database}):
            quoted_name = connection.dialect.identifier_preparer.quote(url.database)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def drop_database(database_url: str) -> None:
    url = parse_database_url(database_url)
    with connect_to_database(url.set(database="postgres")) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(str(url.database))
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    create_database_if_missing(database_url)
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def reserve_temporary_database() -> Iterator[str]:
    """Yield the URL of a uniquely named database on the dev server, and drop it afterwards.

    The database does not exist until the caller creates it.
    """
    dev_url = parse_database_url(DevSettings().database_url)
    url = dev_url.set(database=f"faena_test_{uuid.uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    try:
        yield database_url
    finally:
        drop_database(database_url)
