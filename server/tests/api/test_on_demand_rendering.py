from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from anyio import BrokenWorkerProcess

from dev.pico_synthesizer import PICO_VOICE
from dev.processes import wait_until
from tests.support.clips import get_audio_path, list_clips
from wordstair_server.catalog import calculate_audio_key
from wordstair_server.rendering.clip_renderer import ClipRenderer


@pytest.fixture
def client(create_client, import_texts):
    import_texts("water", "bread")
    with create_client(render_queue_size=1) as client:
        yield client


@contextmanager
def fill_render_queue(client, synthesizer):
    """Keep the render of "water" in progress until exit."""
    synthesizer.unblocked.clear()
    with ThreadPoolExecutor() as executor:
        executor.submit(client.get, get_audio_path("water"))
        try:
            wait_until(lambda: "water" in synthesizer.texts)
            yield
        finally:
            synthesizer.unblocked.set()


def test_first_request_stores_only_the_requested_clip(client, engine):
    response = client.get(get_audio_path("water"))

    assert [clip.mp3 for clip in list_clips(engine)] == [response.content, None]


def test_concurrent_requests_synthesize_once(client, synthesizer):
    paths = [get_audio_path("water"), get_audio_path("water") + "/timings"] * 15

    with ThreadPoolExecutor(len(paths)) as executor:
        status_codes = {response.status_code for response in executor.map(client.get, paths)}

    assert status_codes == {200}
    assert synthesizer.texts == ["water"]


def test_clip_of_another_voice_is_rendered_again(client, engine, voice):
    ClipRenderer(engine, PICO_VOICE).render_clip(calculate_audio_key("water"))

    client.get(get_audio_path("water"))

    assert list_clips(engine)[0].voice_name == voice.name


def test_stored_clip_is_served_while_the_render_queue_is_full(client, engine, synthesizer, voice):
    ClipRenderer(engine, voice).render_clip(calculate_audio_key("bread"))

    with fill_render_queue(client, synthesizer):
        assert client.get(get_audio_path("bread")).status_code == 200


def test_full_render_queue_returns_503_with_retry_after(client, synthesizer):
    with fill_render_queue(client, synthesizer):
        response = client.get(get_audio_path("bread"))

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


def test_rejected_clip_renders_after_the_queue_drains(client, synthesizer):
    with fill_render_queue(client, synthesizer):
        client.get(get_audio_path("bread"))

    assert client.get(get_audio_path("bread")).status_code == 200


@pytest.mark.parametrize("error", [BrokenWorkerProcess(), TimeoutError()], ids=repr)
def test_interrupted_render_returns_503(client, synthesizer, error):
    synthesizer.errors_by_text["water"] = error

    assert client.get(get_audio_path("water")).status_code == 503


def test_failed_render_is_retried_on_the_next_request(client, synthesizer):
    synthesizer.errors_by_text["water"] = BrokenWorkerProcess()
    client.get(get_audio_path("water"))
    synthesizer.errors_by_text.clear()

    assert client.get(get_audio_path("water")).status_code == 200
