"""Writes openapi.json: `python -m scripts.export_openapi`."""

import json
from pathlib import Path

from app.config import Settings
from app.main import create_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi() -> str:
    # The schema depends on no setting, so the required ones can stay unset.
    schema = create_app(Settings.model_construct()).openapi()
    return json.dumps(schema, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8", newline="\n")
