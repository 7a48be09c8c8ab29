from dataclasses import dataclass

from cachetools import LRUCache
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from wordstair_server.api.http_cache import CacheableBody
from wordstair_server.api.render_queue import RenderQueue
from wordstair_server.models import Clip
from wordstair_server.rendering.render_pool import RenderPool
from wordstair_server.schemas import ClipTimings
from wordstair_server.settings import Settings

MP3_MEDIA_TYPE = "audio/mpeg"
BYTES_PER_MEGABYTE = 1_000_000


class ClipNotFoundError(Exception):
    """The audio key is not in the catalog."""


@dataclass(frozen=True)
class ClipBodies:
    audio: CacheableBody
    timings: CacheableBody

    def count_bytes(self) -> int:
        return len(self.audio.content) + len(self.timings.content)


def serialize_clip(clip: Clip) -> ClipBodies:
    if clip.mp3 is None:
        raise ValueError(f"Clip with audio_key={clip.audio_key} is not rendered")
    timings_json = ClipTimings.model_validate(clip.timings).model_dump_json()
    return ClipBodies(
        audio=CacheableBody.from_content(clip.mp3, MP3_MEDIA_TYPE),
        timings=CacheableBody.from_content(timings_json.encode(), "application/json"),
    )


class ClipStore:
    """Finds a clip in memory, then in the database, and renders it if neither has this voice's."""

    def __init__(self, settings: Settings, engine: AsyncEngine, render_pool: RenderPool) -> None:
        self._engine = engine
        self._voice_name = render_pool.voice.name
        self._render_queue = RenderQueue(render_pool, settings.render_queue_size)
        self._cache: LRUCache[str, ClipBodies] = LRUCache(
            settings.clip_cache_megabytes * BYTES_PER_MEGABYTE, getsizeof=ClipBodies.count_bytes
        )

    async def get_clip(self, audio_key: str) -> ClipBodies:
        if cached_bodies := self._cache.get(audio_key):
            return cached_bodies
        clip = await self._read_clip(audio_key)
        if clip.voice_name != self._voice_name:
            await self._render_queue.render_clip(audio_key)
            clip = await self._read_clip(audio_key)
        bodies = serialize_clip(clip)
        self._cache[audio_key] = bodies
        return bodies

    async def _read_clip(self, audio_key: str) -> Clip:
        # One session per read: a request that waits for a render must hold no connection.
        async with AsyncSession(self._engine) as session:
            clip = await session.get(Clip, audio_key)
        if clip is None:
            raise ClipNotFoundError(f"audio_key={audio_key}")
        return clip
