from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Protocol

from wordstair_server.speech.waveform import Waveform


class SpeechSynthesizer(Protocol):
    def synthesize_speech(self, text: str) -> Waveform: ...


@dataclass(frozen=True)
class Voice:
    """A synthesizer that is not loaded yet, identified by `name`.

    Each render process loads its own copy, so `load_synthesizer` must be picklable.
    """

    name: str
    load_synthesizer: Callable[[], SpeechSynthesizer] = field(compare=False)
