from test.access.matrix import MEMBER_AND_COACH, SIGNED_IN, AccessCase
from test.factories.images import build_upload, upload_avatar

AVATAR_PATH = "/users/{userId}/avatars/{imageId}"


async def prepare_profile_edit(_actors):
    return {"json": {"name": "Maya Okafor"}}


async def prepare_upload(_actors):
    return {"files": build_upload()}


async def prepare_member_avatar_url(actors):
    return {"url": await upload_avatar(actors.member)}


async def prepare_coach_avatar_url(actors):
    return {"url": await upload_avatar(actors.coach)}


CASES = [
    AccessCase("GET", "/me", SIGNED_IN),
    AccessCase("PATCH", "/me", SIGNED_IN, prepare_profile_edit),
    AccessCase("PUT", "/me/avatar", SIGNED_IN, prepare_upload),
    AccessCase("DELETE", "/me/avatar", SIGNED_IN),
    AccessCase("GET", AVATAR_PATH, MEMBER_AND_COACH | {"staff"}, prepare_member_avatar_url),
    AccessCase("GET", AVATAR_PATH, MEMBER_AND_COACH | {"staff"}, prepare_coach_avatar_url),
]
