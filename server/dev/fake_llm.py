class FakeLlmClient:
    """Stands in for a model: returns the source text under a label that says so."""

    LABEL = "[Stand-in model: text unchanged / Modelo simulado: texto sin cambios]"

    async def generate_text(self, system_prompt: str, source_text: str) -> str:
        return f"{self.LABEL}\n\n{source_text.removeprefix(self.LABEL).strip()}"
