"""Domain errors, and the one JSON shape in which the API reports every failure."""

from collections.abc import Mapping, Sequence
from enum import StrEnum

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from starlette.exceptions import HTTPException

from raumfolio_server.schemas import ApiModel


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    CONFLICT = "conflict"
    CONTENT_TOO_LARGE = "content_too_large"
    VALIDATION_FAILED = "validation_failed"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    UNAVAILABLE = "unavailable"


ERROR_CODES_BY_STATUS = {
    400: ErrorCode.BAD_REQUEST,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    409: ErrorCode.CONFLICT,
    413: ErrorCode.CONTENT_TOO_LARGE,
    422: ErrorCode.VALIDATION_FAILED,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
    503: ErrorCode.UNAVAILABLE,
}


class FieldError(ApiModel):
    field: str = Field(description="Name of the body field or parameter, e.g. contactPhone.")
    code: str = Field(description="The violated rule, e.g. string_too_short, company_unavailable.")
    message: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: list[FieldError] = Field(description="Empty unless code is validation_failed.")


class DomainError(Exception):
    status_code: int
    field_errors: Sequence[FieldError] = ()
    headers: Mapping[str, str] | None = None


class NotFoundError(DomainError):
    status_code = 404


class ConflictError(DomainError):
    status_code = 409


class ContentTooLargeError(DomainError):
    status_code = 413


class InvalidFieldError(DomainError):
    status_code = 422

    def __init__(self, message: str, *, field: str, code: str) -> None:
        super().__init__(message)
        self.field_errors = [FieldError(field=field, code=code, message=message)]


class RateLimitError(DomainError):
    status_code = 429

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit exceeded. Retry after {retry_after_seconds} seconds.")
        self.headers = {"Retry-After": str(retry_after_seconds)}


def build_error_response(
    status_code: int,
    message: str,
    *,
    field_errors: Sequence[FieldError] = (),
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(
        code=ERROR_CODES_BY_STATUS.get(status_code, ErrorCode.BAD_REQUEST),
        message=message,
        field_errors=list(field_errors),
    )
    return JSONResponse(body.model_dump(by_alias=True), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return build_error_response(
            error.status_code, str(error), field_errors=error.field_errors, headers=error.headers
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(error.status_code, error.detail, headers=error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        """Unlike FastAPI's handler, omit the input: a lone surrogate in it cannot be encoded."""
        details = error.errors()
        if details[0]["type"] == "json_invalid" or details[0]["loc"] == ("body",):
            return build_error_response(400, "The request body is not a valid JSON object.")
        field_errors = [
            FieldError(field=detail["loc"][1], code=detail["type"], message=detail["msg"])
            for detail in details
        ]
        return build_error_response(422, "Request validation failed.", field_errors=field_errors)
