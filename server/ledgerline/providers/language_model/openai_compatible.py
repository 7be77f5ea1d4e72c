"""`POST /chat/completions` with output constrained to a JSON schema."""

import json

from pydantic import BaseModel, Field
from pydantic_settings import SettingsConfigDict

from ledgerline.providers.json_responses import parse_response
from ledgerline.providers.language_model.protocol import OutputT
from ledgerline.providers.model_server import ModelServerClient, ModelServerSettings


class LanguageModelSettings(ModelServerSettings):
    model_config = SettingsConfigDict(env_prefix="LANGUAGE_MODEL_")

    # The default leaves room for instructions and output in a context of 8,000 tokens.
    max_input_length: int = Field(default=16_000, ge=4000)


class CompletionMessage(BaseModel):
    content: str


class CompletionChoice(BaseModel):
    message: CompletionMessage


class CompletionResponse(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class OpenAiCompatibleLanguageModel:
    def __init__(self, settings: LanguageModelSettings) -> None:
        self.max_input_length = settings.max_input_length
        self._model = settings.model
        self._client = ModelServerClient(settings, max_retry_count=2)

    def generate_output(
        self, instructions: str, untrusted_input: BaseModel, output_type: type[OutputT]
    ) -> OutputT:
        schema = output_type.model_json_schema()
        # Servers enforce the schema while sampling, but do not all show it to the model.
        system_text = f"{instructions}\n\nRespond with JSON of this schema: {json.dumps(schema)}"
        request = {
            "model": self._model,
            "messages": [
                {"role": "system", "content": system_text},
                {"role": "user", "content": untrusted_input.model_dump_json()},
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": output_type.__name__, "schema": schema},
            },
            "temperature": 0.2,
        }
        content = self._client.post("chat/completions", json=request)
        response = parse_response(CompletionResponse, content)
        return parse_response(output_type, response.choices[0].message.content)
