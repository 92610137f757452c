import threading
from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient

from app.config import Settings
from app.main import create_app
from dev.databases import prepare_database, reserve_temporary_database
from dev.processes import find_free_port
from tests.helpers import RATE_LIMIT_SECRET, execute_sql
from tests.model_endpoint import ModelEndpoint


@pytest.fixture(scope="session")
def session_database_url():
    with reserve_temporary_database() as url:
        prepare_database(url)
        yield url


@pytest.fixture
def database_url(session_database_url):
    """A migrated database with no counters."""
    execute_sql(session_database_url, "DELETE FROM request_counters")
    return session_database_url


@pytest.fixture
def missing_database_url():
    with reserve_temporary_database() as url:
        yield url


@pytest.fixture
def unreachable_database_url():
    return f"postgresql://127.0.0.1:{find_free_port()}/faena"


@pytest.fixture
def model_endpoint():
    with ModelEndpoint() as endpoint:
        threading.Thread(target=endpoint.serve_forever, args=(0.01,)).start()
        yield endpoint
        endpoint.closed_event.set()
        endpoint.shutdown()


@pytest.fixture
def create_settings(monkeypatch):
    """Builds settings that ignore the developer's environment and `.env`."""

    def create(**overrides):
        values = {
            "database_url": "postgresql:///faena",
            "rate_limit_secret": RATE_LIMIT_SECRET,
            **overrides,
        }
        with monkeypatch.context() as patch:
            for field_name in Settings.model_fields:
                patch.delenv(field_name.upper(), raising=False)
            return Settings(_env_file=None, **values)

    return create


@pytest.fixture
def create_client(create_settings, database_url, model_endpoint):
    """Starts an app on the test database and model endpoint, and returns a client of it."""
    default_values = {
        "database_url": database_url,
        "database_timeout_seconds": 30,
        "llm_base_url": model_endpoint.base_url,
        "llm_model": "test-model",
    }
    with ExitStack() as stack:

        def create(client_address="203.0.113.7", llm_client=None, **overrides):
            app = create_app(create_settings(**default_values | overrides), llm_client)
            return stack.enter_context(TestClient(app, client=(client_address, 50000)))

        yield create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def server_variables(database_url, model_endpoint):
    """The environment of a production server process."""
    return {
        "DATABASE_URL": database_url,
        "DATABASE_TIMEOUT_SECONDS": "30",
        "LLM_BASE_URL": model_endpoint.base_url,
        "LLM_MODEL": "test-model",
        "RATE_LIMIT_SECRET": RATE_LIMIT_SECRET,
    }
