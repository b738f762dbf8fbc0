import pytest


@pytest.mark.parametrize("path", ["/me", "/set-password"])
async def test_response_forbids_http_caching(member, path):
    assert (await member.get(path)).headers["Cache-Control"] == "no-store"
