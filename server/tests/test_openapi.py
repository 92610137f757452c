import json

from scripts.export_openapi import OPENAPI_PATH, render_openapi


def test_the_committed_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text(encoding="utf-8")) == json.loads(render_openapi())
