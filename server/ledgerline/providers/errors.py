class ProviderError(Exception):
    """The provider refused the request or was unreachable, so the request had no effect."""


class UnknownOutcomeError(ProviderError):
    """The request may have taken effect, for example when the response timed out."""
