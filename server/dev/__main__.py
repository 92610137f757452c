"""Dev entry: `python -m dev`."""

from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy.exc import DBAPIError

from app.main import create_app
from app.server import load_settings, run_server
from dev.databases import prepare_database
from dev.fake_llm import FakeLlmClient
from dev.settings import DevSettings


def run_dev_server() -> None:
    settings = load_settings(DevSettings)
    try:
        prepare_database(settings.database_url)
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(
            "The assistant server did not start: install and start PostgreSQL and give your user "
            'a role (createuser --createdb "$USER", as a PostgreSQL superuser), or set '
            f"DATABASE_URL in server/.env. Cause: {reason}"
        ) from None

    llm_client = None
    if settings.llm_base_url is None:
        llm_client = FakeLlmClient()
        print(
            "Using the stand-in model. Set LLM_BASE_URL and LLM_MODEL for a real one.", flush=True
        )

    app = create_app(settings, llm_client)
    # The browser preview runs on another origin. Phones do not apply CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    run_server(app, settings)


if __name__ == "__main__":
    run_dev_server()
