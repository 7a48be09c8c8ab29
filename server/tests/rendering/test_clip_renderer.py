from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy.exc import NoResultFound

from dev.pico_synthesizer import PICO_VOICE
from dev.processes import wait_until
from tests.support.clips import count_lock_waiters, list_clips
from wordstair_server.catalog import calculate_audio_key
from wordstair_server.rendering.clip_renderer import ClipRenderer

AUDIO_KEY = calculate_audio_key("water")


def test_two_renderers_of_one_clip_synthesize_once(engine, import_texts, synthesizer, voice):
    import_texts("water")
    renderers = [ClipRenderer(engine, voice) for _ in range(2)]
    synthesizer.unblocked.clear()

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(renderer.render_clip, AUDIO_KEY) for renderer in renderers]
        try:
            wait_until(lambda: count_lock_waiters(engine) + len(synthesizer.texts) == 2)
        finally:
            synthesizer.unblocked.set()

    assert [future.exception() for future in futures] == [None, None]
    assert synthesizer.texts == ["water"]


def test_failed_render_keeps_the_previous_rendering(engine, import_texts, synthesizer, voice):
    import_texts("water")
    ClipRenderer(engine, PICO_VOICE).render_clip(AUDIO_KEY)
    expected_columns = list_clips(engine)[0].model_dump()
    synthesizer.errors_by_text["water"] = RuntimeError("synthesis failed")

    with pytest.raises(RuntimeError, match="synthesis failed"):
        ClipRenderer(engine, voice).render_clip(AUDIO_KEY)

    assert list_clips(engine)[0].model_dump() == expected_columns


def test_key_outside_the_catalog_is_rejected(engine, voice):
    with pytest.raises(NoResultFound):
        ClipRenderer(engine, voice).render_clip(AUDIO_KEY)
