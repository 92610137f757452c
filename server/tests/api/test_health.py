from dev.databases import create_database_if_missing


def test_is_available_with_a_model_and_a_database(client):
    assert client.get("/health").json() == {"assistant": "available"}


def test_is_not_configured_without_a_model(create_client):
    client = create_client(llm_base_url=None)

    assert client.get("/health").json() == {"assistant": "not_configured"}


def test_is_unavailable_when_the_database_is_down(create_client, unreachable_database_url):
    client = create_client(database_url=unreachable_database_url)

    assert client.get("/health").json() == {"assistant": "unavailable"}


def test_is_unavailable_before_the_migrations_have_run(missing_database_url, create_client):
    create_database_if_missing(missing_database_url)
    client = create_client(database_url=missing_database_url)

    assert client.get("/health").json() == {"assistant": "unavailable"}
