"""Runs real server processes for the tests and the benchmarks."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path

from wordstair_server.settings import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        return int(server_socket.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client_socket:
        return client_socket.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_for_server(process: subprocess.Popen[bytes], port: int, log_path: Path) -> None:
    wait_until(lambda: is_port_open(port) or process.poll() is not None)
    if process.returncode is not None:
        raise RuntimeError(f"Server exited with {process.returncode}:\n{log_path.read_text()}")


@contextmanager
def run_process_group(
    command: Sequence[str], environment: Mapping[str, str], log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` with extra `environment` variables. On exit, kill it and its children."""
    with log_path.open("wb") as log_file:
        process = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            # Without cached bytecode, every process spends seconds compiling its imports.
            env={**os.environ, "PYTHONDONTWRITEBYTECODE": "", **environment},
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
        )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()
