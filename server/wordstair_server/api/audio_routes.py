from typing import Annotated

from fastapi import APIRouter, Header, Path, Response

from wordstair_server.api.clip_store import MP3_MEDIA_TYPE
from wordstair_server.api.dependencies import ClipStoreDependency
from wordstair_server.api.errors import ErrorBody
from wordstair_server.api.http_cache import create_conditional_response
from wordstair_server.catalog import AUDIO_KEY_LENGTH
from wordstair_server.schemas import ClipTimings

AudioKey = Annotated[str, Path(alias="audioKey", pattern=f"^[0-9a-f]{{{AUDIO_KEY_LENGTH}}}$")]
IfNoneMatch = Annotated[str | None, Header()]

router = APIRouter(
    prefix="/audio",
    responses={
        304: {"description": "If-None-Match contains the current ETag."},
        404: {"description": "The key is not in the catalog.", "model": ErrorBody},
        503: {"description": "Temporarily unavailable. See Retry-After.", "model": ErrorBody},
    },
)


@router.get(
    "/{audioKey}",
    operation_id="getClipAudio",
    response_class=Response,
    responses={
        200: {"content": {MP3_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
    },
)
async def get_clip_audio(
    audio_key: AudioKey, clip_store: ClipStoreDependency, if_none_match: IfNoneMatch = None
) -> Response:
    """Return the clip as an mp3 file."""
    clip = await clip_store.get_clip(audio_key)
    return create_conditional_response(clip.audio, if_none_match)


@router.get("/{audioKey}/timings", operation_id="getClipTimings", response_model=ClipTimings)
async def get_clip_timings(
    audio_key: AudioKey, clip_store: ClipStoreDependency, if_none_match: IfNoneMatch = None
) -> Response:
    """Return each word's character range and its start and end in the audio."""
    clip = await clip_store.get_clip(audio_key)
    return create_conditional_response(clip.timings, if_none_match)
