"""The `wordstair-server` command: the production entry point."""

from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from wordstair_server.api.app import generate_openapi_json
from wordstair_server.api.server import serve_api
from wordstair_server.catalog import import_catalog
from wordstair_server.command_errors import exit_on_expected_error
from wordstair_server.database import create_database_engine
from wordstair_server.migration import migrate_database
from wordstair_server.rendering.catalog_renderer import CatalogRenderer
from wordstair_server.rendering.celery_app import create_celery_app, replace_queued_clips
from wordstair_server.settings import SERVER_DIRECTORY, Settings, VoiceSettings
from wordstair_server.speech.synthesizer import Voice
from wordstair_server.speech.vits_synthesizer import create_vits_voice

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

cli = typer.Typer(
    help="Wordstair's audio store.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def create_production_voice() -> Voice:
    return create_vits_voice(VoiceSettings().voice_model_directory)


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the latest schema."""
    migrate_database(Settings().database_url)


@cli.command("import-catalog")
def run_catalog_import() -> None:
    """Import the texts in CATALOG_PATH. Safe to repeat."""
    settings = Settings()
    engine = create_database_engine(settings.database_url)
    typer.echo(f"Clips added or reordered: {import_catalog(engine, settings.catalog_path)}")


@cli.command("serve")
def run_api() -> None:
    """Serve the HTTP API."""
    serve_api(Settings(), create_production_voice())


@cli.command("worker")
def run_worker(
    concurrency: Annotated[int, typer.Option(min=1, help="Number of render processes.")] = 1,
) -> None:
    """Run a Celery worker for render-catalog."""
    celery_app = create_celery_app(Settings(), create_production_voice())
    celery_app.worker_main(["worker", f"--concurrency={concurrency}", "--loglevel=INFO"])


@cli.command("render-catalog")
def run_catalog_rendering() -> None:
    """Render every unrendered clip through the workers, in catalog order. Safe to repeat."""
    settings = Settings()
    voice = create_production_voice()
    CatalogRenderer(
        engine=create_database_engine(settings.database_url),
        voice_name=voice.name,
        queue_clips=partial(replace_queued_clips, create_celery_app(settings, voice)),
        stall_timeout_seconds=settings.render_timeout_seconds,
    ).render_catalog()


@cli.command("export-openapi")
def export_openapi(output_path: Path = OPENAPI_PATH) -> None:
    """Write the API's OpenAPI document."""
    output_path.write_text(generate_openapi_json(), encoding="utf-8")


def main() -> None:
    with exit_on_expected_error():
        cli()
