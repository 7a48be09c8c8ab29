import io

import numpy as np
import pytest
import soundfile

from wordstair_server.speech.waveform import Waveform


@pytest.mark.parametrize("sample_rate", [16_000, 22_050])
def test_mp3_encoding_does_not_shift_the_audio(sample_rate):
    onset_index = sample_rate // 2
    samples = np.sin(np.arange(sample_rate, dtype=np.float32) * 0.2)
    samples[:onset_index] = 0

    decoded_samples, _ = soundfile.read(io.BytesIO(Waveform(samples, sample_rate).encode_mp3()))

    assert np.argmax(np.abs(decoded_samples) > 0.5) == pytest.approx(onset_index, abs=16)


def test_pcm16_encoding_at_another_rate_keeps_the_duration():
    pcm = Waveform(np.zeros(22_050, dtype=np.float32), 22_050).encode_pcm16(16_000)

    assert Waveform.from_pcm16(pcm, 16_000).duration_ms == 1000
