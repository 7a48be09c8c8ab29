from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel
from sqlmodel import select

from wordstair_server.api.dependencies import SessionDependency
from wordstair_server.api.errors import ErrorBody
from wordstair_server.models import Clip

router = APIRouter()


class Health(BaseModel):
    status: Literal["ok"]


@router.get(
    "/health",
    operation_id="getHealth",
    responses={503: {"description": "The database is unavailable.", "model": ErrorBody}},
)
async def get_health(session: SessionDependency) -> Health:
    """Check that the database answers a query."""
    await session.exec(select(Clip.audio_key).limit(1))
    return Health(status="ok")
