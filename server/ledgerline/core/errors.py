"""Errors that the API reports. `message` is shown to the user; `code` is for the app's logic."""

from http import HTTPStatus


class ApiError(Exception):
    status: HTTPStatus

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.field = field


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__("unauthorized", "Sign in again to continue.")


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    """Also raised for a row that exists but that the actor may not read."""

    status = HTTPStatus.NOT_FOUND

    def __init__(self, message: str, *, code: str = "not_found") -> None:
        super().__init__(code, message)


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class IdReusedError(ConflictError):
    def __init__(self) -> None:
        super().__init__("id_reused", "This was already saved with different content.")


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
