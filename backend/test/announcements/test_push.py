import asyncio

import pytest

from test.factories.announcements import create_announcement, update_announcement
from topset.notifications.gateway import MAX_BODY_LENGTH


async def test_push_links_members_and_nobody_else_to_the_announcement(staff, member, coach):
    announcement = await create_announcement(staff, sendPush=True)

    [notification] = await member.list_items("/notifications")
    assert notification["url"] == f"topset://announcements/{announcement['id']}"
    assert await coach.list_items("/notifications") == await staff.list_items("/notifications") == []


async def test_push_succeeds_in_a_club_without_members(staff):
    assert (await create_announcement(staff, sendPush=True))["pushSent"]


@pytest.mark.parametrize("fields", [{"published": False, "sendPush": True}, {"published": True, "sendPush": False}])
async def test_push_requires_both_published_and_send_push(staff, member, fields):
    announcement = await create_announcement(staff, **fields)

    assert not announcement["pushSent"]
    assert await member.list_items("/notifications") == []


async def test_concurrent_edits_push_once(staff, member):
    draft = await create_announcement(staff, published=False)

    await asyncio.gather(*(update_announcement(staff, draft, sendPush=True) for _ in range(5)))

    assert len(await member.list_items("/notifications")) == 1


async def test_unpublishing_withdraws_the_push_permanently(staff, member):
    announcement = await create_announcement(staff, sendPush=True)

    await update_announcement(staff, announcement, published=False)
    await update_announcement(staff, announcement, sendPush=True)

    assert await member.list_items("/notifications") == []


async def test_deletion_withdraws_the_push(staff, member):
    announcement = await create_announcement(staff, sendPush=True)

    await staff.delete(f"/announcements/{announcement['id']}")

    assert await member.list_items("/notifications") == []


async def test_push_shortens_a_long_body(staff, member):
    await create_announcement(staff, body="x" * 5000, sendPush=True)

    [notification] = await member.list_items("/notifications")
    assert notification["body"] == "x" * (MAX_BODY_LENGTH - 1) + "…"
