import asyncio

import uvicorn

from wordstair_server.api.app import create_app
from wordstair_server.database import create_read_engine
from wordstair_server.rendering.render_pool import ProcessRenderPool
from wordstair_server.settings import Settings
from wordstair_server.speech.synthesizer import Voice


def serve_api(settings: Settings, voice: Voice) -> None:
    """Load `voice`, then serve until SIGINT or SIGTERM."""
    render_pool = ProcessRenderPool(settings, voice)
    config = uvicorn.Config(
        create_app(settings, create_read_engine(settings.database_url), render_pool),
        host=settings.server_host,
        port=settings.server_port,
        # uvicorn logs the client address in its access log and on WebSocket handshakes.
        access_log=False,
        ws="none",
        # A lifespan task logs a traceback on a second SIGINT, which process managers forward.
        lifespan="off",
    )

    # One task does both, because AnyIO stops its worker processes when the root task ends.
    async def load_voice_and_serve() -> None:
        await render_pool.load_voice()
        await uvicorn.Server(config).serve()

    with asyncio.Runner(loop_factory=config.get_loop_factory()) as runner:
        runner.run(load_voice_and_serve())
