import pytest

from app.prompts import build_system_prompt
from app.schemas import AssistantMode, Language


def test_each_mode_and_language_has_its_own_prompt():
    prompts = {
        build_system_prompt(mode, language) for mode in AssistantMode for language in Language
    }

    assert len(prompts) == 8


@pytest.mark.parametrize("mode", AssistantMode)
@pytest.mark.parametrize(
    "rule",
    [
        "exactly as written",
        "Keep every negation",
        "Invent nothing",
        "Do not diagnose equipment, certify safety or code compliance, or judge prices or tax",
        "as plain text",
    ],
)
def test_every_mode_states_the_rule(mode, rule):
    assert rule in build_system_prompt(mode, Language.ENGLISH)
