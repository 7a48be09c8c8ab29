import os
import signal
import sys
from types import SimpleNamespace

import httpx2
import pytest
from sqlalchemy import make_url, text

from dev.database_admin import connect_to_maintenance_database, create_temporary_database
from dev.dev_server import run_dev_server
from dev.processes import (
    LOOPBACK_HOST,
    WAIT_TIMEOUT_SECONDS,
    find_free_port,
    run_process_group,
    wait_for_server,
)
from tests.support.clips import get_audio_path, write_catalog

WEBSOCKET_HANDSHAKE_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Version": "13",
    "Sec-WebSocket-Key": "dGhlIHNhbXBsZSBub25jZQ==",
}


@pytest.fixture(scope="module")
def missing_database_url(database_url):
    with create_temporary_database(database_url) as url:
        with connect_to_maintenance_database(url) as connection:
            connection.execute(text(f"DROP DATABASE {make_url(url).database}"))
        yield url


@pytest.fixture(scope="module")
def dev_run(missing_database_url, tmp_path_factory):
    """Start `python -m dev`, send it requests, press Ctrl+C and return what happened."""
    directory = tmp_path_factory.mktemp("dev-entry")
    catalog_path, log_path = directory / "catalog.jsonl", directory / "server.log"
    write_catalog(catalog_path, ["water"])
    port = find_free_port()
    base_url = f"http://{LOOPBACK_HOST}:{port}"
    environment = {
        "DATABASE_URL": missing_database_url,
        "CATALOG_PATH": str(catalog_path),
        "SERVER_HOST": LOOPBACK_HOST,
        "SERVER_PORT": str(port),
    }
    with run_process_group([sys.executable, "-m", "dev"], environment, log_path) as process:
        wait_for_server(process, port, log_path)
        with httpx2.Client(base_url=base_url, timeout=WAIT_TIMEOUT_SECONDS) as client:
            response = client.get(get_audio_path("water"))
            client.get("/health", headers=WEBSOCKET_HANDSHAKE_HEADERS)
        os.killpg(process.pid, signal.SIGINT)
        exit_status = process.wait(WAIT_TIMEOUT_SECONDS)
    return SimpleNamespace(
        base_url=base_url, response=response, exit_status=exit_status, log=log_path.read_text()
    )


def test_missing_database_is_created_and_serves_the_catalog(dev_run):
    assert dev_run.response.status_code == 200


def test_log_contains_no_client_address(dev_run):
    assert LOOPBACK_HOST not in dev_run.log.replace(dev_run.base_url, "")


def test_ctrl_c_exits_without_an_error(dev_run):
    assert dev_run.exit_status == 0
    assert "Traceback" not in dev_run.log


def test_unreachable_database_exits_with_one_line(monkeypatch, unreachable_database_url):
    monkeypatch.setenv("DATABASE_URL", unreachable_database_url)

    with pytest.raises(SystemExit, match=r"\APostgreSQL is unreachable\.[^\n]*\Z"):
        run_dev_server()
