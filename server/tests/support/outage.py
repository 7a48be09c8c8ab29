from contextlib import contextmanager

from sqlalchemy import make_url, text

from dev.database_admin import connect_to_maintenance_database

TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = :name"
)


@contextmanager
def simulate_database_outage(database_url):
    """Close the test database's connections, and refuse new ones until exit."""
    database_name = make_url(database_url).database
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(text(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false"))
        connection.execute(TERMINATE_CONNECTIONS, {"name": database_name})
        try:
            yield
        finally:
            connection.execute(text(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true"))
