from dataclasses import dataclass
from itertools import accumulate, pairwise

from wordstair_server.schemas import ClipTimings, WordTiming
from wordstair_server.speech.aligner import Aligner, TimeRange
from wordstair_server.speech.spoken_text import build_spoken_text, tokenize_text
from wordstair_server.speech.synthesizer import SpeechSynthesizer


@dataclass(frozen=True)
class RenderedSpeech:
    mp3: bytes
    timings: ClipTimings
    is_aligned: bool


def count_utf16_code_units(text: str) -> int:
    """The app indexes JavaScript strings, whereas Python counts code points."""
    return len(text.encode("utf-16-le")) // 2


def estimate_time_ranges(readings: list[str], duration_ms: int) -> list[TimeRange]:
    """Divide `duration_ms` among `readings` in proportion to their lengths."""
    offsets = list(accumulate(map(len, readings), initial=0))
    boundaries_ms = [duration_ms * offset // offsets[-1] for offset in offsets]
    return [TimeRange(start_ms, end_ms) for start_ms, end_ms in pairwise(boundaries_ms)]


class SpeechPipeline:
    """Synthesizes, aligns and encodes a text."""

    def __init__(self, synthesizer: SpeechSynthesizer) -> None:
        self._synthesizer = synthesizer
        self._aligner = Aligner()

    def render_text(self, text: str) -> RenderedSpeech:
        """Render `text`. If alignment fails, the audio is kept and its timings are estimated."""
        waveform = self._synthesizer.synthesize_speech(build_spoken_text(text))
        tokens = tokenize_text(text)
        readings = [token.reading for token in tokens]
        aligned_ranges = self._aligner.align_phrases(readings, waveform)
        time_ranges = aligned_ranges or estimate_time_ranges(readings, waveform.duration_ms)
        words = [
            WordTiming(
                start_index=count_utf16_code_units(text[: token.start_index]),
                end_index=count_utf16_code_units(text[: token.end_index]),
                start_ms=time_range.start_ms,
                end_ms=time_range.end_ms,
            )
            for token, time_range in zip(tokens, time_ranges, strict=True)
        ]
        return RenderedSpeech(
            mp3=waveform.encode_mp3(),
            timings=ClipTimings(words=words),
            is_aligned=aligned_ranges is not None,
        )
