"""Request dependencies. They are async because FastAPI runs synchronous ones in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from wordstair_server.api.clip_store import ClipStore


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with AsyncSession(request.app.state.engine) as session:
        yield session


async def get_clip_store(request: Request) -> ClipStore:
    clip_store: ClipStore = request.app.state.clip_store
    return clip_store


SessionDependency = Annotated[AsyncSession, Depends(get_session)]
ClipStoreDependency = Annotated[ClipStore, Depends(get_clip_store)]
