"""The production voice: a neural VITS model run by sherpa-onnx."""

from functools import partial
from pathlib import Path

import numpy as np
import sherpa_onnx

from wordstair_server.speech.synthesizer import Voice
from wordstair_server.speech.waveform import Waveform

MODEL_FILE = "model.onnx"
TOKENS_FILE = "tokens.txt"
PHONEMIZER_DIRECTORY = "espeak-ng-data"


class VitsSynthesizer:
    def __init__(self, model_directory: Path) -> None:
        vits_config = sherpa_onnx.OfflineTtsVitsModelConfig(
            model=str(model_directory / MODEL_FILE),
            tokens=str(model_directory / TOKENS_FILE),
            data_dir=str(model_directory / PHONEMIZER_DIRECTORY),
        )
        model_config = sherpa_onnx.OfflineTtsModelConfig(vits=vits_config)
        self._model = sherpa_onnx.OfflineTts(sherpa_onnx.OfflineTtsConfig(model=model_config))

    def synthesize_speech(self, text: str) -> Waveform:
        audio = self._model.generate(text)
        samples = np.asarray(audio.samples, dtype=np.float32)
        if samples.size == 0:
            raise RuntimeError(f"sherpa-onnx generated no samples for text={text!r}")
        return Waveform(samples, audio.sample_rate)


def create_vits_voice(model_directory: Path) -> Voice:
    """Return the voice in `model_directory`, named after that directory."""
    for entry_name in (MODEL_FILE, TOKENS_FILE, PHONEMIZER_DIRECTORY):
        if not (model_directory / entry_name).exists():
            raise FileNotFoundError(f"Voice model directory {model_directory} has no {entry_name}")
    return Voice(model_directory.resolve().name, partial(VitsSynthesizer, model_directory))
