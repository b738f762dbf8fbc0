from test.access.matrix import MEMBER_AND_COACH, SIGNED_IN, AccessCase, prepare_member_query
from test.factories.chat import get_open_thread, upload_chat_image
from test.factories.images import build_upload
from topset.chat.images import attach_image


async def prepare_history(actors):
    thread = await get_open_thread(actors.member)
    return {"url": f"/threads/{thread['id']}/messages"}


async def prepare_upload(actors):
    thread = await get_open_thread(actors.member)
    return {"url": f"/threads/{thread['id']}/images", "files": build_upload()}


async def prepare_attached_image(actors):
    thread = await get_open_thread(actors.member)
    path = await upload_chat_image(actors.member, thread["id"])
    async with actors.member.app.state.database.begin_transaction() as session:
        await attach_image(session, actors.member.user, thread["id"], path)
    return {"url": path}


CASES = [
    AccessCase("GET", "/threads", SIGNED_IN - {"staff"}),
    AccessCase("GET", "/threads", MEMBER_AND_COACH, prepare_member_query),
    AccessCase("GET", "/threads/{thread_id}/messages", MEMBER_AND_COACH, prepare_history),
    AccessCase("POST", "/threads/{thread_id}/images", MEMBER_AND_COACH, prepare_upload),
    AccessCase("GET", "/threads/{thread_id}/images/{image_id}", MEMBER_AND_COACH, prepare_attached_image),
]
