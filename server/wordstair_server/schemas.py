"""JSON shapes shared with the app and its content build."""

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class CatalogEntry(CamelCaseModel):
    """One line of the audio catalog. `text` contains at least one letter or digit."""

    audio_key: str
    text: str = Field(pattern=r"[^\W_]")


class WordTiming(CamelCaseModel):
    """A word's range in the clip's text and in its audio."""

    start_index: int = Field(description="Index of the first character, in UTF-16 code units.")
    end_index: int = Field(description="Index after the last character, in UTF-16 code units.")
    start_ms: int
    end_ms: int


class ClipTimings(CamelCaseModel):
    """The words of a clip, in text order."""

    words: list[WordTiming]
