"""Renders every failure as `{code, message}`."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from centroid.core.errors import (
    ApiError,
    InternalError,
    InvalidInputError,
    NotFoundError,
    ServiceUnavailableError,
)
from centroid.core.schemas import ApiSchema

logger = structlog.get_logger()


class ErrorResponse(ApiSchema):
    code: str
    message: str
    fields: dict[str, str] | None = None


def _render_error(error: ApiError) -> JSONResponse:
    fields = error.fields if isinstance(error, InvalidInputError) else None
    body = ErrorResponse(code=error.code, message=error.message, fields=fields)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def _get_field_name(location: tuple[str | int, ...]) -> str:
    """Return `interests` for ("body", "interests", 3), and `body` for unparsable JSON."""
    return [part for part in location[:2] if isinstance(part, str)][-1]


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return _render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        fields = {_get_field_name(detail["loc"]): detail["msg"] for detail in error.errors()}
        return _render_error(InvalidInputError(fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(exc.IntegrityError)
    async def handle_integrity_error(request: Request, error: exc.IntegrityError) -> JSONResponse:
        # A member can be deleted between a request's visibility check and its insert.
        if isinstance(error.orig, ForeignKeyViolation):
            return _render_error(NotFoundError())
        raise error

    @app.exception_handler(exc.TimeoutError)
    @app.exception_handler(exc.OperationalError)
    async def handle_unavailable_database(request: Request, error: Exception) -> JSONResponse:
        logger.warning("database_unavailable", exc_info=error)
        return _render_error(ServiceUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return _render_error(InternalError())
