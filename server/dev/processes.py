"""Child processes on loopback, for the worker tests and the benchmark."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path
from signal import SIGKILL

LOOPBACK_HOST = "127.0.0.1"


class ChildProcess:
    """A restartable process that appends its output to log_path."""

    def __init__(
        self, arguments: Sequence[str], environment: Mapping[str, str], log_path: Path
    ) -> None:
        self._arguments = arguments
        self._environment = {**os.environ, **environment}
        self._log_path = log_path
        self._process: subprocess.Popen[bytes] | None = None

    def start(self) -> None:
        with self._log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._arguments,
                cwd=self._log_path.parent,
                env=self._environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def stop(self) -> None:
        """Kill the process and its children without a graceful shutdown, as a crash would."""
        if self._process is not None:
            os.killpg(self._process.pid, SIGKILL)
            self._process.wait()
            self._process = None


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        return int(server_socket.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client_socket:
        return client_socket.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_until(condition: Callable[[], object], timeout_seconds: float = 120) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after timeout_seconds={timeout_seconds}")
        time.sleep(0.1)


@contextmanager
def run_http_server(environment: Mapping[str, str], log_path: Path) -> Iterator[str]:
    """Run the production entry point on a free port, and yield its base URL."""
    port = find_free_port()
    arguments = [sys.executable, "-m", "uvicorn", "raumfolio_server.main:app"]
    process = ChildProcess(
        [*arguments, "--host", LOOPBACK_HOST, "--port", str(port)], environment, log_path
    )
    process.start()
    try:
        wait_until(lambda: is_port_open(port))
        yield f"http://{LOOPBACK_HOST}:{port}"
    finally:
        process.stop()
