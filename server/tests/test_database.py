import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from app.database import parse_database_url
from dev.databases import connect_to_database
from tests.helpers import execute_sql, get_error, post_assistant

OTHER_CONNECTIONS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid() "
    "AND backend_type = 'client backend'"
)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_every_postgresql_scheme_selects_psycopg(scheme):
    assert parse_database_url(f"{scheme}://db.example.com/faena").drivername == "postgresql+psycopg"


def test_holds_no_connection_during_the_model_call(create_client, model_endpoint):
    # The model answers only once 20 calls are in progress, and the pool has 5 connections.
    model_endpoint.on_request = threading.Barrier(20, timeout=20).wait
    client = create_client(rate_limit_client_per_minute=20)

    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda _: post_assistant(client), range(20)))

    assert [response.status_code for response in responses] == [200] * 20


def test_reconnects_after_the_database_closed_its_connections(client, database_url):
    post_assistant(client)
    execute_sql(database_url, f"SELECT pg_terminate_backend(pid, 5000) {OTHER_CONNECTIONS}")

    assert post_assistant(client).status_code == 200


def test_answers_503_when_the_database_does_not_answer_in_time(create_client, database_url):
    client = create_client(database_timeout_seconds=0.3)

    with connect_to_database(parse_database_url(database_url)) as connection:
        connection.exec_driver_sql("BEGIN; LOCK TABLE request_counters")
        response = post_assistant(client)

    assert get_error(response) == (503, "unavailable")
