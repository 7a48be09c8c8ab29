import io
from dataclasses import dataclass
from typing import Self

import numpy as np
import soundfile
import soxr
from numpy.typing import NDArray

PCM16_FULL_SCALE = 32767
MP3_COMPRESSION_LEVEL = 0.5


@dataclass(frozen=True)
class Waveform:
    """Mono audio with `samples` from -1 to 1."""

    samples: NDArray[np.float32]
    sample_rate: int

    @classmethod
    def from_pcm16(cls, pcm: bytes, sample_rate: int) -> Self:
        samples = np.frombuffer(pcm, dtype="<i2") / PCM16_FULL_SCALE
        return cls(samples.astype(np.float32), sample_rate)

    @property
    def duration_ms(self) -> int:
        return len(self.samples) * 1000 // self.sample_rate

    def encode_pcm16(self, sample_rate: int) -> bytes:
        """Return 16-bit little-endian PCM, resampled to `sample_rate`."""
        samples = soxr.resample(self.samples, self.sample_rate, sample_rate)
        return np.asarray(samples.clip(-1, 1) * PCM16_FULL_SCALE, dtype="<i2").tobytes()

    def encode_mp3(self) -> bytes:
        output = io.BytesIO()
        # With a constant bit rate, the decoded audio starts late and no longer matches its timings.
        soundfile.write(
            output,
            self.samples,
            self.sample_rate,
            format="MP3",
            bitrate_mode="VARIABLE",
            compression_level=MP3_COMPRESSION_LEVEL,
        )
        return output.getvalue()
