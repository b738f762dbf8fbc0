import pytest
from fastapi.routing import iter_route_contexts

from dev.discovery import import_submodules
from test.access import cases
from test.access.matrix import Actors
from topset.users.models import Role

CASES = [case for module in import_submodules(cases).values() for case in module.CASES]


@pytest.fixture
async def actors(anonymous_client, member, coach, staff, create_client):
    other_coach = await create_client(Role.COACH)
    other_member = await create_client(coach_id=other_coach.user.id)
    return Actors(anonymous_client, member, other_member, coach, other_coach, staff)


def test_matrix_lists_every_route(app):
    routes = {(method, route.path) for route in iter_route_contexts(app.routes) for method in route.methods or ()}

    assert {(case.method, case.path) for case in CASES} == {route for route in routes if route[0] != "HEAD"}


@pytest.mark.parametrize("case", CASES, ids=lambda case: f"{case.method} {case.path}")
async def test_route_admits_only_its_allowed_actors(case, actors):
    outcomes = {}
    for name, client in vars(actors).items():
        arguments = {"url": case.path} | await case.prepare_request(actors)
        response = await client.request(case.method, **arguments)
        outcomes[name] = "allowed" if response.is_success else response.status_code

    denials = dict.fromkeys(vars(actors), 403) | {"anonymous": 401}
    assert outcomes == denials | dict.fromkeys(case.allowed, "allowed")
