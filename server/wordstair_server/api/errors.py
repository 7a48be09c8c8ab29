"""Maps expected failures to responses that no cache stores."""

import logging

import sqlalchemy.exc
from anyio import BrokenWorkerProcess
from fastapi import FastAPI, Request, status
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from wordstair_server.api.clip_store import ClipNotFoundError
from wordstair_server.api.render_queue import RenderQueueFullError

RETRY_AFTER_SECONDS = 5

logger = logging.getLogger(__name__)


class ErrorBody(BaseModel):
    detail: str


def create_error_response(status_code: int, detail: str) -> JSONResponse:
    body = ErrorBody(detail=detail)
    return JSONResponse(body.model_dump(), status_code, headers={"Cache-Control": "no-store"})


def create_unavailable_response(detail: str) -> JSONResponse:
    response = create_error_response(status.HTTP_503_SERVICE_UNAVAILABLE, detail)
    response.headers["Retry-After"] = str(RETRY_AFTER_SECONDS)
    return response


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ClipNotFoundError)
    async def handle_unknown_clip(request: Request, error: Exception) -> JSONResponse:
        return create_error_response(status.HTTP_404_NOT_FOUND, "audioKey is not in the catalog")

    @app.exception_handler(RenderQueueFullError)
    async def handle_full_queue(request: Request, error: Exception) -> JSONResponse:
        return create_unavailable_response("The render queue is full")

    @app.exception_handler(BrokenWorkerProcess)
    @app.exception_handler(TimeoutError)
    async def handle_interrupted_render(request: Request, error: Exception) -> JSONResponse:
        logger.error("Rendering was interrupted for path=%s: %r", request.url.path, error)
        return create_unavailable_response("Rendering was interrupted")

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable: %r", error)
        return create_unavailable_response("The database is unavailable")
