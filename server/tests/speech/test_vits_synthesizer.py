import shutil

import pytest

from tests.support.tiny_vits_model import SAMPLE_RATE
from wordstair_server.speech.vits_synthesizer import create_vits_voice


@pytest.fixture(scope="module")
def vits_synthesizer(model_directory):
    return create_vits_voice(model_directory).load_synthesizer()


def test_voice_is_named_after_its_directory(model_directory):
    assert create_vits_voice(model_directory).name == "tiny-vits"


def test_waveform_has_the_sample_rate_of_the_model(vits_synthesizer):
    assert vits_synthesizer.synthesize_speech("water").sample_rate == SAMPLE_RATE


def test_model_receives_phonemes_so_only_homophones_sound_equal(vits_synthesizer):
    night, knight, note = (
        vits_synthesizer.synthesize_speech(word).samples.tolist()
        for word in ("night", "knight", "note")
    )

    assert night == knight != note


@pytest.mark.parametrize("entry_name", ["model.onnx", "tokens.txt", "espeak-ng-data"])
def test_incomplete_directory_names_the_missing_entry(model_directory, tmp_path, entry_name):
    incomplete_directory = shutil.copytree(model_directory, tmp_path / "voice", symlinks=True)
    (incomplete_directory / entry_name).unlink()

    with pytest.raises(FileNotFoundError, match=entry_name):
        create_vits_voice(incomplete_directory)
