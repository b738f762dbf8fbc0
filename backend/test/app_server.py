"""The server for the app's tests: the real app on a free loopback port, over a temporary database.

Prints one JSON line with its `url`. Drops the database and exits when stdin closes or on SIGTERM.
"""

import json
import os
import socket
import sys
import threading
from tempfile import TemporaryDirectory

import uvicorn

from dev.databases import create_temporary_database, migrate_database
from dev.discovery import import_submodules
from dev.settings import DevSettings
from dev.signals import exit_on_sigterm
from test import control_routes
from test.app import create_test_app


def stop_when_stdin_closes(server):
    # os.read, because a daemon thread that holds the lock of sys.stdin aborts the interpreter's shutdown.
    while os.read(sys.stdin.fileno(), 1024):
        pass
    server.should_exit = True


def run_server(database_url, media_directory):
    app = create_test_app(database_url, media_directory)
    for module in import_submodules(control_routes).values():
        app.include_router(module.router, prefix="/_test")
    # The long keep-alive timeout prevents closing a connection just as Node reuses it.
    config = uvicorn.Config(app, log_level="warning", timeout_keep_alive=600, timeout_graceful_shutdown=2)
    server = uvicorn.Server(config)
    threading.Thread(target=stop_when_stdin_closes, args=[server], daemon=True).start()
    # The socket is already listening, so a request sent before uvicorn accepts waits in the backlog.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        print(json.dumps({"url": f"http://127.0.0.1:{listener.getsockname()[1]}"}), flush=True)
        server.run(sockets=[listener])


def main():
    exit_on_sigterm()
    with create_temporary_database(DevSettings().database_url) as database_url, TemporaryDirectory() as media_directory:
        migrate_database(database_url)
        run_server(database_url, media_directory)


if __name__ == "__main__":
    main()
