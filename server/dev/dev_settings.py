from pathlib import Path

from wordstair_server.settings import Settings

DEV_ENV_PATH = Path(__file__).with_name("dev.env")


def load_dev_settings() -> Settings:
    return Settings(_env_file=DEV_ENV_PATH)
