import socket

import pytest

from dev.databases import create_database_if_absent


def test_unreachable_server_exits_with_one_line_that_names_the_setting():
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))

        with pytest.raises(SystemExit, match=r"^Cannot connect to PostgreSQL.*set DATABASE_URL.*$"):
            create_database_if_absent(f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/topset_dev")
