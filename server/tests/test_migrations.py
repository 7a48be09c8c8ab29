import io

import pytest
from alembic import command
from sqlalchemy import inspect, update
from sqlalchemy.exc import IntegrityError

from wordstair_server.database import create_database_engine
from wordstair_server.migration import create_alembic_config, migrate_database
from wordstair_server.models import Clip
from wordstair_server.rendering.celery_app import create_celery_app, replace_queued_clips


def check_schema(database_url):
    """Return the output of `alembic check`, which raises if the models and database differ."""
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()
    command.check(config)
    return config.stdout.getvalue()


def test_migrated_database_matches_the_models(database_url):
    assert "No new upgrade operations" in check_schema(database_url)


def test_broker_tables_are_not_a_schema_difference(database_url, settings, voice):
    replace_queued_clips(create_celery_app(settings, voice), [])

    assert "No new upgrade operations" in check_schema(database_url)


def test_downgrade_to_base_removes_every_table(empty_database_url):
    migrate_database(empty_database_url)

    command.downgrade(create_alembic_config(empty_database_url), "base")

    inspector = inspect(create_database_engine(empty_database_url))
    assert inspector.get_table_names() == ["alembic_version"]


def test_mp3_without_timings_is_rejected(engine, import_texts):
    import_texts("water")

    with pytest.raises(IntegrityError), engine.begin() as connection:
        connection.execute(update(Clip).values(mp3=b"audio", voice_name="voice"))
