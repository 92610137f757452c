"""Production entry: `python -m app`."""

from app.config import Settings
from app.server import load_settings, run_server

if __name__ == "__main__":
    run_server("app.server:create_worker_app", load_settings(Settings))
