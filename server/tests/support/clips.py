import json

from sqlalchemy import text as sql_text
from sqlmodel import Session, select

from wordstair_server.catalog import calculate_audio_key
from wordstair_server.models import Clip


def write_catalog(catalog_path, texts):
    entries = ({"audioKey": calculate_audio_key(text), "text": text} for text in texts)
    lines = (json.dumps(entry, ensure_ascii=False) + "\n" for entry in entries)
    catalog_path.write_text("".join(lines), encoding="utf-8")


def get_audio_path(text):
    return f"/audio/{calculate_audio_key(text)}"


def list_clips(engine):
    with Session(engine) as session:
        return session.exec(select(Clip).order_by(Clip.priority)).all()


def count_lock_waiters(engine):
    query = sql_text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with engine.connect() as connection:
        return connection.scalar(query)
