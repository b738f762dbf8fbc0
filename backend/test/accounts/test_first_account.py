"""From an empty database to a signed-in member, with real mail to an SMTP server on loopback."""

import asyncio
import re
import sys
from dataclasses import replace
from email import message_from_bytes, policy
from subprocess import PIPE, STDOUT

import pytest
from aiosmtpd.smtp import SMTP

from dev.databases import PYPROJECT_PATH
from test.api_client import ApiClient
from test.factories.accounts import extract_code, invite_user, post_password
from test.production_server import build_environment
from topset.mail.smtp import SmtpMailer, SmtpSettings


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (the name of aiosmtpd's hook)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
async def received_messages(monkeypatch):
    """Run an SMTP server without TLS, and point the SMTP_* variables at it."""
    handler = RecordingHandler()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0) as server:
        monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
        monkeypatch.setenv("SMTP_PORT", str(server.sockets[0].getsockname()[1]))
        monkeypatch.setenv("SMTP_SECURITY", "none")
        monkeypatch.setenv("SMTP_SENDER", "club@example.com")
        yield handler.messages


async def run_invite_command(settings):
    arguments = ["-m", "topset.accounts.invite_staff", "--name", "Sam Whitaker", "--email", "sam@example.com"]
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        *arguments,
        cwd=PYPROJECT_PATH.parent,
        env=build_environment(settings),
        stdout=PIPE,
        stderr=STDOUT,
    )
    output, _ = await process.communicate()
    return process.returncode, output.decode()


async def accept_invitation(app, message):
    """Follow the mail's link, set a password with the code on the page, and return the signed-in client."""
    client = ApiClient(app)
    link = re.search(r'href="([^"]+)"', message.get_body(["html"]).get_content())[1]
    assert link in message.get_body(["plain"]).get_content()
    response = await post_password(client, extract_code((await client.get(link)).text))
    client.headers["Authorization"] = f"Bearer {response.json()['accessToken']}"
    return client


async def test_empty_database_leads_to_a_signed_in_member(app, received_messages):
    app.state.gateways = replace(app.state.gateways, mailer=SmtpMailer(SmtpSettings(), "Café Gym, Riverside"))

    assert await run_invite_command(app.state.settings) == (0, "Invitation sent to sam@example.com\n")
    staff = await accept_invitation(app, received_messages[0])
    await invite_user(staff, name="Zoë Jansen", email="zoe@example.com")
    member = await accept_invitation(app, received_messages[1])

    assert (await member.get_json("/me"))["name"] == "Zoë Jansen"
    assert received_messages[1]["To"] == "zoe@example.com"
    assert received_messages[1]["From"] == '"Café Gym, Riverside" <club@example.com>'


async def test_default_settings_send_nothing_without_tls(app, received_messages, monkeypatch):
    monkeypatch.delenv("SMTP_SECURITY")

    exit_code, output = await run_invite_command(app.state.settings)

    assert (exit_code, received_messages) == (1, [])
    assert "The invitation was not sent" in output


async def test_command_resends_a_pending_staff_invitation(app, staff, received_messages):
    await invite_user(staff, role="staff", email="sam@example.com")

    await run_invite_command(app.state.settings)

    assert [message["To"] for message in received_messages] == ["sam@example.com"]
