import httpx2
import pytest

from dev.databases import reserve_temporary_database
from dev.processes import start_server_process
from tests.helpers import post_assistant


def run_until_exit(module_name, variables):
    with start_server_process(module_name, variables) as server:
        return server.process.wait(timeout=60), server.read_log().splitlines()


@pytest.fixture(scope="module")
def dev_client():
    """A client of the dev entry, started on a database that does not exist yet."""
    with (
        reserve_temporary_database() as url,
        start_server_process("dev", {"DATABASE_URL": url}) as server,
        httpx2.Client(base_url=server.url, trust_env=False) as client,
    ):
        server.wait_until_ready()
        yield client


def test_the_dev_entry_creates_and_migrates_its_database(dev_client):
    assert dev_client.get("/health").json() == {"assistant": "available"}


def test_the_dev_entry_labels_the_stand_in_model(dev_client):
    assert post_assistant(dev_client).json()["text"].startswith("[Stand-in model")


def test_the_dev_entry_opens_cors(dev_client):
    response = post_assistant(dev_client, headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Allow-Origin"] == "*"


def test_the_dev_entry_uses_a_configured_model(database_url, model_endpoint):
    variables = {"DATABASE_URL": database_url, "LLM_BASE_URL": model_endpoint.base_url}

    with (
        start_server_process("dev", variables) as server,
        httpx2.Client(base_url=server.url, trust_env=False) as client,
    ):
        server.wait_until_ready()
        response = post_assistant(client)

    assert response.json() == {"text": "Replaced the capacitor."}


def test_the_dev_entry_reports_an_unreachable_database_in_one_line(unreachable_database_url):
    exit_code, log_lines = run_until_exit("dev", {"DATABASE_URL": unreachable_database_url})

    assert exit_code == 1
    assert len(log_lines) == 1
    assert "install and start PostgreSQL" in log_lines[0]


def test_the_production_entry_names_the_missing_settings():
    assert run_until_exit("app", {}) == (
        1,
        ["Invalid settings. DATABASE_URL: Field required; RATE_LIMIT_SECRET: Field required"],
    )
