"""Creates the databases of the dev entry, the tests and the benchmarks."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from wordstair_server.database import CONNECT_ARGUMENTS


def connect_to_maintenance_database(database_url: str) -> Connection:
    """Connect to the `postgres` database on the server of `database_url`."""
    return create_engine(
        make_url(database_url).set(database="postgres"),
        connect_args=CONNECT_ARGUMENTS,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    ).connect()


def create_database_if_missing(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        if database_name not in connection.scalars(text("SELECT datname FROM pg_database")).all():
            quoted_name = connection.dialect.identifier_preparer.quote(database_name)
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the server of `server_url`, then drop it."""
    database_name = f"wordstair_temporary_{uuid.uuid4().hex}"
    url = make_url(server_url).set(database=database_name)
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(text(f"DROP DATABASE IF EXISTS {database_name} WITH (FORCE)"))
