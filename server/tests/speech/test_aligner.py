import numpy as np
import pytest
import soxr

from dev.pico_synthesizer import SAMPLE_RATE, PicoSynthesizer
from wordstair_server.speech.aligner import Aligner
from wordstair_server.speech.waveform import Waveform

SILENCE_THRESHOLD = 0.01
PAUSE = np.zeros(SAMPLE_RATE // 4, dtype=np.float32)
TOLERANCE_MS = 80


def synthesize_with_known_boundaries(phrases):
    """Join separately spoken phrases, and return the samples and each start and end in ms."""
    samples = PAUSE
    boundaries_ms = []
    for phrase in phrases:
        phrase_samples = PicoSynthesizer().synthesize_speech(phrase).samples
        audible_indexes = np.flatnonzero(np.abs(phrase_samples) > SILENCE_THRESHOLD)
        boundaries_ms += list((len(samples) + audible_indexes[[0, -1]]) * 1000 / SAMPLE_RATE)
        samples = np.concatenate([samples, phrase_samples, PAUSE])
    return samples, boundaries_ms


@pytest.mark.parametrize(
    ("phrases", "sample_rate"),
    [
        pytest.param(["many", "yellow", "lemons"], 16_000, id="dictionary words"),
        pytest.param(["only", "ninety-nine dollars", "now"], 16_000, id="multi-word phrase"),
        pytest.param(["Zoë", "Murakamian", "unmellowing"], 16_000, id="unknown words"),
        pytest.param(["many", "yellow", "lemons"], 22_050, id="production sample rate"),
    ],
)
def test_aligned_boundaries_are_near_the_true_ones(phrases, sample_rate):
    samples, expected_boundaries_ms = synthesize_with_known_boundaries(phrases)
    waveform = Waveform(soxr.resample(samples, SAMPLE_RATE, sample_rate), sample_rate)

    time_ranges = Aligner().align_phrases(phrases, waveform)

    assert list(np.ravel(time_ranges)) == pytest.approx(expected_boundaries_ms, abs=TOLERANCE_MS)


def test_audio_without_the_words_does_not_align():
    waveform = PicoSynthesizer().synthesize_speech("no")

    assert Aligner().align_phrases(["international", "communication"] * 3, waveform) is None
