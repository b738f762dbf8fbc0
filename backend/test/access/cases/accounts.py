from test.access.matrix import PUBLIC, AccessCase
from test.factories.accounts import (
    MEMBERSHIP,
    NEW_PASSWORD,
    build_account,
    generate_email,
    get_latest_code,
    get_pass_code,
    invite_user,
)

STAFF = {"staff"}


def build_account_case(method, path_suffix, body=None):
    async def prepare_request(actors):
        return {"url": await invite_user(actors.staff) + path_suffix, "json": body}

    return AccessCase(method, "/users/{user_id}" + path_suffix, STAFF, prepare_request)


async def prepare_invitation(_actors):
    return {"json": build_account()}


async def prepare_pass_code(actors):
    return {"json": {"passCode": await get_pass_code(actors.member)}}


async def prepare_password_reset(_actors):
    return {"json": {"email": generate_email()}}


async def prepare_new_password(actors):
    await invite_user(actors.staff)
    return {"json": {"code": get_latest_code(actors.staff.app.state.gateways.mailer), "password": NEW_PASSWORD}}


CASES = [
    AccessCase("GET", "/users", STAFF),
    AccessCase("POST", "/users", STAFF, prepare_invitation),
    build_account_case("GET", ""),
    build_account_case("POST", "/invitation"),
    build_account_case("PUT", "/email", {"email": "corrected@example.com"}),
    build_account_case("PUT", "/coach", {"coachId": None}),
    build_account_case("PUT", "/membership", MEMBERSHIP),
    build_account_case("POST", "/pass-code"),
    build_account_case("POST", "/deactivate"),
    build_account_case("POST", "/reactivate"),
    AccessCase("POST", "/passes/verify", STAFF, prepare_pass_code),
    AccessCase("POST", "/auth/password-reset", PUBLIC, prepare_password_reset),
    AccessCase("POST", "/auth/set-password", PUBLIC, prepare_new_password),
    AccessCase("GET", "/set-password", PUBLIC),
]
