import pytest
from fastapi.testclient import TestClient

from tests.support.fakes import ThreadRenderPool
from wordstair_server.api.app import create_app


@pytest.fixture
def create_client(settings, engine, voice):
    def create_client(**setting_overrides):
        app_settings = settings.model_copy(update=setting_overrides)
        return TestClient(create_app(app_settings, ThreadRenderPool(engine, voice)))

    return create_client


@pytest.fixture
def client(create_client):
    with create_client() as client:
        yield client
