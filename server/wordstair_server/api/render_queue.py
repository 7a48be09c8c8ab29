import asyncio

from wordstair_server.rendering.render_pool import RenderPool


class RenderQueueFullError(Exception):
    """The queue already holds its maximum number of clips."""


class RenderQueue:
    """Bounds the clips that are waiting or rendering. Requests for one clip share one render."""

    def __init__(self, render_pool: RenderPool, max_size: int) -> None:
        self._render_pool = render_pool
        self._max_size = max_size
        self._tasks_by_key: dict[str, asyncio.Task[None]] = {}

    async def render_clip(self, audio_key: str) -> None:
        if audio_key not in self._tasks_by_key:
            if len(self._tasks_by_key) >= self._max_size:
                raise RenderQueueFullError(f"max_size={self._max_size}")
            self._tasks_by_key[audio_key] = asyncio.create_task(self._run_render(audio_key))
        # A cancelled request must not cancel the render that other requests await.
        await asyncio.shield(self._tasks_by_key[audio_key])

    async def _run_render(self, audio_key: str) -> None:
        try:
            await self._render_pool.render_clip(audio_key)
        finally:
            del self._tasks_by_key[audio_key]
