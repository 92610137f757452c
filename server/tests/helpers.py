from app.database import parse_database_url
from dev.databases import connect_to_database

RATE_LIMIT_SECRET = "0123456789abcdef0123456789abcdef"


def build_request_body(**overrides):
    return {"mode": "report", "text": "changed capacitor 45 µF", "language": "en", **overrides}


def post_assistant(client, headers=None, **overrides):
    return client.post("/assistant", json=build_request_body(**overrides), headers=headers)


def get_error(response):
    return response.status_code, response.json()["code"]


def execute_sql(database_url, statement):
    with connect_to_database(parse_database_url(database_url)) as connection:
        result = connection.exec_driver_sql(statement)
        return result.all() if result.returns_rows else None


def advance_time(database_url, seconds):
    execute_sql(
        database_url,
        f"UPDATE request_counters SET expires_at = expires_at - interval '{seconds} seconds'",
    )
