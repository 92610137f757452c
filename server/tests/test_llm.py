import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.errors import ServiceError
from app.llm import parse_completion
from dev.processes import find_free_port
from tests.helpers import get_error, post_assistant
from tests.model_endpoint import build_completion


@pytest.mark.parametrize("suffix", ["", "/"])
def test_posts_to_chat_completions_under_the_base_url(create_client, model_endpoint, suffix):
    post_assistant(create_client(llm_base_url=model_endpoint.base_url + suffix))

    assert model_endpoint.requests[0].path == "/v1/chat/completions"


@pytest.mark.parametrize("field_name", ["max_tokens", "max_completion_tokens"])
def test_sends_the_model_and_the_token_limit(create_client, model_endpoint, field_name):
    post_assistant(create_client(llm_token_limit_field=field_name))

    body = model_endpoint.requests[0].body
    assert body == {"model": "test-model", "messages": body["messages"], field_name: 4096}


@pytest.mark.parametrize(("api_key", "expected_header"), [("key-1", "Bearer key-1"), (None, None)])
def test_sends_a_bearer_token_only_with_a_key(
    create_client, model_endpoint, api_key, expected_header
):
    post_assistant(create_client(llm_api_key=api_key))

    assert model_endpoint.requests[0].authorization == expected_header


@pytest.mark.parametrize(
    ("reply_body", "expected_code"),
    [
        pytest.param(build_completion(" \n"), "model_error", id="blank"),
        pytest.param(build_completion(None), "model_error", id="null content"),
        pytest.param(build_completion("Repl", "length"), "model_truncated", id="truncated"),
        pytest.param(build_completion("Repl", "content_filter"), "model_refused", id="filtered"),
        pytest.param(build_completion(None, refusal="I can't."), "model_refused", id="refused"),
        pytest.param(build_completion("Repl", "tool_calls"), "model_error", id="tool call"),
        pytest.param(build_completion("Repl", None), "model_error", id="unfinished"),
        pytest.param(b'{"choices": []}', "model_error", id="no choices"),
        pytest.param(b'{"error": {"message": "Overloaded"}}', "model_error", id="error object"),
        pytest.param(b"<html>Sign in</html>", "model_error", id="not JSON"),
    ],
)
def test_an_unusable_reply_is_an_error(client, model_endpoint, reply_body, expected_code):
    model_endpoint.reply_body = reply_body

    assert get_error(post_assistant(client)) == (502, expected_code)


@pytest.mark.parametrize("status_code", [401, 429, 500])
def test_an_error_status_is_a_model_error(client, model_endpoint, status_code):
    model_endpoint.status_code = status_code

    assert get_error(post_assistant(client)) == (502, "model_error")


def test_does_not_follow_a_redirect(client, model_endpoint):
    model_endpoint.status_code = 307
    model_endpoint.reply_headers = {"Location": "/other"}

    post_assistant(client)

    assert [request.path for request in model_endpoint.requests] == ["/v1/chat/completions"]


def test_an_unreachable_endpoint_is_a_model_error(create_client):
    client = create_client(llm_base_url=f"http://127.0.0.1:{find_free_port()}")

    assert get_error(post_assistant(client)) == (502, "model_error")


def test_the_timeout_covers_a_reply_that_keeps_sending_bytes(create_client, model_endpoint):
    model_endpoint.is_stalled = True
    client = create_client(llm_timeout_seconds=0.2)

    assert get_error(post_assistant(client)) == (504, "model_timeout")


@settings(derandomize=True, deadline=None)
@given(st.text().filter(str.strip))
def test_parses_any_finished_text(content):
    assert parse_completion(build_completion(content)) == content.strip()


@settings(derandomize=True, deadline=None)
@given(st.integers(min_value=0, max_value=len(build_completion()) - 1))
def test_rejects_a_reply_cut_at_any_byte(byte_count):
    with pytest.raises(ServiceError):
        parse_completion(build_completion()[:byte_count])
