"""Bulk rendering. The clip table, not the broker, records which clips are done.

A killed worker loses its batches. Rendering therefore runs in passes: each pass queues every
unrendered clip and ends when none remains or progress stalls.
"""

import time
from collections.abc import Callable
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Engine
from sqlmodel import Session, col, func, select
from tqdm import tqdm

from wordstair_server.models import Clip


class RenderStalledError(Exception):
    """A whole pass rendered no clip."""


def is_unrendered(voice_name: str) -> ColumnElement[bool]:
    return col(Clip.voice_name).is_distinct_from(voice_name)


@dataclass(frozen=True)
class CatalogRenderer:
    engine: Engine
    voice_name: str
    queue_clips: Callable[[list[str]], None]
    stall_timeout_seconds: float
    poll_interval_seconds: float = 1

    def render_catalog(self) -> None:
        audio_keys = self._list_unrendered_keys()
        with tqdm(total=len(audio_keys), desc="Rendering", unit="clip") as progress_bar:
            while audio_keys:
                self.queue_clips(audio_keys)
                self._wait_for_workers(len(audio_keys), progress_bar.update)
                remaining_keys = self._list_unrendered_keys()
                if remaining_keys == audio_keys:
                    raise RenderStalledError(
                        f"No clip was rendered in {self.stall_timeout_seconds:g} s and "
                        f"{len(audio_keys)} remain, starting with audio_key={audio_keys[0]}. "
                        "Check that a worker is running, read its log, then run this again."
                    )
                audio_keys = remaining_keys

    def _wait_for_workers(
        self, remaining_count: int, report_progress: Callable[[int], object]
    ) -> None:
        deadline = time.monotonic() + self.stall_timeout_seconds
        while remaining_count > 0 and time.monotonic() < deadline:
            time.sleep(self.poll_interval_seconds)
            rendered_count = remaining_count - self._count_unrendered_clips()
            remaining_count -= rendered_count
            report_progress(rendered_count)
            if rendered_count > 0:
                deadline = time.monotonic() + self.stall_timeout_seconds

    def _list_unrendered_keys(self) -> list[str]:
        query = select(Clip.audio_key).where(is_unrendered(self.voice_name))
        with Session(self.engine) as session:
            return list(session.exec(query.order_by(col(Clip.priority))))

    def _count_unrendered_clips(self) -> int:
        with Session(self.engine) as session:
            return session.exec(select(func.count()).where(is_unrendered(self.voice_name))).one()
