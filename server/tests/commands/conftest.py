import socket

import pytest

from dev.processes import LOOPBACK_HOST, find_free_port
from wordstair_server import cli


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "process.log"


@pytest.fixture(autouse=True)
def set_environment(monkeypatch, database_url, catalog_path, model_directory, port):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("CATALOG_PATH", str(catalog_path))
    monkeypatch.setenv("VOICE_MODEL_DIRECTORY", str(model_directory))
    monkeypatch.setenv("SERVER_HOST", LOOPBACK_HOST)
    monkeypatch.setenv("SERVER_PORT", str(port))
    monkeypatch.delenv("BROKER_URL", raising=False)


@pytest.fixture
def unreachable_database_url():
    """The URL of a port that this test has bound but does not listen on."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_HOST, 0))
        yield f"postgresql://{LOOPBACK_HOST}:{bound_socket.getsockname()[1]}/wordstair"


@pytest.fixture
def run_command(monkeypatch):
    def run_command(*arguments):
        """Run `wordstair-server` in this process, and return its exit status or error message."""
        monkeypatch.setattr("sys.argv", ["wordstair-server", *arguments])
        with pytest.raises(SystemExit) as exit_info:
            cli.main()
        return exit_info.value.code

    return run_command
