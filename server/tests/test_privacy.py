import httpx2
import pytest

from dev.processes import start_server_process
from tests.helpers import execute_sql, get_error, post_assistant

PRIVATE_TEXT = "gate code 4471#"


class CrashingLlmClient:
    async def generate_text(self, system_prompt, source_text):
        raise ValueError(source_text)


def test_the_database_holds_neither_text_nor_address(create_client, database_url):
    post_assistant(create_client("203.0.113.7"), text=PRIVATE_TEXT)

    rows = execute_sql(database_url, "SELECT * FROM request_counters")

    assert len(rows) == 3
    assert PRIVATE_TEXT not in str(rows)
    assert "203.0.113.7" not in str(rows)


@pytest.mark.parametrize("overrides", [{"text": PRIVATE_TEXT * 1000}, {"mode": PRIVATE_TEXT}])
def test_a_validation_error_does_not_echo_the_input(client, overrides):
    assert PRIVATE_TEXT not in post_assistant(client, **overrides).text


@pytest.mark.parametrize("status_code", [200, 400])
def test_a_model_error_does_not_quote_the_reply(client, model_endpoint, caplog, status_code):
    model_endpoint.status_code = status_code
    model_endpoint.reply_body = PRIVATE_TEXT.encode()

    response = post_assistant(client)

    assert "model_error" in caplog.text
    assert PRIVATE_TEXT not in response.text + caplog.text


def test_an_unexpected_exception_is_logged_without_its_message(create_client, caplog):
    response = post_assistant(create_client(llm_client=CrashingLlmClient()), text=PRIVATE_TEXT)

    assert get_error(response) == (500, "internal_error")
    assert "Unexpected ValueError" in caplog.text
    assert PRIVATE_TEXT not in response.text + caplog.text


def test_the_server_log_holds_neither_text_nor_address(server_variables, model_endpoint):
    model_endpoint.status_code = 500
    variables = server_variables | {"TRUSTED_PROXIES": "127.0.0.1"}

    with start_server_process("app", variables) as server:
        server.wait_until_ready()
        with httpx2.Client(base_url=server.url, trust_env=False) as client:
            post_assistant(client, headers={"X-Forwarded-For": "203.0.113.7"}, text=PRIVATE_TEXT)
        log = server.read_log()

    assert "Model endpoint answered HTTP 500" in log
    assert PRIVATE_TEXT not in log
    assert "203.0.113.7" not in log
