import time

import pytest

from tests.helpers import advance_time, execute_sql, get_error, post_assistant

LIMIT_NAMES = [
    "rate_limit_client_per_minute",
    "rate_limit_client_per_day",
    "rate_limit_total_per_day",
]


def post_forwarded(client, forwarded_for):
    return post_assistant(client, headers={"X-Forwarded-For": forwarded_for})


def get_request_counts(database_url):
    rows = execute_sql(database_url, "SELECT request_count FROM request_counters ORDER BY key")
    return [row.request_count for row in rows]


def wait_until(condition, timeout_seconds=10):
    deadline = time.monotonic() + timeout_seconds
    while not condition() and time.monotonic() < deadline:
        time.sleep(0.02)


@pytest.mark.parametrize("limit_name", LIMIT_NAMES)
def test_rejects_the_request_after_the_limit(create_client, model_endpoint, limit_name):
    client = create_client(**{limit_name: 2})

    responses = [post_assistant(client) for _ in range(3)]

    assert get_error(responses[2]) == (429, "rate_limited")
    assert len(model_endpoint.requests) == 2


@pytest.mark.parametrize("limit_name", LIMIT_NAMES)
def test_a_rejected_request_consumes_no_quota(create_client, database_url, limit_name):
    client = create_client(**{limit_name: 1})

    post_assistant(client)
    post_assistant(client)

    assert get_request_counts(database_url) == [1, 1, 1]


@pytest.mark.parametrize(("daily_limit", "expected_seconds"), [(2, 40), (1, 86_380)])
def test_retry_after_is_the_time_until_all_exhausted_quotas_reset(
    create_client, database_url, daily_limit, expected_seconds
):
    client = create_client(rate_limit_client_per_minute=1, rate_limit_client_per_day=daily_limit)
    post_assistant(client)
    advance_time(database_url, 20)

    response = post_assistant(client)

    assert int(response.headers["Retry-After"]) == pytest.approx(expected_seconds, abs=10)


def test_the_minute_counter_restarts_while_the_daily_counters_continue(create_client, database_url):
    client = create_client(rate_limit_client_per_minute=1)
    post_assistant(client)
    advance_time(database_url, 60)

    post_assistant(client)

    assert get_request_counts(database_url) == [2, 1, 2]


def test_a_restarted_counter_enforces_its_limit(create_client, database_url):
    client = create_client(rate_limit_client_per_day=1)
    post_assistant(client)
    advance_time(database_url, 86_400)

    assert [post_assistant(client).status_code for _ in range(2)] == [200, 429]


def test_a_raised_limit_applies_to_the_current_window(create_client):
    post_assistant(create_client(rate_limit_total_per_day=1))

    assert post_assistant(create_client(rate_limit_total_per_day=2)).status_code == 200


def test_clients_have_separate_quotas(create_client):
    post_assistant(create_client("203.0.113.1", rate_limit_client_per_minute=1))

    response = post_assistant(create_client("203.0.113.2", rate_limit_client_per_minute=1))

    assert response.status_code == 200


def test_clients_share_the_daily_total(create_client):
    post_assistant(create_client("203.0.113.1", rate_limit_total_per_day=1))

    response = post_assistant(create_client("203.0.113.2", rate_limit_total_per_day=1))

    assert response.status_code == 429


def test_ignores_forwarded_for_from_an_untrusted_peer(create_client):
    client = create_client(
        "203.0.113.7", rate_limit_client_per_minute=1, trusted_proxies="10.0.0.1"
    )
    post_forwarded(client, "198.51.100.1")

    assert post_forwarded(client, "198.51.100.2").status_code == 429


def test_uses_forwarded_for_from_a_trusted_proxy(create_client):
    client = create_client("10.0.0.1", rate_limit_client_per_minute=1, trusted_proxies="10.0.0.0/8")
    post_forwarded(client, "198.51.100.1")

    assert post_forwarded(client, "198.51.100.2").status_code == 200


def test_ignores_addresses_that_the_client_prepends_to_forwarded_for(create_client):
    client = create_client("10.0.0.1", rate_limit_client_per_minute=1, trusted_proxies="10.0.0.1")
    post_forwarded(client, "192.0.2.1, 198.51.100.1")

    assert post_forwarded(client, "192.0.2.2, 198.51.100.1").status_code == 429


def test_a_running_server_deletes_only_expired_counters(create_client, database_url, monkeypatch):
    monkeypatch.setattr("app.quotas.CLEANUP_INTERVAL_SECONDS", 0.02)
    post_assistant(create_client())

    advance_time(database_url, 60)
    wait_until(lambda: len(get_request_counts(database_url)) < 3)

    rows = execute_sql(database_url, "SELECT key FROM request_counters ORDER BY key")
    assert [row.key.partition(":")[0] for row in rows] == ["client_day", "total_day"]
