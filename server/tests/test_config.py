import pytest
from pydantic import ValidationError

from app.config import Settings


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"rate_limit_secret": "changeme"}, "rate_limit_secret"),
        ({"database_url": "sqlite:///faena.db"}, "database_url"),
        ({"database_url": "postgresql://faena:secret/faena"}, "expected postgresql://"),
        ({"llm_base_url": "https://llm.example.com/v1"}, "LLM_MODEL is required"),
        ({"llm_timeout_seconds": 19}, "llm_timeout_seconds"),
        ({"trusted_proxies": "*"}, "trusted_proxies"),
    ],
)
def test_rejects_an_invalid_setting(create_settings, overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        create_settings(**overrides)


def test_the_model_timeout_defaults_to_18_seconds(create_settings):
    assert create_settings().llm_timeout_seconds == 18


def test_reads_trusted_proxies_as_a_comma_separated_list(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "10.0.0.1, fd00::/8")

    settings = Settings(_env_file=None, database_url="postgresql://", rate_limit_secret="a" * 32)

    assert [str(proxy) for proxy in settings.trusted_proxies] == ["10.0.0.1/32", "fd00::/8"]
