"""Quotas under concurrency, against real server processes."""

import asyncio
from collections import Counter

import aiohttp

from dev.processes import start_server_process
from tests.helpers import build_request_body, execute_sql


async def count_statuses(server_urls):
    """Send one request to each URL at once, each claiming a different forwarded address."""

    async def post_request(session, server_url, index):
        headers = {"X-Forwarded-For": f"192.0.2.{index}"}
        url = f"{server_url}/assistant"
        async with session.post(url, json=build_request_body(), headers=headers) as response:
            await response.read()
            return response.status

    async with aiohttp.ClientSession(connector=aiohttp.TCPConnector(limit=0)) as session:
        requests = [post_request(session, url, index) for index, url in enumerate(server_urls)]
        return Counter(await asyncio.gather(*requests))


def test_two_workers_pass_exactly_50_of_200_requests_from_one_client(
    server_variables, model_endpoint
):
    variables = server_variables | {"WORKER_COUNT": "2", "RATE_LIMIT_CLIENT_PER_MINUTE": "50"}

    with start_server_process("app", variables) as server:
        server.wait_until_ready(worker_count=2)
        status_counts = asyncio.run(count_statuses([server.url] * 200))

    assert status_counts == {200: 50, 429: 150}
    assert len(model_endpoint.requests) == 50


def test_two_servers_count_exactly_50_of_200_clients(
    server_variables, model_endpoint, database_url
):
    variables = server_variables | {
        "TRUSTED_PROXIES": "127.0.0.1",
        "RATE_LIMIT_TOTAL_PER_DAY": "50",
    }

    with (
        start_server_process("app", variables) as first_server,
        start_server_process("app", variables) as second_server,
    ):
        first_server.wait_until_ready()
        second_server.wait_until_ready()
        status_counts = asyncio.run(count_statuses([first_server.url, second_server.url] * 100))

    client_counters = execute_sql(
        database_url, "SELECT key FROM request_counters WHERE starts_with(key, 'client_day')"
    )
    assert status_counts == {200: 50, 429: 150}
    assert len(model_endpoint.requests) == 50
    assert len(client_counters) == 50
