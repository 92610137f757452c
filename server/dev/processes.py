"""Starts the real entry points as subprocesses on loopback, for the tests and the benchmark."""

import os
import socket
import subprocess
import sys
import tempfile
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from app.config import Settings
from dev.databases import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def read_log(self) -> str:
        return self.log_path.read_text(encoding="utf-8")

    def wait_until_ready(self, worker_count: int = 1) -> None:
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while not self._is_ready(worker_count):
            if self.process.poll() is not None or time.monotonic() > deadline:
                raise RuntimeError(f"Server on port {self.port} did not start:\n{self.read_log()}")
            time.sleep(0.05)

    def _is_ready(self, worker_count: int) -> bool:
        if self.read_log().count("Application startup complete") < worker_count:
            return False
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def start_server_process(module_name: str, variables: dict[str, str]) -> Iterator[ServerProcess]:
    """Run `python -m module_name` with `variables` as its only settings.

    The developer's own settings could name a real model, so they are removed from the environment,
    and the working directory is one without a `.env`.
    """
    port = find_free_port()
    environment = {
        **{
            key: value
            for key, value in os.environ.items()
            if key.lower() not in Settings.model_fields
        },
        "PYTHONPATH": str(SERVER_DIRECTORY),
        "BIND_ADDRESS": "127.0.0.1",
        "PORT": str(port),
        **variables,
    }
    with tempfile.TemporaryDirectory() as working_directory:
        log_path = Path(working_directory, "server.log")
        with (
            log_path.open("wb") as log_file,
            subprocess.Popen(
                [sys.executable, "-m", module_name],
                cwd=working_directory,
                env=environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            ) as process,
        ):
            try:
                yield ServerProcess(process, port, log_path)
            finally:
                process.terminate()
