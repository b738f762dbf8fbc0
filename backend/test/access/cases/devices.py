from test.access.matrix import PUBLIC, AccessCase
from test.factories.devices import connect_provider, grant_consent

MEMBERS = {"member", "other_member"}


def build_case(method, path, allowed=MEMBERS):
    async def prepare_request(actors):
        for member in (actors.member, actors.other_member):
            await connect_provider(member, "fitbit")
        return {"url": path.format(provider="fitbit")}

    return AccessCase(method, path, allowed, prepare_request)


def build_completion_case():
    """A completion code is valid for one member, so this follows the order in which the matrix calls the actors."""
    remaining_names = []

    async def prepare_request(actors):
        if not remaining_names:
            remaining_names.extend(vars(actors))
        member = actors.other_member if remaining_names.pop(0) == "other_member" else actors.member
        return {"url": "/devices/fitbit/complete", "json": await grant_consent(member, "fitbit")}

    return AccessCase("POST", "/devices/{provider}/complete", MEMBERS, prepare_request)


CASES = [
    AccessCase("GET", "/devices", MEMBERS),
    build_case("POST", "/devices/{provider}/connect"),
    build_case("POST", "/devices/{provider}/sync"),
    build_case("DELETE", "/devices/{provider}"),
    build_case("GET", "/devices/{provider}/callback", PUBLIC),
    build_completion_case(),
]
