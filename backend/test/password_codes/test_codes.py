import asyncio
from datetime import timedelta

import pytest
from sqlmodel import select

from test.api_client import get_error, get_invalid_fields
from test.factories.accounts import get_latest_code, invite_user, post_password
from topset.password_codes.codes import normalize_code
from topset.password_codes.models import PasswordCode


@pytest.fixture
async def code(staff, mailer):
    await invite_user(staff)
    return get_latest_code(mailer)


@pytest.mark.parametrize("text", ["ab01-cd23", " AB01 CD23\n", "AB01\u2013CD23", "AB01\u00a0CD23.", "abOl-cd23"])
def test_case_separators_and_confusable_letters_are_ignored(text):
    assert normalize_code(text) == "AB01CD23"


async def test_code_is_not_stored_in_plain_text(database, code):
    async with database.begin_transaction() as session:
        record = (await session.exec(select(PasswordCode))).one()

    assert normalize_code(code) not in normalize_code(record.model_dump_json())


async def test_concurrent_requests_use_a_code_once(anonymous_client, code):
    responses = await asyncio.gather(*(post_password(anonymous_client, code) for _ in range(4)))

    assert sorted(map(get_error, responses)) == [(200, None)] + [(410, "code_used")] * 3


@pytest.mark.usefixtures("code")
async def test_wrong_code_is_rejected(anonymous_client):
    assert get_error(await post_password(anonymous_client, "AAAA-BBBB-CCCC-DDDD")) == (422, "code_unknown")


@pytest.mark.parametrize(("hour_count", "expected"), [(167, (200, None)), (168, (410, "code_expired"))])
async def test_invitation_lasts_seven_days(anonymous_client, clock, code, hour_count, expected):
    clock.advance_time(timedelta(hours=hour_count))

    assert get_error(await post_password(anonymous_client, code)) == expected


@pytest.mark.parametrize("password", ["1234567", "é" * 37])
async def test_invalid_password_leaves_the_code_usable(anonymous_client, code, password):
    assert get_invalid_fields(await post_password(anonymous_client, code, password)) == ["password"]
    assert (await post_password(anonymous_client, code)).status_code == 200


async def test_landing_page_links_to_the_app_without_consuming_the_code(anonymous_client, code):
    page = await anonymous_client.get("/set-password", params={"code": code})

    assert f'href="topset://set-password?code={code}"' in page.text
    assert (await post_password(anonymous_client, code)).status_code == 200


async def test_landing_page_explains_a_malformed_code_without_echoing_it(anonymous_client):
    page = await anonymous_client.get("/set-password", params={"code": "<i>7K2M"})

    assert "This link is incomplete" in page.text
    assert "7K2M" not in page.text
