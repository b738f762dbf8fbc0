import os
import socket
import subprocess
import sys

from dev.databases import PYPROJECT_PATH


def build_environment(settings):
    """Return the current environment plus the variables that reproduce `settings`."""
    variables = {name.upper(): str(value) for name, value in settings.model_dump(exclude_none=True).items()}
    return os.environ | variables | {"SECRET_KEY": settings.secret_key.get_secret_value()}


class ProductionServer:
    """The production entry point in a child process. Its SMTP port refuses connections.

    This process owns the listening socket, so a request waits in the backlog while the server starts or restarts.
    """

    def __init__(self, settings, log_path):
        self._listener = socket.create_server(("127.0.0.1", 0))
        self._smtp_socket = socket.socket()
        self._smtp_socket.bind(("127.0.0.1", 0))
        self._environment = build_environment(settings) | {
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self._smtp_socket.getsockname()[1]),
            "SMTP_SENDER": "club@example.com",
        }
        self.log_path = log_path
        self.url = f"http://127.0.0.1:{self._listener.getsockname()[1]}"

    def __enter__(self):
        self.start_process()
        return self

    def __exit__(self, *_exception):
        self.kill_process()
        self._listener.close()
        self._smtp_socket.close()

    def start_process(self):
        descriptor = self._listener.fileno()
        arguments = ["-m", "uvicorn", "--factory", "topset.main:create_production_app", "--fd", str(descriptor)]
        with self.log_path.open("a") as log_file:
            self._process = subprocess.Popen(
                [sys.executable, *arguments],
                cwd=PYPROJECT_PATH.parent,
                env=self._environment,
                pass_fds=[descriptor],
                stdout=log_file,
                stderr=log_file,
            )

    def kill_process(self):
        self._process.kill()
        self._process.wait()
