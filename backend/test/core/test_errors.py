from base64 import urlsafe_b64encode

import pytest

from test.api_client import get_error, get_invalid_fields
from topset.core.body_limit import MAX_BODY_BYTES


async def post_content(client, content):
    return await client.post("/auth/login", content=content, headers={"Content-Type": "application/json"})


async def test_unknown_path_has_an_error_code(anonymous_client):
    assert get_error(await anonymous_client.get("/unknown")) == (404, "not_found")


async def test_unsupported_method_has_an_error_code(anonymous_client):
    assert get_error(await anonymous_client.delete("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content",
    [b"", b'{"email":', b"[]", b'"\xff"', b"[" * 100_000],
    ids=["empty", "truncated", "array", "not UTF-8", "nested"],
)
async def test_malformed_body_is_invalid_input(anonymous_client, content):
    assert get_invalid_fields(await post_content(anonymous_client, content)) == ["body"]


async def test_validation_error_omits_the_input(anonymous_client):
    response = await anonymous_client.post("/auth/login", json={"password": "my secret"})

    assert get_invalid_fields(response) == ["email"]
    assert "my secret" not in response.text


async def test_oversized_body_is_refused(anonymous_client):
    assert get_error(await post_content(anonymous_client, b" " * (MAX_BODY_BYTES + 1))) == (413, "payload_too_large")


async def test_endless_body_is_refused_at_the_limit(anonymous_client):
    async def generate_chunks():
        while True:
            yield b" " * 65_536

    assert get_error(await post_content(anonymous_client, generate_chunks())) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "cursor", ["a", "é", urlsafe_b64encode(b"[1, 2]").decode(), urlsafe_b64encode(rb'["\u0000"]').decode()]
)
async def test_malformed_cursor_is_a_field_error(member, cursor):
    assert get_invalid_fields(await member.get("/exercises", params={"cursor": cursor})) == ["cursor"]
