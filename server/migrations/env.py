from alembic import context

from wordstair_server.database import create_database_engine
from wordstair_server.models import Clip
from wordstair_server.settings import Settings

# Celery's PostgreSQL broker creates and owns these tables.
BROKER_TABLE_NAMES = {"kombu_message", "kombu_queue"}


def is_managed_name(name: str | None, object_type: str, parent_names: object) -> bool:
    return not (object_type == "table" and name in BROKER_TABLE_NAMES)


database_url = context.config.attributes.get("database_url") or Settings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection, target_metadata=Clip.metadata, include_name=is_managed_name)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
