import pytest

from tests.support.clips import get_audio_path
from tests.support.outage import simulate_database_outage

AUDIO_PATH = get_audio_path("water")


@pytest.fixture(autouse=True)
def import_text(import_texts):
    import_texts("water")


def test_health_is_ok_when_the_database_answers(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", AUDIO_PATH, f"{AUDIO_PATH}/timings"])
def test_outage_returns_503_with_retry_after(client, database_url, path):
    with simulate_database_outage(database_url):
        response = client.get(path)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


def test_request_that_failed_in_an_outage_succeeds_after_it(client, database_url):
    with simulate_database_outage(database_url):
        client.get(AUDIO_PATH)

    assert client.get(AUDIO_PATH).status_code == 200


def test_connection_closed_by_an_outage_does_not_fail_the_next_request(client, database_url):
    client.get("/health")
    with simulate_database_outage(database_url):
        pass

    assert client.get("/health").status_code == 200


def test_recently_served_clip_is_available_in_an_outage(client, database_url):
    client.get(AUDIO_PATH)

    with simulate_database_outage(database_url):
        assert client.get(AUDIO_PATH).status_code == 200
