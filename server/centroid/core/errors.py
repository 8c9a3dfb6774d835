from typing import ClassVar


class ApiError(Exception):
    """An expected failure. Clients branch on `code`; `message` is text that a member may see."""

    status_code: int
    code: str
    message: str
    headers: ClassVar[dict[str, str]] = {}


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "This is no longer available."


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    message = "Check what you entered and try again."

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__()
        self.fields = fields


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "We're busy right now. Try again in a moment."
    headers: ClassVar[dict[str, str]] = {"Retry-After": "2"}


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "Something went wrong. Try again."
