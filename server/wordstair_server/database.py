from sqlalchemy import Engine
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import create_engine

# An unresponsive database host raises an error instead of blocking its callers.
CONNECT_ARGUMENTS = {"connect_timeout": 3, "tcp_user_timeout": 3000}
READ_POOL_SIZE = 10
READ_POOL_TIMEOUT_SECONDS = 3


def create_database_engine(database_url: str) -> Engine:
    # pool_pre_ping replaces the connections that an outage closed.
    return create_engine(database_url, connect_args=CONNECT_ARGUMENTS, pool_pre_ping=True)


def create_read_engine(database_url: str) -> AsyncEngine:
    """Return the API's engine, whose single-statement reads need no transaction."""
    return create_async_engine(
        database_url,
        connect_args=CONNECT_ARGUMENTS,
        isolation_level="AUTOCOMMIT",
        pool_pre_ping=True,
        pool_size=READ_POOL_SIZE,
        max_overflow=0,
        pool_timeout=READ_POOL_TIMEOUT_SECONDS,
    )
