from dev.database_admin import create_database_if_missing
from dev.dev_settings import load_dev_settings
from dev.pico_synthesizer import PICO_VOICE
from wordstair_server.api.server import serve_api
from wordstair_server.catalog import import_catalog
from wordstair_server.command_errors import exit_on_expected_error
from wordstair_server.database import create_database_engine
from wordstair_server.migration import migrate_database


@exit_on_expected_error()
def run_dev_server() -> None:
    """Prepare a local database, then serve the API with the Pico voice."""
    settings = load_dev_settings()
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    engine = create_database_engine(settings.database_url)
    import_catalog(engine, settings.catalog_path)
    engine.dispose()
    serve_api(settings, PICO_VOICE)
