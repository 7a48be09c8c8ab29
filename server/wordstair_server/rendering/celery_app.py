"""The Celery queue that carries batches of audio keys to workers."""

import logging

from celery import Celery

from wordstair_server.rendering.clip_renderer import get_process_renderer
from wordstair_server.settings import Settings
from wordstair_server.speech.synthesizer import Voice

RENDER_TASK_NAME = "render_clips"
BATCH_SIZE = 20

logger = logging.getLogger(__name__)


def create_celery_app(settings: Settings, voice: Voice) -> Celery:
    app = Celery("wordstair", broker=settings.broker_url or f"sqla+{settings.database_url}")
    if not settings.broker_url:
        app.conf.broker_transport_options = {"pool_pre_ping": True}
    app.conf.update(
        # A worker that still runs a previous voice must not receive this voice's batches.
        task_default_queue=f"wordstair.{voice.name}",
        worker_prefetch_multiplier=1,
    )

    @app.task(name=RENDER_TASK_NAME, shared=False)
    def render_clips(audio_keys: list[str]) -> None:
        renderer = get_process_renderer(settings.database_url, voice)
        for audio_key in audio_keys:
            try:
                renderer.render_clip(audio_key)
            except Exception:
                # One failing clip must not prevent the rest of its batch.
                logger.exception("Rendering failed for audio_key=%s", audio_key)

    return app


def replace_queued_clips(app: Celery, audio_keys: list[str]) -> None:
    """Discard the queued batches, then queue `audio_keys` in order."""
    app.control.purge()
    for start_index in range(0, len(audio_keys), BATCH_SIZE):
        app.send_task(RENDER_TASK_NAME, args=[audio_keys[start_index : start_index + BATCH_SIZE]])
