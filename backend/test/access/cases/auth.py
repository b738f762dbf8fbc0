from test.access.matrix import PUBLIC, AccessCase
from test.factories.auth import post_login
from test.factories.users import PASSWORD


async def prepare_credentials(actors):
    return {"json": {"email": actors.member.user.email, "password": PASSWORD}}


async def prepare_refresh_token(actors):
    response = await post_login(actors.anonymous, actors.member.user.email)
    return {"json": {"refreshToken": response.json()["refreshToken"]}}


CASES = [
    AccessCase("POST", "/auth/login", PUBLIC, prepare_credentials),
    AccessCase("POST", "/auth/refresh", PUBLIC, prepare_refresh_token),
    AccessCase("POST", "/auth/logout", PUBLIC, prepare_refresh_token),
]
