"""Forced alignment with pocketsphinx."""

import re
from collections.abc import Sequence
from itertools import accumulate, pairwise
from typing import NamedTuple

from anyascii import anyascii
from pocketsphinx import Decoder

from wordstair_server.speech.pronunciation import guess_pronunciations
from wordstair_server.speech.waveform import Waveform

ACOUSTIC_MODEL_SAMPLE_RATE = 16_000
FRAME_DURATION_MS = 10
# Silence and noise segments: <sil>, [NOISE], (NULL).
FILLER_PREFIXES = ("<", "[", "(")


class TimeRange(NamedTuple):
    start_ms: int
    end_ms: int


def split_dictionary_words(phrase: str) -> list[str]:
    return re.findall(r"[a-z]\.|[a-z]+(?:'[a-z]+)*", anyascii(phrase).lower())


class Aligner:
    """Holds one decoder, so an instance is not thread-safe."""

    def __init__(self) -> None:
        self._decoder = Decoder(lm=None, bestpath=False, loglevel="FATAL")

    def align_phrases(self, phrases: Sequence[str], waveform: Waveform) -> list[TimeRange] | None:
        """Return when each of `phrases` is spoken in `waveform`, or None if alignment fails."""
        words_by_phrase = [split_dictionary_words(phrase) for phrase in phrases]
        if not all(words_by_phrase):
            return None
        words = [word for phrase_words in words_by_phrase for word in phrase_words]
        word_ranges = self._align_words(words, waveform)
        if len(word_ranges) != len(words):
            return None
        phrase_offsets = accumulate(map(len, words_by_phrase), initial=0)
        return [
            TimeRange(word_ranges[start_index].start_ms, word_ranges[end_index - 1].end_ms)
            for start_index, end_index in pairwise(phrase_offsets)
        ]

    def _align_words(self, words: list[str], waveform: Waveform) -> list[TimeRange]:
        for word in words:
            if self._decoder.lookup_word(word) is None:
                self._add_word(word)
        self._decoder.set_align_text(" ".join(words))
        self._decoder.start_utt()
        self._decoder.process_raw(waveform.encode_pcm16(ACOUSTIC_MODEL_SAMPLE_RATE), full_utt=True)
        self._decoder.end_utt()
        return [
            TimeRange(
                segment.start_frame * FRAME_DURATION_MS, (segment.end_frame + 1) * FRAME_DURATION_MS
            )
            for segment in self._decoder.seg() or []
            if not segment.word.startswith(FILLER_PREFIXES)
        ]

    def _add_word(self, word: str) -> None:
        pronunciations = guess_pronunciations(word, self._decoder.lookup_word)
        for variant_number, phones in enumerate(pronunciations, start=1):
            variant_name = word if variant_number == 1 else f"{word}({variant_number})"
            self._decoder.add_word(variant_name, phones, update=False)
