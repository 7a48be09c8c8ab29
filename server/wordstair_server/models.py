from typing import Any

from sqlalchemy import CheckConstraint, Column
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class Clip(SQLModel, table=True):
    """A catalog text. The optional columns are all null until the clip is rendered."""

    __table_args__ = (
        CheckConstraint(
            "num_nulls(voice_name, mp3, timings, is_aligned) IN (0, 4)",
            name="clip_rendering_is_complete",
        ),
    )

    audio_key: str = Field(primary_key=True)
    text: str
    # The line index in the catalog. Lower values render first.
    priority: int

    voice_name: str | None = None
    mp3: bytes | None = None
    timings: dict[str, Any] | None = Field(default=None, sa_column=Column(JSONB(none_as_null=True)))
    # False when forced alignment failed and `timings` is an estimate.
    is_aligned: bool | None = None
