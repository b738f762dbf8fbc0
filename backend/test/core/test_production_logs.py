import httpx
import pytest

from test.factories.accounts import invite_user


@pytest.fixture
async def staff_client(production_server, staff):
    headers = staff.build_token_header()
    async with httpx.AsyncClient(
        base_url=production_server.url, headers=headers, timeout=60, trust_env=False
    ) as client:
        yield client


async def test_access_log_omits_query_strings(production_server, staff_client):
    await staff_client.get("/set-password?code=SECRET")
    await staff_client.get("/devices/fitbit/callback?state=SECRET&code=SECRET")

    log = production_server.log_path.read_text()
    assert '"GET /set-password HTTP/1.1" 200' in log
    assert "SECRET" not in log


async def test_mail_failure_is_logged_with_its_level_and_source(production_server, staff_client):
    await invite_user(staff_client)

    assert "ERROR: topset.password_codes.issuing: Mail to user" in production_server.log_path.read_text()
