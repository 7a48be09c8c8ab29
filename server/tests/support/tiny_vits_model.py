"""Builds a model directory with the files, inputs and metadata of a Coqui VITS export."""

import espeakng_loader
import onnx

SAMPLE_RATE = 22_050
PHONEMES = " .,?!abdefhijklmnopstuvwzæðŋɔəɚɛɜɹɾʃʊʌʒθ\u0251\u0261\u026a\u02c8\u02cc\u02d0"
SPECIAL_TOKENS = ["_", "<BLNK>", "^", "$"]
METADATA = {
    "model_type": "vits",
    "comment": "coqui",
    "language": "English",
    "voice": "en-us",
    "has_espeak": 1,
    "add_blank": 1,
    "blank_id": SPECIAL_TOKENS.index("<BLNK>"),
    "use_eos_bos": 0,
    "bos_id": SPECIAL_TOKENS.index("^"),
    "eos_id": SPECIAL_TOKENS.index("$"),
    "n_speakers": 0,
    "sample_rate": SAMPLE_RATE,
}

# Emits a 500-sample tone per token, whose frequency is proportional to the token id.
MODEL_SOURCE = """
<ir_version: 8, opset_import: ["" : 15]>
tiny_vits (int64[1, N] input, int64[1] input_lengths, float[3] scales) => (float[1, 1, M] output)
<float start = {0}, float limit = {1}, float step = {0.002},
 int64[2] column_shape = {-1, 1}, int64[3] output_shape = {1, 1, -1}>
{
    token_ids = Cast<to = 1>(input)
    frequencies = Reshape(token_ids, column_shape)
    times = Range(start, limit, step)
    phases = Mul(frequencies, times)
    tones = Sin(phases)
    output = Reshape(tones, output_shape)
}
"""


def build_tiny_vits_model(model_directory):
    model = onnx.parser.parse_model(MODEL_SOURCE)
    onnx.helper.set_model_props(model, {key: str(value) for key, value in METADATA.items()})
    onnx.save(model, model_directory / "model.onnx")
    lines = (f"{token} {index}\n" for index, token in enumerate([*SPECIAL_TOKENS, *PHONEMES]))
    (model_directory / "tokens.txt").write_text("".join(lines), encoding="utf-8")
    (model_directory / "espeak-ng-data").symlink_to(espeakng_loader.get_data_path())
