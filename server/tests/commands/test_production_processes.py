"""The production commands as real processes, with the tiny VITS model."""

import io
import sys
from pathlib import Path

import httpx2
import soundfile
from sqlmodel import Session

from dev.processes import LOOPBACK_HOST, run_process_group, wait_for_server, wait_until
from tests.support.clips import count_lock_waiters, get_audio_path, list_clips
from tests.support.tiny_vits_model import SAMPLE_RATE
from wordstair_server.catalog import calculate_audio_key
from wordstair_server.models import Clip
from wordstair_server.rendering.celery_app import (
    BATCH_SIZE,
    create_celery_app,
    replace_queued_clips,
)
from wordstair_server.speech.vits_synthesizer import create_vits_voice

EXECUTABLE = str(Path(sys.executable).with_name("wordstair-server"))


def test_serve_renders_a_clip_with_the_vits_voice(import_texts, port, log_path):
    import_texts("water")

    with run_process_group([EXECUTABLE, "serve"], {}, log_path) as process:
        wait_for_server(process, port, log_path)
        url = f"http://{LOOPBACK_HOST}:{port}{get_audio_path('water')}"
        response = httpx2.get(url, timeout=None)

    assert soundfile.info(io.BytesIO(response.content)).samplerate == SAMPLE_RATE


def test_render_catalog_finishes_the_batch_of_a_killed_worker(
    run_command, engine, import_texts, settings, model_directory, log_path
):
    texts = [f"room {number}" for number in range(BATCH_SIZE + 1)]
    audio_keys = [calculate_audio_key(text) for text in texts]
    import_texts(*texts)
    celery_app = create_celery_app(settings, create_vits_voice(model_directory))
    replace_queued_clips(celery_app, audio_keys)
    # The row lock holds the worker in the middle of a batch, where leaving the block kills it.
    with Session(engine) as session:
        session.get(Clip, audio_keys[1], with_for_update=True)
        with run_process_group([EXECUTABLE, "worker"], {}, log_path):
            wait_until(lambda: count_lock_waiters(engine) == 1)

    with run_process_group([EXECUTABLE, "worker"], {}, log_path):
        exit_status = run_command("render-catalog")

    assert exit_status == 0
    assert {clip.voice_name for clip in list_clips(engine)} == {"tiny-vits"}
