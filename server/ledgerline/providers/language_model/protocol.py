from typing import Protocol, TypeVar

from pydantic import BaseModel

OutputT = TypeVar("OutputT", bound=BaseModel)


class LanguageModel(Protocol):
    # The number of characters of transcript that fit into one request.
    max_input_length: int

    def generate_output(
        self, instructions: str, untrusted_input: BaseModel, output_type: type[OutputT]
    ) -> OutputT:
        """Raises ProviderError on failure, and for output that is not a valid `output_type`."""
