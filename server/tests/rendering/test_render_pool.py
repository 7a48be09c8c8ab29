import pytest
from anyio import BrokenWorkerProcess
from sqlalchemy.exc import OperationalError

from tests.support.clips import list_clips
from tests.support.faulty_synthesizer import FaultySynthesizer
from tests.support.outage import simulate_database_outage
from wordstair_server.catalog import calculate_audio_key
from wordstair_server.rendering.render_pool import ProcessRenderPool
from wordstair_server.speech.synthesizer import Voice

FAULTY_VOICE = Voice("faulty", FaultySynthesizer)

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture(autouse=True)
def enable_bytecode_cache_in_workers(monkeypatch):
    monkeypatch.delenv("PYTHONDONTWRITEBYTECODE", raising=False)


async def test_crashed_worker_is_replaced(settings, engine, import_texts):
    import_texts("crash", "water")
    render_pool = ProcessRenderPool(settings, FAULTY_VOICE)
    with pytest.raises(BrokenWorkerProcess):
        await render_pool.render_clip(calculate_audio_key("crash"))

    await render_pool.render_clip(calculate_audio_key("water"))

    assert [clip.voice_name for clip in list_clips(engine)] == [None, "faulty"]


async def test_render_that_never_returns_raises_a_timeout(settings, import_texts):
    import_texts("hang")
    settings.render_timeout_seconds = 2

    with pytest.raises(TimeoutError):
        await ProcessRenderPool(settings, FAULTY_VOICE).render_clip(calculate_audio_key("hang"))


async def test_database_outage_in_a_worker_reaches_the_caller(settings, import_texts):
    import_texts("water")

    with simulate_database_outage(settings.database_url), pytest.raises(OperationalError):
        await ProcessRenderPool(settings, FAULTY_VOICE).render_clip(calculate_audio_key("water"))
