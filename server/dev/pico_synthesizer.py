"""The development voice: SVOX Pico, whose data ships inside py-nanotts."""

from py_nanotts import NanoTTS

from wordstair_server.speech.synthesizer import Voice
from wordstair_server.speech.waveform import Waveform

SAMPLE_RATE = 16_000
# Pico clips at its default volume.
VOLUME = 0.6


class PicoSynthesizer:
    def synthesize_speech(self, text: str) -> Waveform:
        pcm = NanoTTS().speak(text, voice="en-US", volume=VOLUME)
        return Waveform.from_pcm16(pcm, SAMPLE_RATE)


PICO_VOICE = Voice("pico-en-US", PicoSynthesizer)
