import pytest

from dev.pico_synthesizer import PICO_VOICE
from tests.support.clips import list_clips
from wordstair_server.catalog import calculate_audio_key
from wordstair_server.rendering.catalog_renderer import CatalogRenderer, RenderStalledError
from wordstair_server.rendering.celery_app import RENDER_TASK_NAME, create_celery_app
from wordstair_server.rendering.clip_renderer import ClipRenderer


@pytest.fixture
def render_clips(settings, voice):
    """The Celery task, which runs in this process when called directly."""
    return create_celery_app(settings, voice).tasks[RENDER_TASK_NAME]


@pytest.fixture
def render_catalog(engine, import_texts, voice):
    import_texts("water", "bread", "milk")

    def render_catalog(queue_clips):
        CatalogRenderer(engine, voice.name, queue_clips, stall_timeout_seconds=0).render_catalog()

    return render_catalog


def test_clips_render_in_catalog_order(render_catalog, render_clips, import_texts, synthesizer):
    import_texts("milk", "bread", "water")

    render_catalog(render_clips)

    assert synthesizer.texts == ["milk", "bread", "water"]


def test_rendered_catalog_queues_nothing(render_catalog, render_clips):
    render_catalog(render_clips)
    queued_keys = []

    render_catalog(queued_keys.extend)

    assert queued_keys == []


def test_clip_of_another_voice_is_rendered_again(render_catalog, render_clips, engine, voice):
    ClipRenderer(engine, PICO_VOICE).render_clip(calculate_audio_key("bread"))

    render_catalog(render_clips)

    assert {clip.voice_name for clip in list_clips(engine)} == {voice.name}


def test_clips_lost_by_a_worker_are_queued_again(render_catalog, render_clips, synthesizer):
    render_catalog(lambda audio_keys: render_clips(audio_keys[:1]))

    assert synthesizer.texts == ["water", "bread", "milk"]


def test_without_a_worker_rendering_stops_with_the_remaining_count(render_catalog):
    with pytest.raises(RenderStalledError, match="3 remain"):
        render_catalog(lambda audio_keys: None)


def test_failing_clip_is_the_only_one_that_remains(render_catalog, render_clips, synthesizer):
    synthesizer.errors_by_text["water"] = RuntimeError("synthesis failed")

    with pytest.raises(RenderStalledError, match=f"1 remain.*{calculate_audio_key('water')}"):
        render_catalog(render_clips)


def test_broker_url_setting_replaces_the_postgresql_broker(settings, voice):
    settings.broker_url = "memory://"

    assert create_celery_app(settings, voice).conf.broker_url == "memory://"
