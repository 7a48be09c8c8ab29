from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient

from tests.support.fakes import ThreadRenderPool
from wordstair_server.api.app import create_app
from wordstair_server.database import create_read_engine


@pytest.fixture
def create_client(settings, engine, voice):
    @contextmanager
    def create_client(**setting_overrides):
        read_engine = create_read_engine(settings.database_url)
        app_settings = settings.model_copy(update=setting_overrides)
        app = create_app(app_settings, read_engine, ThreadRenderPool(engine, voice))
        with TestClient(app) as client:
            yield client
            client.portal.call(read_engine.dispose)

    return create_client


@pytest.fixture
def client(create_client):
    with create_client() as client:
        yield client
