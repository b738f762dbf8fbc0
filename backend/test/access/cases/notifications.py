from uuid import uuid4

from test.access.matrix import SIGNED_IN, AccessCase


async def prepare_acknowledgement(_actors):
    return {"url": f"/notifications/{uuid4()}/acknowledge"}


async def prepare_push_token(_actors):
    return {"json": {"token": "installation-1", "platform": "ios"}}


CASES = [
    AccessCase("GET", "/notifications", SIGNED_IN),
    AccessCase("POST", "/notifications/{notification_id}/acknowledge", SIGNED_IN, prepare_acknowledgement),
    AccessCase("POST", "/push-tokens", SIGNED_IN, prepare_push_token),
]
