"""Wordstair's audio store."""
