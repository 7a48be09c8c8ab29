from types import SimpleNamespace

import numpy as np
import pytest

from dev.pico_synthesizer import PicoSynthesizer
from wordstair_server.speech.speech_pipeline import SpeechPipeline
from wordstair_server.speech.waveform import Waveform


@pytest.fixture(scope="module")
def pipeline():
    return SpeechPipeline(PicoSynthesizer())


@pytest.mark.parametrize(
    "text",
    [
        "a",
        "perspicacity",
        "Dr. Park paid $3.50 at 9 a.m. today.",
        "Prices rose by 2.5% in the 1990s.",
        "“We won\u2019t go—it\u2019s 7:05,” said Siriporn.",
        "Zoë sent her résumé to an NGO in São Paulo, not the U.S.",
    ],
)
def test_text_with_digits_names_or_rare_words_aligns(pipeline, text):
    assert pipeline.render_text(text).is_aligned


def test_word_times_increase_without_overlap(pipeline):
    words = pipeline.render_text("Lunch was $12.50, so we left.").timings.words

    boundaries_ms = [time_ms for word in words for time_ms in (word.start_ms, word.end_ms)]
    assert len(words) == 6
    assert boundaries_ms == sorted(boundaries_ms)


def test_indexes_after_an_astral_character_count_utf16_code_units(pipeline):
    words = pipeline.render_text("Nice \N{GRINNING FACE} day").timings.words

    assert [(word.start_index, word.end_index) for word in words] == [(0, 4), (8, 11)]


def test_failed_alignment_estimates_timings_from_word_lengths():
    silence = Waveform(np.zeros(1600, dtype=np.float32), 16_000)
    pipeline = SpeechPipeline(SimpleNamespace(synthesize_speech=lambda text: silence))

    speech = pipeline.render_text("an elephant")

    assert not speech.is_aligned
    assert [(word.start_ms, word.end_ms) for word in speech.timings.words] == [(0, 20), (20, 100)]
