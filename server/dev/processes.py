"""Runs a server as a child process, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx

from dev.database import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 120
REQUEST_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def create_http_client(base_url: str) -> httpx.Client:
    """The client ignores proxy variables, because `base_url` is on the loopback interface."""
    return httpx.Client(base_url=base_url, trust_env=False, timeout=REQUEST_TIMEOUT_SECONDS)


@contextmanager
def spawn_server(
    module_arguments: Sequence[str], environment: Mapping[str, str], log_path: Path
) -> Iterator[str]:
    """Runs `python -m <module_arguments> --port <free port>`, and yields its URL once it answers."""
    port = find_free_port()
    base_url = f"http://{LOOPBACK_HOST}:{port}"
    command = [sys.executable, "-m", *module_arguments, "--port", str(port)]
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env={**os.environ, **environment}, stdout=log_file, stderr=log_file
        ) as process,
    ):
        try:
            wait_until_ready(process, base_url, log_path)
            yield base_url
        finally:
            process.terminate()


def wait_until_ready(process: subprocess.Popen[bytes], base_url: str, log_path: Path) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx.TransportError), create_http_client(base_url) as client:
            client.get("/health")
            return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"The server at {base_url} did not start:\n{log_path.read_text()}")
