from test.access.matrix import SIGNED_IN, AccessCase
from test.factories.announcements import build_announcement, create_announcement


async def prepare_new_announcement(_actors):
    return {"json": build_announcement()}


async def prepare_existing_announcement(actors):
    announcement = await create_announcement(actors.staff)
    return {"url": f"/announcements/{announcement['id']}"}


async def prepare_edit(actors):
    return await prepare_existing_announcement(actors) | {"json": build_announcement()}


async def prepare_read(actors):
    request = await prepare_existing_announcement(actors)
    return {"url": f"{request['url']}/read"}


CASES = [
    AccessCase("GET", "/announcements", SIGNED_IN),
    AccessCase("GET", "/announcements/{announcement_id}", SIGNED_IN, prepare_existing_announcement),
    AccessCase("POST", "/announcements/{announcement_id}/read", SIGNED_IN, prepare_read),
    AccessCase("GET", "/staff/announcements", {"staff"}),
    AccessCase("POST", "/announcements", {"staff"}, prepare_new_announcement),
    AccessCase("PUT", "/announcements/{announcement_id}", {"staff"}, prepare_edit),
    AccessCase("DELETE", "/announcements/{announcement_id}", {"staff"}, prepare_existing_announcement),
]
