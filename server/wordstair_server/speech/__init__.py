"""Text to waveform, word timings and mp3. Nothing here uses the database."""
