import asyncio
import threading

from dev.pico_synthesizer import PicoSynthesizer
from wordstair_server.rendering.clip_renderer import ClipRenderer


class RecordingSynthesizer:
    """Pico, with a record of its texts and switches that make it block or fail."""

    def __init__(self):
        self.texts = []
        self.errors_by_text = {}
        self.unblocked = threading.Event()
        self.unblocked.set()

    def synthesize_speech(self, text):
        self.texts.append(text)
        self.unblocked.wait()
        if text in self.errors_by_text:
            raise self.errors_by_text[text]
        return PicoSynthesizer().synthesize_speech(text)


class ThreadRenderPool:
    """Renders in this process, where a test can control the synthesizer."""

    def __init__(self, engine, voice):
        self.voice = voice
        self._renderer = ClipRenderer(engine, voice)

    async def render_clip(self, audio_key):
        await asyncio.to_thread(self._renderer.render_clip, audio_key)
