import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import Lifespan

from wordstair_server.api import audio_routes, health_routes
from wordstair_server.api.clip_store import ClipStore
from wordstair_server.api.errors import register_error_handlers
from wordstair_server.database import create_read_engine
from wordstair_server.rendering.render_pool import ProcessRenderPool, RenderPool
from wordstair_server.settings import Settings
from wordstair_server.speech.synthesizer import Voice


def create_base_app(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return the routes and error handlers, which need no settings."""
    app = FastAPI(title="Wordstair audio store", version="1.0.0", lifespan=lifespan)
    app.include_router(audio_routes.router)
    app.include_router(health_routes.router)
    register_error_handlers(app)
    return app


def generate_openapi_json() -> str:
    return json.dumps(create_base_app().openapi(), indent=2) + "\n"


def create_app(settings: Settings, render_pool: RenderPool) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[dict[str, object]]:
        await render_pool.load_voice()
        engine = create_read_engine(settings.database_url)
        yield {"engine": engine, "clip_store": ClipStore(settings, engine, render_pool)}
        await engine.dispose()

    app = create_base_app(manage_resources)
    if settings.cors_origin_regex:
        app.add_middleware(CORSMiddleware, allow_origin_regex=settings.cors_origin_regex)
    return app


def serve_api(settings: Settings, voice: Voice) -> None:
    uvicorn.run(
        create_app(settings, ProcessRenderPool(settings, voice)),
        host=settings.server_host,
        port=settings.server_port,
        # uvicorn logs the client address in its access log and on WebSocket handshakes.
        access_log=False,
        ws="none",
    )
