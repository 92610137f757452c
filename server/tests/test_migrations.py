from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from app.database import parse_database_url
from app.models import Base
from dev.databases import (
    connect_to_database,
    create_alembic_config,
    create_database_if_missing,
    prepare_database,
)


def get_table_names(database_url):
    with connect_to_database(parse_database_url(database_url)) as connection:
        return sorted(inspect(connection).get_table_names())


def get_check_constraints(database_url):
    with connect_to_database(parse_database_url(database_url)) as connection:
        return inspect(connection).get_check_constraints("request_counters")


def test_migrations_go_down_and_up_again(missing_database_url):
    prepare_database(missing_database_url)
    config = create_alembic_config(missing_database_url)

    command.downgrade(config, "base")
    assert get_table_names(missing_database_url) == ["alembic_version"]

    command.upgrade(config, "head")
    assert get_table_names(missing_database_url) == ["alembic_version", "request_counters"]


def test_migrations_match_the_models(database_url):
    with connect_to_database(parse_database_url(database_url)) as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_migrated_check_constraints_match_the_models(database_url, missing_database_url):
    # compare_metadata does not compare the conditions of check constraints.
    create_database_if_missing(missing_database_url)
    with connect_to_database(parse_database_url(missing_database_url)) as connection:
        Base.metadata.create_all(connection)

    assert get_check_constraints(database_url) == get_check_constraints(missing_database_url)
