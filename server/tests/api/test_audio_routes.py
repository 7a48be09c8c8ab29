import io

import pytest
import soundfile

from tests.support.clips import get_audio_path

TEXT = "It costs $5."
AUDIO_PATH = get_audio_path(TEXT)

for_each_resource = pytest.mark.parametrize("suffix", ["", "/timings"], ids=["audio", "timings"])


@pytest.fixture(autouse=True)
def import_text(import_texts):
    import_texts(TEXT)


def test_catalog_key_returns_a_decodable_mp3(client):
    response = client.get(AUDIO_PATH)

    assert response.headers["Content-Type"] == "audio/mpeg"
    assert soundfile.info(io.BytesIO(response.content)).format == "MP3"


def test_timings_index_each_word_of_the_text(client):
    words = client.get(f"{AUDIO_PATH}/timings").json()["words"]

    assert [TEXT[word["startIndex"] : word["endIndex"]] for word in words] == ["It", "costs", "$5"]


def test_timings_lie_within_the_audio(client):
    duration_ms = soundfile.info(io.BytesIO(client.get(AUDIO_PATH).content)).duration * 1000

    words = client.get(f"{AUDIO_PATH}/timings").json()["words"]

    assert 0 <= words[0]["startMs"] < words[-1]["endMs"] <= duration_ms


@for_each_resource
def test_response_is_publicly_cacheable(client, suffix):
    assert client.get(AUDIO_PATH + suffix).headers["Cache-Control"] == "public, max-age=86400"


@for_each_resource
def test_current_etag_returns_304_without_a_body(client, suffix):
    etag = client.get(AUDIO_PATH + suffix).headers["ETag"]

    response = client.get(AUDIO_PATH + suffix, headers={"If-None-Match": etag})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


def test_stale_etag_returns_200(client):
    assert client.get(AUDIO_PATH, headers={"If-None-Match": '"stale"'}).status_code == 200


@for_each_resource
def test_unknown_key_returns_an_uncacheable_404(client, suffix):
    response = client.get(get_audio_path("Not in the catalog.") + suffix)

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-store")


@for_each_resource
@pytest.mark.parametrize("audio_key", ["a" * 15, "a" * 17, "A" * 16, "g" * 16, "a" * 16 + "%0A"])
def test_malformed_key_returns_422(client, audio_key, suffix):
    assert client.get(f"/audio/{audio_key}{suffix}").status_code == 422
