"""The audio catalog: the only texts that the server synthesizes."""

import hashlib
from pathlib import Path

import sqlalchemy
from pydantic import ValidationError

from wordstair_server.schemas import CatalogEntry

AUDIO_KEY_LENGTH = 16

# Two array parameters carry the whole catalog in one statement.
UPSERT_CLIPS = sqlalchemy.text("""
    INSERT INTO clip (audio_key, text, priority)
    SELECT audio_key, text, ordinality - 1
    FROM unnest(CAST(:audio_keys AS text[]), CAST(:texts AS text[]))
        WITH ORDINALITY AS entry (audio_key, text, ordinality)
    ON CONFLICT (audio_key) DO UPDATE SET priority = excluded.priority
    WHERE clip.priority <> excluded.priority
""")


class CatalogError(Exception):
    """A catalog line is invalid."""


def calculate_audio_key(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()[:AUDIO_KEY_LENGTH]


def parse_catalog_line(line: bytes, location: str) -> CatalogEntry:
    try:
        entry = CatalogEntry.model_validate_json(line)
    except ValidationError as error:
        raise CatalogError(f"{location}: expected {{audioKey, text}}, got {line!r}") from error
    expected_key = calculate_audio_key(entry.text)
    if entry.audio_key != expected_key:
        raise CatalogError(f"{location}: expected audioKey {expected_key}, got {entry.audio_key}")
    return entry


def read_catalog(catalog_path: Path) -> dict[str, str]:
    """Return the texts by audio key, in the order of their first occurrence."""
    entries = (
        parse_catalog_line(line, f"{catalog_path}:{line_number}")
        for line_number, line in enumerate(catalog_path.read_bytes().splitlines(), start=1)
    )
    return {entry.audio_key: entry.text for entry in entries}


def import_catalog(engine: sqlalchemy.Engine, catalog_path: Path) -> int:
    """Add new texts, update priorities and return the number of rows changed.

    Clips that left the catalog are kept, because older app versions still request them.
    """
    texts_by_key = read_catalog(catalog_path)
    parameters = {"audio_keys": list(texts_by_key), "texts": list(texts_by_key.values())}
    with engine.begin() as connection:
        return connection.execute(UPSERT_CLIPS, parameters).rowcount
