import pytest

from test.api_client import get_error, get_invalid_fields
from test.factories.announcements import build_announcement, create_announcement, update_announcement
from topset.announcements.service import PAGE_SIZE


@pytest.mark.parametrize("path", ["/announcements", "/staff/announcements"])
async def test_list_is_newest_first_across_pages(staff, path):
    titles = [f"News {index}" for index in range(PAGE_SIZE + 1)]
    for title in titles:
        await create_announcement(staff, title=title)

    assert [item["title"] for item in await staff.list_items(path)] == titles[::-1]


async def test_member_never_sees_a_draft(staff, member):
    draft = await create_announcement(staff, published=False)

    assert await member.list_items("/announcements") == []
    assert get_error(await member.get(f"/announcements/{draft['id']}")) == (404, "not_found")
    assert get_error(await member.post(f"/announcements/{draft['id']}/read")) == (404, "not_found")


async def test_staff_list_includes_drafts(staff):
    draft = await create_announcement(staff, published=False)

    assert await staff.list_items("/staff/announcements") == [draft]


async def test_read_state_belongs_to_one_member(staff, member, create_client):
    other_member = await create_client()
    path = f"/announcements/{(await create_announcement(staff))['id']}"

    await member.post(f"{path}/read")

    assert [(await client.get_json(path))["isRead"] for client in (member, other_member)] == [True, False]


async def test_marking_as_read_is_idempotent(staff, member):
    path = f"/announcements/{(await create_announcement(staff))['id']}/read"

    assert [(await member.post(path)).status_code for _ in range(2)] == [204, 204]


async def test_edit_keeps_the_publication_date(staff):
    announcement = await create_announcement(staff)

    assert await update_announcement(staff, announcement, title="Edited") == announcement | {"title": "Edited"}


async def test_announcement_that_was_read_can_be_deleted(staff, member):
    announcement = await create_announcement(staff)
    await member.post(f"/announcements/{announcement['id']}/read")

    await staff.delete(f"/announcements/{announcement['id']}")

    assert await member.list_items("/announcements") == []


@pytest.mark.parametrize(("field", "length"), [("title", 0), ("title", 121), ("body", 0), ("body", 5001)])
async def test_text_outside_its_length_limits_names_the_field(staff, field, length):
    response = await staff.post("/announcements", json=build_announcement(**{field: "x" * length}))

    assert get_invalid_fields(response) == [field]
