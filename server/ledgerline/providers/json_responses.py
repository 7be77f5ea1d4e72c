from typing import TypeVar

from pydantic import BaseModel, ValidationError

from ledgerline.providers.errors import ProviderError

ModelT = TypeVar("ModelT", bound=BaseModel)


class InvalidResponseError(ProviderError):
    pass


def parse_response(model_type: type[ModelT], content: str | bytes) -> ModelT:
    """The error does not quote `content`, which would put client data into logs."""
    try:
        return model_type.model_validate_json(content)
    except ValidationError as error:
        error_types = sorted({detail["type"] for detail in error.errors()})
        raise InvalidResponseError(f"invalid {model_type.__name__}: errors={error_types}") from None
