import os
import threading

from dev.pico_synthesizer import PicoSynthesizer


class FaultySynthesizer:
    """Pico, except that the text "crash" ends the process and "hang" never returns."""

    def synthesize_speech(self, text):
        if text == "crash":
            os._exit(1)
        if text == "hang":
            threading.Event().wait()
        return PicoSynthesizer().synthesize_speech(text)
