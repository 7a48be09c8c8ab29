from functools import cache

from sqlalchemy import Engine
from sqlmodel import Session

from wordstair_server.database import create_database_engine
from wordstair_server.models import Clip
from wordstair_server.speech.speech_pipeline import SpeechPipeline
from wordstair_server.speech.synthesizer import Voice


class ClipRenderer:
    def __init__(self, engine: Engine, voice: Voice) -> None:
        self._engine = engine
        self._voice_name = voice.name
        self._pipeline = SpeechPipeline(voice.load_synthesizer())

    def render_clip(self, audio_key: str) -> None:
        """Render and store the clip in one transaction, unless this voice already has.

        Other renderers of the clip wait for the row lock and then find it rendered. The lock
        does not block readers, and PostgreSQL releases it if this process dies.
        """
        with Session(self._engine) as session, session.begin():
            clip = session.get_one(Clip, audio_key, with_for_update=True)
            if clip.voice_name == self._voice_name:
                return
            speech = self._pipeline.render_text(clip.text)
            clip.voice_name = self._voice_name
            clip.mp3 = speech.mp3
            clip.timings = speech.timings.model_dump()
            clip.is_aligned = speech.is_aligned


@cache
def get_process_renderer(database_url: str, voice: Voice) -> ClipRenderer:
    """Return this process's renderer. Models and connections cannot be shared across processes."""
    return ClipRenderer(create_database_engine(database_url), voice)
