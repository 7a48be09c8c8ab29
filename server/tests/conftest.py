from unittest.mock import patch

import pytest
from sqlalchemy import delete

from dev.database_admin import create_temporary_database
from dev.dev_settings import load_dev_settings
from tests.support.clips import write_catalog
from tests.support.fakes import RecordingSynthesizer
from tests.support.tiny_vits_model import build_tiny_vits_model
from wordstair_server.catalog import import_catalog
from wordstair_server.database import create_database_engine
from wordstair_server.migration import migrate_database
from wordstair_server.models import Clip
from wordstair_server.speech.aligner import Aligner
from wordstair_server.speech.synthesizer import Voice


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(load_dev_settings().database_url) as url:
        migrate_database(url)
        yield url


@pytest.fixture
def empty_database_url():
    with create_temporary_database(load_dev_settings().database_url) as url:
        yield url


@pytest.fixture
def engine(database_url):
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        connection.execute(delete(Clip))
    yield engine
    engine.dispose()


@pytest.fixture
def settings(database_url):
    return load_dev_settings().model_copy(update={"database_url": database_url, "broker_url": None})


@pytest.fixture
def catalog_path(tmp_path):
    return tmp_path / "audio-catalog.jsonl"


@pytest.fixture
def import_texts(engine, catalog_path):
    def import_texts(*texts):
        write_catalog(catalog_path, texts)
        return import_catalog(engine, catalog_path)

    return import_texts


@pytest.fixture
def synthesizer():
    return RecordingSynthesizer()


@pytest.fixture
def voice(request, synthesizer):
    # A process caches its renderer by voice name, so each test has its own name.
    return Voice(request.node.name, lambda: synthesizer)


@pytest.fixture(scope="session")
def model_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("tiny-vits", numbered=False)
    build_tiny_vits_model(directory)
    return directory


@pytest.fixture(scope="session", autouse=True)
def share_aligner_between_pipelines():
    """Loading its dictionary for every renderer would dominate the duration of the suite."""
    with patch("wordstair_server.speech.speech_pipeline.Aligner", return_value=Aligner()):
        yield
