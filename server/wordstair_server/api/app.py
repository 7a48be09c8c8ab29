import json

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy.ext.asyncio import AsyncEngine

from wordstair_server.api import audio_routes, health_routes
from wordstair_server.api.clip_store import ClipStore
from wordstair_server.api.errors import register_error_handlers
from wordstair_server.rendering.render_pool import RenderPool
from wordstair_server.settings import Settings


def create_base_app() -> FastAPI:
    """Return the routes and error handlers, which need no settings."""
    app = FastAPI(title="Wordstair audio store", version="1.0.0")
    app.include_router(audio_routes.router)
    app.include_router(health_routes.router)
    register_error_handlers(app)
    return app


def generate_openapi_json() -> str:
    return json.dumps(create_base_app().openapi(), indent=2) + "\n"


def create_app(settings: Settings, engine: AsyncEngine, render_pool: RenderPool) -> FastAPI:
    app = create_base_app()
    app.state.engine = engine
    app.state.clip_store = ClipStore(settings, engine, render_pool)
    if settings.cors_origin_regex:
        app.add_middleware(CORSMiddleware, allow_origin_regex=settings.cors_origin_regex)
    return app
