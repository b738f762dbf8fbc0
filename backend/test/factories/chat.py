from uuid import uuid4

from test.factories.images import build_upload


async def get_open_thread(client):
    [thread] = [thread for thread in await client.list_items("/threads") if thread["isOpen"]]
    return thread


def build_message(thread_id, **fields):
    return {"threadId": thread_id, "clientId": uuid4().hex, "text": "Hello"} | fields


async def send_message(socket, thread_id, **fields):
    acknowledgement = await socket.call("message:send", build_message(thread_id, **fields))
    assert "result" in acknowledgement, acknowledgement
    return acknowledgement["result"]


async def get_send_error(socket, thread_id, **fields):
    return (await socket.call("message:send", build_message(thread_id, **fields)))["error"]


async def mark_read(socket, message):
    return await socket.call("message:read", {"threadId": message["threadId"], "upTo": message["id"]})


async def list_messages(client, thread_id):
    return await client.list_items(f"/threads/{thread_id}/messages")


async def upload_chat_image(client, thread_id):
    return (await client.create_resource(f"/threads/{thread_id}/images", files=build_upload()))["imagePath"]
