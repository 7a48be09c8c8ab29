"""On-demand rendering for the API.

Synthesis and alignment hold the GIL, so in a thread they would delay requests for stored clips.
They run in AnyIO's worker processes, which it reuses, and replaces when they die.
"""

import signal
from typing import Protocol

import anyio
from anyio import to_process

from wordstair_server.rendering.clip_renderer import get_process_renderer
from wordstair_server.settings import Settings
from wordstair_server.speech.synthesizer import Voice


class RenderPool(Protocol):
    voice: Voice

    async def render_clip(self, audio_key: str) -> None: ...


def initialize_worker(database_url: str, voice: Voice) -> None:
    # Ctrl+C reaches the whole process group. The parent handles it and stops its workers.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    get_process_renderer(database_url, voice)


def render_clip_in_worker(database_url: str, voice: Voice, audio_key: str) -> None:
    initialize_worker(database_url, voice)
    get_process_renderer(database_url, voice).render_clip(audio_key)


class ProcessRenderPool:
    def __init__(self, settings: Settings, voice: Voice) -> None:
        self.voice = voice
        self._database_url = settings.database_url
        self._timeout_seconds = settings.render_timeout_seconds
        self._process_limiter = anyio.CapacityLimiter(settings.render_process_count)

    async def load_voice(self) -> None:
        """Start one worker, so that a broken model fails at startup and not on a request."""
        await to_process.run_sync(initialize_worker, self._database_url, self.voice)

    async def render_clip(self, audio_key: str) -> None:
        """Render in a worker. On timeout, kill that worker and raise TimeoutError."""
        async with self._process_limiter:
            with anyio.fail_after(self._timeout_seconds):
                await to_process.run_sync(
                    render_clip_in_worker,
                    self._database_url,
                    self.voice,
                    audio_key,
                    cancellable=True,
                )
