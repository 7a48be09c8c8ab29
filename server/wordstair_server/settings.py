"""Settings, each read from the environment variable with the same name in upper case."""

from pathlib import Path
from typing import Annotated

from pydantic import DirectoryPath, Field, PositiveFloat, PositiveInt
from pydantic_settings import BaseSettings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DEFAULT_CATALOG_PATH = SERVER_DIRECTORY.parent / "content" / "generated" / "audio-catalog.jsonl"


class Settings(BaseSettings):
    database_url: Annotated[str, Field(pattern=r"^postgresql(\+psycopg)?://")]
    broker_url: str | None = None
    catalog_path: Path = DEFAULT_CATALOG_PATH
    server_host: str = "127.0.0.1"
    server_port: int = 8000
    cors_origin_regex: str | None = None
    clip_cache_megabytes: PositiveInt = 32
    render_process_count: PositiveInt = 1
    render_queue_size: PositiveInt = 64
    render_timeout_seconds: PositiveFloat = 60


class VoiceSettings(BaseSettings):
    """Required only by the commands that use the production voice."""

    voice_model_directory: DirectoryPath
