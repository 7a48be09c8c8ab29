from sqlalchemy import delete, update

from tests.support.clips import get_audio_path
from wordstair_server.models import Clip


def test_full_cache_evicts_the_least_recently_served_clip(
    create_client, engine, import_texts, voice
):
    texts = ["water", "bread", "milk"]
    import_texts(*texts)
    rendering = {"mp3": bytes(400_000), "timings": {"words": []}, "is_aligned": True}
    with engine.begin() as connection:
        connection.execute(update(Clip).values(voice_name=voice.name, **rendering))

    with create_client(clip_cache_megabytes=1) as client:
        for text in ["water", "bread", "water", "milk"]:
            client.get(get_audio_path(text))
        with engine.begin() as connection:
            connection.execute(delete(Clip))

        assert [client.get(get_audio_path(text)).status_code for text in texts] == [200, 404, 200]
